import { preventLineBreaks } from './phrases';
import { DAY_MS } from '../../domain/time';
import { getTimeZoneOption } from '../../domain/timeZone';

const METERS_PER_MILE = 1_609.344;
const METERS_PER_FOOT = 0.3048;
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export interface LocaleSettings {
  languageTag: string;
  timeZone: string;
  uses24HourClock?: boolean;
  usesMiles: boolean;
}

export interface Formatter {
  timeZone: string;
  /** "7:30 PM" */
  formatTime: (time: number) => string;
  /** "Today, 7:30 PM" or "Sun, Jan 17, 11:00 AM" */
  formatDayAndTime: (time: number, now: number) => string;
  /** For use inside a sentence: "7:30 PM" today, otherwise with its day. */
  formatMoment: (time: number, now: number) => string;
  /** Like `formatMoment`, but without the day if it is the day of `startTime`. */
  formatEnd: (endTime: number, startTime: number, now: number) => string;
  formatDistance: (distanceM: number) => string;
}

export function createFormatter(settings: LocaleSettings): Formatter {
  const { languageTag, uses24HourClock, usesMiles } = settings;
  const timeZone = getTimeZoneOption(settings.timeZone);
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    timeZone,
    hour: 'numeric',
    minute: '2-digit',
    ...(uses24HourClock !== undefined && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
  });
  const dayFormat = new Intl.DateTimeFormat(languageTag, {
    timeZone,
    weekday: 'short',
    month: 'short',
    day: 'numeric',
  });
  const monthDayYearFormat = new Intl.DateTimeFormat('en-US', { timeZone });
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });

  /** Counts calendar days in `timeZone`, where a day may have 23 or 25 hours. */
  function getEpochDay(time: number): number {
    const [month = 0, day = 0, year = 0] = monthDayYearFormat.format(time).split('/').map(Number);
    return Date.UTC(year, month - 1, day) / DAY_MS;
  }

  function getRelativeDayName(time: number, now: number): string | undefined {
    return RELATIVE_DAY_NAMES[getEpochDay(time) - getEpochDay(now)];
  }

  function formatTime(time: number): string {
    return preventLineBreaks(timeFormat.format(time));
  }

  function formatMoment(time: number, now: number): string {
    const dayName = getRelativeDayName(time, now)?.toLowerCase();
    if (dayName === 'today') return formatTime(time);
    return `${formatTime(time)} ${dayName ?? `on ${dayFormat.format(time)}`}`;
  }

  return {
    timeZone: settings.timeZone,
    formatTime,
    formatDayAndTime: (time, now) =>
      `${getRelativeDayName(time, now) ?? dayFormat.format(time)}, ${formatTime(time)}`,
    formatMoment,
    formatEnd: (endTime, startTime, now) =>
      getEpochDay(endTime) === getEpochDay(startTime)
        ? formatTime(endTime)
        : formatMoment(endTime, now),
    formatDistance(distanceM) {
      const shortDistance = Math.round(distanceM / (usesMiles ? METERS_PER_FOOT : 1) / 10) * 10;
      if (shortDistance < 1_000) return `${shortDistance} ${usesMiles ? 'ft' : 'm'}`;
      const longDistance = distanceM / (usesMiles ? METERS_PER_MILE : 1_000);
      const roundedDistance = longDistance < 100 ? longDistance : Math.round(longDistance);
      return `${numberFormat.format(roundedDistance)} ${usesMiles ? 'mi' : 'km'}`;
    },
  };
}
