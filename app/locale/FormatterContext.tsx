import { useCalendars, useLocales } from 'expo-localization';
import { createContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { useRequiredContext } from '../useRequiredContext';
import { createFormatter, type Formatter } from './formatter';

const FormatterContext = createContext<Formatter | undefined>(undefined);

export function FormatterProvider({ children }: PropsWithChildren): ReactNode {
  const [{ languageTag, measurementSystem }] = useLocales();
  const [{ timeZone, uses24hourClock }] = useCalendars();
  const formatter = useMemo(
    () =>
      createFormatter({
        languageTag,
        timeZone: timeZone ?? 'UTC',
        uses24HourClock: uses24hourClock ?? undefined,
        usesMiles: measurementSystem === 'us' || measurementSystem === 'uk',
      }),
    [languageTag, measurementSystem, timeZone, uses24hourClock],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext);
}
