import type { ReactNode } from 'react';

import { getSharingWindow, type Schedule } from '../../../domain/schedule';
import { Banner } from '../../components/Banner';
import { useFormatter } from '../../locale/FormatterContext';

/** Says when sharing really starts and ends, which may differ from the meeting's own times. */
export function SharingWindowNote({
  schedule,
  now,
}: {
  schedule: Schedule;
  now: number;
}): ReactNode {
  const { formatMoment, formatEnd } = useFormatter();
  const { activatesAt, expiresAt } = getSharingWindow(schedule, now);
  const isActive = schedule.activatedAt !== undefined || activatesAt <= now;
  const startText = isActive ? 'now' : formatMoment(activatesAt, now);
  return (
    <Banner
      icon="shield-checkmark"
      message={`Only people who join see where you are, from ${startText} until ${formatEnd(expiresAt, Math.max(activatesAt, now), now)}. Pause any time.`}
    />
  );
}
