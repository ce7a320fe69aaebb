import { getArrivalEstimate, getGroupArrival, getLeaveByTime, getMinutesLate } from './arrival';
import { MINUTE_MS } from './time';
import { createEta, createFix } from '../tests/support/fixtures';

const START_AT = Date.parse('2027-03-05T19:30:00Z');

describe('getArrivalEstimate', () => {
  const eta = createEta({ computedAt: START_AT, etaSeconds: 30 });
  const fix = createFix({ recordedAt: START_AT });

  test('is computedAt plus etaSeconds', () => {
    expect(getArrivalEstimate(eta, fix, START_AT)).toEqual({
      arrivalAt: START_AT + 30_000,
      isCurrent: true,
    });
  });

  test.each([
    [MINUTE_MS - 1, true],
    [MINUTE_MS, false],
  ])('%d ms after its minute began it is current: %s', (elapsedMs, expected) => {
    expect(getArrivalEstimate(eta, fix, START_AT + elapsedMs)?.isCurrent).toBe(expected);
  });

  test('is not current after routing failed', () => {
    expect(getArrivalEstimate({ ...eta, isAvailable: false }, fix, START_AT)?.isCurrent).toBe(
      false,
    );
  });

  test('is not current once the fix is stale', () => {
    expect(
      getArrivalEstimate({ ...eta, etaSeconds: 900 }, fix, START_AT + 2 * MINUTE_MS)?.isCurrent,
    ).toBe(false);
  });

  test.each([
    [3 * MINUTE_MS - 1, true],
    [3 * MINUTE_MS, false],
  ])('with fresh fixes and an ETA that is %d ms old, it is current: %s', (ageMs, expected) => {
    const now = START_AT + ageMs;

    const estimate = getArrivalEstimate(
      { ...eta, etaSeconds: 900 },
      { ...fix, recordedAt: now },
      now,
    );

    expect(estimate?.isCurrent).toBe(expected);
  });

  test('is absent when no route was ever found', () => {
    expect(getArrivalEstimate({ ...eta, etaSeconds: undefined }, fix, START_AT)).toBeUndefined();
  });
});

test.each([
  ['early', '2027-03-05T19:00:00Z', '2027-03-05T19:30:00Z', 0],
  ['in the last second of the start minute', '2027-03-05T19:30:59Z', '2027-03-05T19:30:00Z', 0],
  ['in the next minute', '2027-03-05T19:31:00Z', '2027-03-05T19:30:00Z', 1],
  ['across midnight', '2027-03-06T00:03:00Z', '2027-03-05T23:55:00Z', 8],
  ['as clocks go forward', '2027-03-14T03:05:00-04:00', '2027-03-14T01:55:00-05:00', 10],
  ['as clocks go back', '2027-11-07T01:05:00-05:00', '2027-11-07T01:55:00-04:00', 10],
  ['from another time zone', '2027-03-05T23:38:00+01:00', '2027-03-05T19:30:00-03:00', 8],
])('getMinutesLate: %s', (_description, arrival, start, expected) => {
  expect(getMinutesLate(Date.parse(arrival), Date.parse(start))).toBe(expected);
});

describe('getLeaveByTime', () => {
  test.each([
    ['subtracts the trip and the margin', '2027-03-05T19:30:00Z', 900, '2027-03-05T19:10:00Z'],
    ['rounds down to the minute', '2027-03-05T19:30:00Z', 901, '2027-03-05T19:09:00Z'],
    ['crosses midnight', '2027-03-06T00:10:00Z', 900, '2027-03-05T23:50:00Z'],
    [
      'crosses a daylight-saving change',
      '2027-03-14T03:10:00-04:00',
      900,
      '2027-03-14T01:50:00-05:00',
    ],
  ])('%s', (_description, start, travelSeconds, expected) => {
    expect(getLeaveByTime(Date.parse(start), travelSeconds, 0)).toBe(Date.parse(expected));
  });

  const leaveAt = START_AT - 20 * MINUTE_MS;

  test.each([
    [leaveAt - 1, leaveAt],
    [leaveAt, undefined],
  ])('at %d it is %s', (now, expected) => {
    expect(getLeaveByTime(START_AT, 900, now)).toBe(expected);
  });
});

describe('getGroupArrival', () => {
  const lastArrivalAt = START_AT + MINUTE_MS;
  const arrived = { hasArrived: true };
  const unknown = { hasArrived: false };
  const onTime = { hasArrived: false, estimate: { arrivalAt: lastArrivalAt - 1, isCurrent: true } };
  const late = { hasArrived: false, estimate: { arrivalAt: lastArrivalAt, isCurrent: true } };
  const outdated = {
    hasArrived: false,
    estimate: { arrivalAt: lastArrivalAt * 2, isCurrent: false },
  };

  test.each([
    ['everyone has arrived', [arrived, arrived], { kind: 'all-arrived' }],
    ['every estimate is on time', [arrived, onTime], { kind: 'all-on-time' }],
    ['someone is late', [arrived, late, onTime], { kind: 'all-estimated', lastArrivalAt }],
    [
      'someone has no estimate',
      [arrived, late, unknown],
      { kind: 'some-estimated', lastArrivalAt, knownCount: 2 },
    ],
    [
      'an estimate is outdated',
      [late, outdated],
      { kind: 'some-estimated', lastArrivalAt, knownCount: 1 },
    ],
    ['only arrivals are known', [arrived, unknown], { kind: 'some-arrived', arrivedCount: 1 }],
    ['nothing is known', [unknown], { kind: 'unknown' }],
  ])('%s', (_description, travelers, expected) => {
    expect(getGroupArrival(travelers, START_AT)).toEqual(expected);
  });
});
