import { getDistanceM } from '../../domain/geo';
import { placeSchema } from '../../domain/place';
import { createHousePlaces } from '../../functions/src/places/placeData';
import type { OsmElement } from '../osm/osmTypes';
import { readFeatures } from '../osm/readFeatures';
import { createCornerNodes, createMultipolygon, createNode, createWay } from '../testElements';
import { buildPlaceData } from './buildPlaceData';
import { PlaceSources } from './placeSources';

const CAFE = { amenity: 'cafe', name: 'Aroma' };
const PARK = { leisure: 'park', name: 'Prado' };
const STREET = { highway: 'residential', name: 'High Street' };

async function buildPlaces(elements: OsmElement[]) {
  const sources = new PlaceSources();
  await readFeatures([elements], (feature) => sources.addFeature(feature));
  const { venues, streets } = buildPlaceData(sources, {
    name: 'Region',
    center: { lat: 0, lon: 0 },
  });
  return { venues: venues.map(({ place }) => place), streets };
}

test('locates a small area at its middle', async () => {
  const { venues } = await buildPlaces([
    ...createCornerNodes(1, 0, 1),
    createWay(1, [1, 2, 3, 4, 1], PARK),
  ]);

  expect(getDistanceM(venues[0]!, { lat: 0.0005, lon: 0.0005 })).toBeLessThan(5);
});

test('locates a large area at its entrance', async () => {
  const { venues } = await buildPlaces([
    ...createCornerNodes(1, 0, 10),
    createNode(5, 0, 3, { entrance: 'yes' }),
    createNode(6, 0, 5, { entrance: 'emergency' }),
    createWay(1, [1, 2, 3, 4, 6, 5, 1], PARK),
  ]);

  expect(venues).toMatchObject([{ lat: 0.003, lon: 0 }]);
});

test('locates a large area without an entrance on the nearest street', async () => {
  const { venues } = await buildPlaces([
    ...createCornerNodes(1, 0, 10),
    createWay(1, [1, 2, 3, 4, 1], PARK),
    createWay(2, [1, 2], STREET),
  ]);

  expect(getDistanceM(venues[0]!, { lat: 0, lon: 0.005 })).toBeLessThan(30);
});

test('lists a venue that is mapped as both a node and an area once', async () => {
  const { venues } = await buildPlaces([
    ...createCornerNodes(1, 0, 10),
    createNode(5, 1, 1, PARK),
    createWay(1, [1, 2, 3, 4, 1], PARK),
  ]);

  expect(venues).toMatchObject([{ providerId: 'node/5' }]);
});

test('keeps two branches of one chain', async () => {
  const { venues } = await buildPlaces([createNode(1, 0, 0, CAFE), createNode(2, 2, 0, CAFE)]);

  expect(venues).toHaveLength(2);
});

test('gives a venue without an address the nearest one', async () => {
  const { venues } = await buildPlaces([
    createNode(1, 0, 0, CAFE),
    createNode(2, 0.2, 0, { 'addr:street': 'High Street', 'addr:housenumber': '7' }),
  ]);

  expect(venues).toMatchObject([{ address: 'High Street 7, Region' }]);
});

test('indexes each number of a list as a house', async () => {
  const { streets } = await buildPlaces([
    createNode(1, 0, 0, { 'addr:street': 'Roma', 'addr:housenumber': '5067; 5069' }),
  ]);

  expect(createHousePlaces(streets[0]!, [0, 1])).toMatchObject([
    { name: 'Roma 5067' },
    { name: 'Roma 5069' },
  ]);
});

test('lists a street name once per locality', async () => {
  const { streets } = await buildPlaces([
    ...createCornerNodes(1, 0, 1),
    ...createCornerNodes(5, 50, 51),
    createNode(9, 0, 0, { place: 'village', name: 'Weston' }),
    createNode(10, 50, 50, { place: 'village', name: 'Easton' }),
    createWay(1, [1, 2], STREET),
    createWay(2, [2, 3, 4], STREET),
    createWay(3, [5, 6, 7, 8], STREET),
  ]);

  expect(streets.map(({ place }) => place.address)).toEqual(['Weston', 'Easton']);
});

test('prefers the enclosing municipality to the nearest settlement', async () => {
  const { venues } = await buildPlaces([
    ...createCornerNodes(1, 0, 10),
    createNode(5, 9, 9, CAFE),
    createNode(6, 11, 9, { place: 'village', name: 'Easton' }),
    createWay(1, [1, 2, 3, 4, 1]),
    createMultipolygon(
      { 1: 'outer' },
      { boundary: 'administrative', admin_level: '8', name: 'Weston' },
    ),
  ]);

  expect(venues[0]).toMatchObject({ name: 'Aroma', address: 'Weston' });
});

test('turns overlong, multi-line tags into valid places', async () => {
  const text = 'Long\nname \u202E'.repeat(30);
  const { venues, streets } = await buildPlaces([
    createNode(1, 0, 0, {
      ...CAFE,
      name: text,
      place: 'town',
      'addr:street': text,
      'addr:housenumber': text,
    }),
  ]);
  const places = [venues[0], streets[0]!.place, ...createHousePlaces(streets[0]!, [0])];

  expect(placeSchema.array().parse(places)).toEqual(places);
});
