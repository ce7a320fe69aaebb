import { getMeetingStatus } from './meeting';
import { findScheduleRefusal, getSharingWindow } from './schedule';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

const NOW = Date.parse('2027-03-05T18:00:00Z');

describe('getSharingWindow', () => {
  test('opens 60 minutes before the start', () => {
    expect(getSharingWindow({ startAt: NOW + 3 * HOUR_MS }, NOW).activatesAt).toBe(
      NOW + 2 * HOUR_MS,
    );
  });

  test('opens now for a start within 60 minutes', () => {
    expect(getSharingWindow({ startAt: NOW + 30 * MINUTE_MS }, NOW).activatesAt).toBe(NOW);
  });

  test('closes at endAt', () => {
    expect(getSharingWindow({ startAt: NOW, endAt: NOW + HOUR_MS }, NOW).expiresAt).toBe(
      NOW + HOUR_MS,
    );
  });

  test('closes 12 hours after activation when endAt is later', () => {
    const schedule = { startAt: NOW, endAt: NOW + DAY_MS, activatedAt: NOW - HOUR_MS };

    expect(getSharingWindow(schedule, NOW).expiresAt).toBe(NOW + 11 * HOUR_MS);
  });
});

describe('findScheduleRefusal', () => {
  test.each([
    ['a start five minutes ago', { startAt: NOW - 5 * MINUTE_MS }, undefined],
    ['an earlier start', { startAt: NOW - 5 * MINUTE_MS - 1 }, 'start-in-past'],
    ['a start in 366 days', { startAt: NOW + 366 * DAY_MS }, undefined],
    ['a later start', { startAt: NOW + 366 * DAY_MS + 1 }, 'start-too-late'],
    ['an end just after the start', { startAt: NOW, endAt: NOW + 1 }, undefined],
    ['an end at the start', { startAt: NOW, endAt: NOW }, 'end-before-start'],
    ['an end that has passed', { startAt: NOW - MINUTE_MS, endAt: NOW }, 'end-in-past'],
  ])('%s', (_description, schedule, expectedReason) => {
    expect(findScheduleRefusal(schedule, NOW)?.reason).toBe(expectedReason);
  });

  const storedSchedule = { startAt: NOW - HOUR_MS, activatedAt: NOW - 2 * HOUR_MS };

  test('an edit may keep a start that has passed', () => {
    expect(findScheduleRefusal(storedSchedule, NOW, storedSchedule)).toBeUndefined();
  });

  test('an edit cannot move the start to the 12-hour limit', () => {
    const refusal = findScheduleRefusal({ startAt: NOW + 10 * HOUR_MS }, NOW, storedSchedule);

    expect(refusal?.reason).toBe('start-after-expiry');
  });
});

test.each([
  [NOW - 1, 'active'],
  [NOW, 'ended'],
])('at %d, a meeting stored as active is %s', (now, expected) => {
  expect(getMeetingStatus({ status: 'active', expiresAt: NOW }, now)).toBe(expected);
});
