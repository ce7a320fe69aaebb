import { CAFE, getPointAt, OUTSIDE_REGION } from '../support/fixtures';
import { createAccount } from './support/scenarios';
import { callFunction } from './support/server';

test('searchPlaces lists the nearest match first', async () => {
  const { places } = await callFunction(await createAccount('Olga'), 'searchPlaces', {
    q: 'coffee',
    lat: CAFE.lat,
    lon: CAFE.lon,
  });

  expect(places[0]?.name).toBe('Café Brasilero');
});

test('reverseGeocode keeps the exact point and names it after an address', async () => {
  const point = getPointAt(500);

  const { place } = await callFunction(await createAccount('Olga'), 'reverseGeocode', point);

  expect(place).toMatchObject({ ...point, name: expect.stringMatching(/\D \d+/) });
});

test('reverseGeocode outside the region returns a dropped pin', async () => {
  const { place } = await callFunction(
    await createAccount('Olga'),
    'reverseGeocode',
    OUTSIDE_REGION,
  );

  expect(place).toMatchObject({ ...OUTSIDE_REGION, name: 'Dropped pin' });
});
