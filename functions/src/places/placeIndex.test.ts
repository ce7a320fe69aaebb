import fc from 'fast-check';

import { createSearchEntry, readPlaceData } from './placeData';
import { createPlaceIndex, loadPlaceIndex, type PlaceIndex } from './placeIndex';
import { getDistanceM, pickCoordinates } from '../../../domain/geo';
import { MAX_QUERY_LENGTH } from '../../../domain/limits';
import { placeSchema } from '../../../domain/place';
import { SUGGESTED_CATEGORIES } from '../../../domain/placeCategory';
import { ensureSampleRegion } from '../../../region/ensureSampleRegion';
import { CAFE, POCITOS } from '../../../tests/support/fixtures';

let placeIndex: PlaceIndex;

beforeAll(async () => {
  placeIndex = await loadPlaceIndex(ensureSampleRegion());
});

function searchNames(query: string, index = placeIndex) {
  return index.searchPlaces(query).map(({ name }) => name);
}

/** Each name lies farther from the center than the one before it. */
function createIndex(names: string[]) {
  const venues = names.map((name, index) =>
    createSearchEntry({
      providerId: `node/${index}`,
      name,
      address: 'Town',
      lat: index / 100,
      lon: 0,
    }),
  );
  return createPlaceIndex({ center: { lat: 0, lon: 0 }, venues, streets: [] });
}

describe('names', () => {
  test.each([
    'Café Brasilero',
    'cafe brasilero',
    '  BRASILERO ',
    'brasil',
    'brasileiro',
    'brasilero, café',
    'cafe brasilero montevideo',
  ])('finds Café Brasilero for "%s"', (query) => {
    expect(placeIndex.searchPlaces(query)).toContainEqual({
      providerId: expect.any(String),
      name: 'Café Brasilero',
      category: 'Café',
      address: 'Ituzaingó 1447, Montevideo',
      ...pickCoordinates(CAFE),
    });
  });

  test.each([
    ['mcdonalds', "McDonald's"],
    ['mcdonald’s', 'McDonalds'],
    ['amitie', "L'Amitié"],
    ['brou', 'Agencia B.R.O.U.'],
    ['landstrasse', 'Alte Landstraße'],
    ['пушкин', 'Кафе Пушкинъ'],
    ['soils', 'Teatro Solís'],
    ['t', 'Teatro Solís'],
  ])('matches "%s" with %s', (query, name) => {
    expect(searchNames(query, createIndex([name, 'Other']))).toEqual([name]);
  });

  test('does not apply fuzzy matching while another name matches', () => {
    expect(searchNames('marta', createIndex(['Casa Marte', 'Casa Marta']))).toEqual(['Casa Marta']);
  });

  test('keeps an exact match that is farther than 20 partial matches', () => {
    const partialNames = Array.from({ length: 30 }, (_, index) => `Roma ${index}`);

    expect(searchNames('roma', createIndex([...partialNames, 'Roma']))).toEqual([
      ...partialNames.slice(0, 19),
      'Roma',
    ]);
  });

  test.each(['zzzzqq', '🎉', '☕️', '<b>', '', ' '])('finds nothing for "%s"', (query) => {
    expect(placeIndex.searchPlaces(query)).toEqual([]);
  });
});

describe('categories', () => {
  test.each(['cafe', 'cafés', 'coffee', 'coffee shops'])(
    'lists the nearest cafés for "%s"',
    async (query) => {
      const { venues } = await readPlaceData(ensureSampleRegion());
      const cafes = venues
        .map(({ place }) => place)
        .filter(({ category }) => category === 'Café')
        .sort((first, second) => getDistanceM(POCITOS, first) - getDistanceM(POCITOS, second));

      expect(placeIndex.searchPlaces(query, POCITOS).slice(0, 10)).toEqual(cafes.slice(0, 10));
    },
  );

  test.each([
    ...SUGGESTED_CATEGORIES.map((category) => [category, category]),
    ['pharmacies', 'Pharmacy'],
    ['beaches', 'Beach'],
  ])('lists for "%s" only the category %s', (query, expectedCategory) => {
    const categories = new Set(placeIndex.searchPlaces(query).map(({ category }) => category));

    expect([...categories]).toEqual([expectedCategory]);
  });
});

describe('areas', () => {
  test('finds Mercado del Puerto once', () => {
    expect(searchNames('mercado del puerto')).toEqual(['Mercado del Puerto']);
  });

  test('locates the airport at its terminal', () => {
    const [terminal] = placeIndex.searchPlaces('terminal de pasajeros del aeropuerto');

    expect(placeIndex.searchPlaces('airport')).toContainEqual(
      expect.objectContaining({
        name: 'Aeropuerto Internacional de Carrasco',
        lat: terminal!.lat,
        lon: terminal!.lon,
      }),
    );
  });
});

describe('streets and house numbers', () => {
  test.each([
    ['ituzaingo 1447', 'Ituzaingó 1447'],
    ['1447 Ituzaingó', 'Ituzaingó 1447'],
    ['Ituzaingó 1447, Montevideo', 'Ituzaingó 1447'],
    ['itusaingo 1447', 'Ituzaingó 1447'],
    ['av 18 de julio 1234', 'Avenida 18 de Julio 1234'],
    ['1234 av. 18 de julio', 'Avenida 18 de Julio 1234'],
    ['bvar artigas 1825', 'Bulevar General Artigas 1825'],
    ['capitan tula 4032 bis', 'Capitán Tula 4032 BIS'],
  ])('finds the house for "%s"', (query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  test('completes a partly typed house number', () => {
    expect(searchNames('ituzaingo 144')).toContain('Ituzaingó 1447');
  });

  test('offers the street when it has no such number', () => {
    expect(searchNames('ituzaingo 99999')).toContain('Ituzaingó');
  });

  test('lists a street of many ways once', () => {
    expect(searchNames('avenida 18 de julio')).toEqual(['Avenida 18 de Julio']);
  });
});

describe('results', () => {
  test('every indexed place is valid and has a category and an address', async () => {
    const { venues, streets } = await readPlaceData(ensureSampleRegion());
    const places = [...venues, ...streets].map(({ place }) => place);

    expect(places.map((place) => placeSchema.parse(place))).toEqual(places);
    expect(places.filter(({ category, address }) => !category || !address)).toEqual([]);
  });

  test('any query yields at most 20 valid, distinct places in order of distance', () => {
    const queries = fc.oneof(
      fc.string({ unit: 'binary', maxLength: MAX_QUERY_LENGTH }),
      fc.stringMatching(/^[acilmnors]{1,4}( [1-9]{1,2})?$/),
    );
    const property = fc.property(queries, (query) => {
      const places = placeIndex.searchPlaces(query, POCITOS);
      const distancesM = places.map((place) => getDistanceM(POCITOS, place));

      expect(placeSchema.array().max(20).parse(places)).toEqual(places);
      expect(new Set(places.map(({ providerId }) => providerId)).size).toBe(places.length);
      expect(distancesM).toEqual(distancesM.toSorted((first, second) => first - second));
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('findNearestAddress', () => {
  test('names the house at a point', () => {
    expect(placeIndex.findNearestAddress(CAFE)).toMatchObject({
      name: 'Ituzaingó 1447',
      address: 'Montevideo',
    });
  });

  test('names the street where it has no houses', () => {
    expect(placeIndex.findNearestAddress({ lat: -34.82865, lon: -56.33561 })?.name).toBe(
      'Ruta 1 Brigadier General Manuel Oribe',
    );
  });

  test('finds nothing at sea', () => {
    expect(placeIndex.findNearestAddress({ lat: -34.93, lon: -56.2 })).toBeUndefined();
  });
});
