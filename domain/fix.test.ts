import {
  hasMovedAway,
  isFixStale,
  isWithinArrivalRadius,
  shouldComputeEta,
  shouldPublishFix,
} from './fix';
import { CAFE, createPosition } from '../tests/support/fixtures';

describe('shouldPublishFix', () => {
  const previous = createPosition({ recordedAt: 0 });

  test('publishes the first position', () => {
    expect(shouldPublishFix(undefined, previous)).toBe(true);
  });

  test.each([
    [24.9, false],
    [25, true],
  ])('after moving %d m: %s', (offsetNorthM, expected) => {
    expect(shouldPublishFix(previous, createPosition({ recordedAt: 1_000, offsetNorthM }))).toBe(
      expected,
    );
  });

  test.each([
    [14_999, false],
    [15_000, true],
    [-180_000, true],
  ])('after %d ms: %s', (recordedAt, expected) => {
    expect(shouldPublishFix(previous, createPosition({ recordedAt }))).toBe(expected);
  });

  test.each([
    [200, true],
    [200.1, false],
  ])('with an accuracy of %d m: %s', (accuracyM, expected) => {
    expect(shouldPublishFix(undefined, createPosition({ accuracyM }))).toBe(expected);
  });
});

describe('shouldComputeEta', () => {
  const previous = createPosition({ recordedAt: 0, offsetNorthM: 1_000 });

  test.each([
    [199.9, false],
    [200, true],
  ])('after moving %d m: %s', (distanceM, expected) => {
    const current = createPosition({ recordedAt: 1_000, offsetNorthM: 1_000 + distanceM });

    expect(shouldComputeEta(previous, current, CAFE)).toBe(expected);
  });

  test.each([
    [59_999, false],
    [60_000, true],
  ])('after %d ms: %s', (recordedAt, expected) => {
    expect(shouldComputeEta(previous, { ...previous, recordedAt }, CAFE)).toBe(expected);
  });

  test.each([
    [120, true],
    [90, false],
  ])('moving to 80 m from %d m: %s', (previousDistanceM, expected) => {
    const previousPosition = createPosition({ recordedAt: 0, offsetNorthM: previousDistanceM });

    expect(
      shouldComputeEta(previousPosition, createPosition({ recordedAt: 1, offsetNorthM: 80 }), CAFE),
    ).toBe(expected);
  });
});

test.each([
  [100, true],
  [100.1, false],
])('%d m from the place counts as arrived: %s', (offsetNorthM, expected) => {
  expect(isWithinArrivalRadius(createPosition({ offsetNorthM }), CAFE)).toBe(expected);
});

test.each([
  [300, false],
  [300.1, true],
])('%d m from the place counts as moved away: %s', (offsetNorthM, expected) => {
  expect(hasMovedAway(createPosition({ offsetNorthM }), CAFE)).toBe(expected);
});

test.each([
  [119_999, false],
  [120_000, true],
])('a fix that is %d ms old is stale: %s', (now, expected) => {
  expect(isFixStale({ recordedAt: 0 }, now)).toBe(expected);
});
