import { describeRegion } from './describeRegion';
import { WORLD_BOUNDS } from './geometry';
import type { Tags } from './osm/osmTypes';
import { PlaceSources } from './places/placeSources';
import { getCorners } from '../domain/bounds';

const BOUNDS = { west: 0, south: 0, east: 1, north: 1 };

/** Roads along the diagonal of `BOUNDS`, and settlements at longitudes 0.1, 0.2 and so on. */
function createSources(...settlements: Tags[]) {
  const sources = new PlaceSources();
  for (let index = 0; index <= 2_000; index++)
    sources.roadPoints.push({ lat: index / 2_000, lon: index / 2_000 });
  settlements.forEach((tags, index) =>
    sources.addFeature({
      id: `node/${index}`,
      tags,
      geometry: { type: 'Point', coordinates: [(index + 1) / 10, 0.5] },
    }),
  );
  return sources;
}

test('uses the bounds that the extract declares', () => {
  expect(describeRegion(createSources(), BOUNDS).bounds).toEqual(BOUNDS);
});

test('narrows declared bounds that far exceed the roads', () => {
  expect(describeRegion(createSources(), WORLD_BOUNDS).bounds.east).toBeCloseTo(1.1, 1);
});

test('ignores a distant road when it derives the bounds', () => {
  const sources = createSources();
  sources.roadPoints.push({ lat: 40, lon: 40 });

  expect(describeRegion(sources).bounds.east).toBeCloseTo(1, 1);
});

test('takes name and center from the most populous city', () => {
  const sources = createSources(
    { place: 'city', name: 'Small', population: '100' },
    { place: 'city', name: 'Large', population: '900' },
  );

  expect(describeRegion(sources, BOUNDS)).toMatchObject({
    name: 'Large',
    center: { lat: 0.5, lon: 0.2 },
  });
});

test('takes the name from a boundary that fills the region', () => {
  const sources = createSources({ place: 'village', name: 'Vaduz' });
  sources.addFeature({
    id: 'relation/1',
    tags: { boundary: 'administrative', name: 'Liechtenstein' },
    geometry: { type: 'MultiPolygon', coordinates: [[getCorners(BOUNDS)]] },
  });

  expect(describeRegion(sources, BOUNDS).name).toBe('Liechtenstein');
});

test('refuses an extract without roads', () => {
  expect(() => describeRegion(new PlaceSources(), BOUNDS)).toThrow('no roads');
});
