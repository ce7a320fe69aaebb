import { z } from 'zod';

import { refuseWith } from '../../domain/errors';
import { titleSchema } from '../../domain/meeting';
import type { Place } from '../../domain/place';
import type { Schedule } from '../../domain/schedule';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import type { MeetingTemplate } from '../navigation/routes';

/** Without an end, a dinner would track people home for up to 12 hours. */
const DEFAULT_DURATION_MS = 3 * HOUR_MS;

export const QUICK_START_DELAYS_MS = {
  Now: 0,
  'In 30 min': 30 * MINUTE_MS,
  'In 1 hour': HOUR_MS,
  'In 3 hours': 3 * HOUR_MS,
};
export type QuickStart = keyof typeof QUICK_START_DELAYS_MS;

export const meetingFormSchema = z.object({
  title: titleSchema,
  place: z.custom<Place | null>().pipe(z.custom<Place>(Boolean, refuseWith('place-required'))),
  /** A quick choice stays relative to the clock until the form is submitted. */
  start: z.custom<QuickStart | number>(),
  end: z.custom<'default' | 'none' | number>(),
});
export type MeetingFormValues = z.input<typeof meetingFormSchema>;

export function getInitialValues(template: MeetingTemplate = {}): MeetingFormValues {
  const { title = '', place = null, startAt, endAt } = template;
  const end = endAt ?? (startAt === undefined ? 'default' : 'none');
  return { title, place, start: startAt ?? 'In 30 min', end };
}

export function resolveSchedule(
  { start, end }: Pick<MeetingFormValues, 'start' | 'end'>,
  now: number,
): Schedule {
  const currentMinute = now - (now % MINUTE_MS);
  const startAt = typeof start === 'number' ? start : currentMinute + QUICK_START_DELAYS_MS[start];
  if (end === 'none') return { startAt };
  return { startAt, endAt: end === 'default' ? startAt + DEFAULT_DURATION_MS : end };
}

/** Moving the start keeps the duration, as in a calendar. */
export function getEndAfterMove(
  values: MeetingFormValues,
  newStart: MeetingFormValues['start'],
  now: number,
): MeetingFormValues['end'] {
  if (typeof values.end !== 'number') return values.end;
  const durationMs = values.end - resolveSchedule(values, now).startAt;
  const { startAt } = resolveSchedule({ ...values, start: newStart }, now);
  return durationMs > 0 ? startAt + durationMs : values.end;
}
