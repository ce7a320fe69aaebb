import path from 'node:path';

import polyline from '@mapbox/polyline';
import fc from 'fast-check';

import { loadRouter, type Router } from './router';
import { travelModeSchema } from '../../../domain/eta';
import { getDistanceM } from '../../../domain/geo';
import { ROUTE_POLYLINE_PRECISION, type Route } from '../../../domain/route';
import { ensureSampleRegion } from '../../../region/ensureSampleRegion';
import { CAFE, POCITOS } from '../../../tests/support/fixtures';
import { readPlaceData } from '../places/placeData';

const ROUTE_1_EAST = { lat: -34.85321, lon: -56.27849 };
const ROUTE_1_WEST = { lat: -34.82865, lon: -56.33561 };

let router: Router;

beforeAll(async () => {
  router = await loadRouter(ensureSampleRegion());
});

function getSpeedKmh({ distanceM, etaSeconds }: Route) {
  return (distanceM / etaSeconds) * 3.6;
}

async function sampleVenuePairs(pairCount: number) {
  const { venues } = await readPlaceData(ensureSampleRegion());
  const places = fc.nat(venues.length - 1).map((index) => venues[index]!.place);
  return fc.sample(fc.tuple(places, places), { seed: 1, numRuns: pairCount, unbiased: true });
}

test.each(travelModeSchema.options)('a %s route runs from origin to destination', async (mode) => {
  const { routePolyline } = await router.computeRoute(POCITOS, CAFE, mode);
  const points = polyline
    .decode(routePolyline, ROUTE_POLYLINE_PRECISION)
    .map(([lat, lon]) => ({ lat, lon }));

  expect(getDistanceM(points[0]!, POCITOS)).toBeLessThan(50);
  expect(getDistanceM(points.at(-1)!, CAFE)).toBeLessThan(50);
});

test.each([
  ['walk', 4, 6],
  ['bicycle', 12, 20],
] as const)('the %s speed is between %d and %d km/h', async (mode, minKmh, maxKmh) => {
  const speedKmh = getSpeedKmh(await router.computeRoute(POCITOS, CAFE, mode));

  expect(speedKmh).toBeGreaterThan(minKmh);
  expect(speedKmh).toBeLessThan(maxKmh);
});

test('the median driving speed across the city is between 25 and 30 km/h', async () => {
  const pairs = await sampleVenuePairs(201);
  const routes = await Promise.all(pairs.map((pair) => router.computeRoute(...pair, 'drive')));
  const medianKmh = routes.map(getSpeedKmh).sort((first, second) => first - second)[100];

  expect(medianKmh).toBeGreaterThanOrEqual(25);
  expect(medianKmh).toBeLessThanOrEqual(30);
});

test('driving on an open road is faster than 65 km/h', async () => {
  const route = await router.computeRoute(ROUTE_1_EAST, ROUTE_1_WEST, 'drive');

  expect(getSpeedKmh(route)).toBeGreaterThan(65);
});

test('a route to the same point takes no time', async () => {
  expect(await router.computeRoute(POCITOS, POCITOS, 'drive')).toMatchObject({
    etaSeconds: 0,
    distanceM: 0,
  });
});

test('concurrent calls return the same routes as sequential calls', async () => {
  const pairs = await sampleVenuePairs(20);
  const expectedRoutes = [];
  for (const pair of pairs) expectedRoutes.push(await router.computeRoute(...pair, 'bicycle'));

  expect(await Promise.all(pairs.map((pair) => router.computeRoute(...pair, 'bicycle')))).toEqual(
    expectedRoutes,
  );
});

test.each([
  ['13 km north of the region', { lat: -34.697, lon: -56.2 }],
  ['2 km offshore', { lat: -34.932, lon: -56.2 }],
  ['on another continent', { lat: 52.09, lon: 5.12 }],
])('refuses a point %s, without a coordinate in the message', async (_description, point) => {
  const refusal = { reason: 'route-unavailable', message: expect.not.stringMatching(/\d/) };

  await expect(router.computeRoute(point, POCITOS, 'drive')).rejects.toMatchObject(refusal);
  await expect(router.computeRoute(POCITOS, point, 'walk')).rejects.toMatchObject(refusal);
});

test('loading fails for a directory without routing tiles', async () => {
  await expect(loadRouter(path.join(__dirname, 'missing'))).rejects.toThrow('ENOENT');
});
