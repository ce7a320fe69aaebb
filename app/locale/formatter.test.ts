import { createFormatter, type LocaleSettings } from './formatter';

function createTestFormatter(settings: Partial<LocaleSettings>) {
  return createFormatter({
    languageTag: 'en-US',
    timeZone: 'America/New_York',
    usesMiles: false,
    ...settings,
  });
}

test.each([
  [{ timeZone: 'America/Montevideo' }, '7:38\u00A0PM'],
  [{ timeZone: 'Europe/Berlin', languageTag: 'de-DE' }, '23:38'],
  [{ timeZone: 'America/Montevideo', uses24HourClock: true }, '19:38'],
])('one arrival time reads differently for %j', (settings, expected) => {
  expect(createTestFormatter(settings).formatTime(Date.parse('2027-03-05T22:38:00Z'))).toBe(
    expected,
  );
});

test.each([
  ['before midnight', '2027-03-05T23:50:00-05:00', '2027-03-05T23:59:00-05:00', '11:59\u00A0PM'],
  [
    'at midnight',
    '2027-03-05T23:50:00-05:00',
    '2027-03-06T00:00:00-05:00',
    '12:00\u00A0AM tomorrow',
  ],
  ['on a 25-hour day', '2027-11-07T00:10:00-04:00', '2027-11-07T23:50:00-05:00', '11:50\u00A0PM'],
  [
    'past a 23-hour day',
    '2027-03-13T23:50:00-05:00',
    '2027-03-15T00:10:00-04:00',
    '12:10\u00A0AM on Mon, Mar 15',
  ],
])('formatMoment names the day %s', (_description, now, time, expected) => {
  expect(createTestFormatter({}).formatMoment(Date.parse(time), Date.parse(now))).toBe(expected);
});

test.each([
  [{}, 994, '990 m'],
  [{}, 995, '1 km'],
  [{ languageTag: 'es-UY' }, 3_440, '3,4 km'],
  [{ usesMiles: true }, 100, '330 ft'],
  [{ usesMiles: true }, 3_440, '2.1 mi'],
])('with %j, %d m reads %s', (settings, distanceM, expected) => {
  expect(createTestFormatter(settings).formatDistance(distanceM)).toBe(expected);
});

test("uses the system's time zone when Intl does not know its name", () => {
  const { formatTime } = createFormatter({
    languageTag: 'en-GB',
    timeZone: 'Unknown/Zone',
    usesMiles: false,
  });

  expect(formatTime(new Date(2027, 2, 5, 19, 30).getTime())).toBe('19:30');
});
