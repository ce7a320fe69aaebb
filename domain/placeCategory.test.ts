import { getPlaceIconName, SUGGESTED_CATEGORIES } from './placeCategory';

test('returns the icon of a known category', () => {
  expect(getPlaceIconName('Café')).toBe('cafe');
});

test.each([undefined, 'Spaceport', 'constructor'])(
  'returns the default icon for %s',
  (category) => {
    expect(getPlaceIconName(category)).toBe('location');
  },
);

test('gives each suggested category a distinct icon', () => {
  const iconNames = new Set(SUGGESTED_CATEGORIES.map(getPlaceIconName));

  expect(iconNames.size).toBe(SUGGESTED_CATEGORIES.length);
});
