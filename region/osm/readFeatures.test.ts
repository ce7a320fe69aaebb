import { createCornerNodes, createMultipolygon, createNode, createWay } from '../testElements';
import { containsPoint, getOutline } from './osmGeometry';
import type { OsmElement, OsmGeometry } from './osmTypes';
import { readFeatures } from './readFeatures';

const CORNERS = createCornerNodes(1, 0, 10);

async function readGeometries(elements: OsmElement[]) {
  const geometries: OsmGeometry[] = [];
  await readFeatures([elements], ({ geometry }) => geometries.push(geometry));
  return geometries;
}

test.each([
  [{ building: 'yes' }, 'MultiPolygon'],
  [{ highway: 'primary', junction: 'roundabout' }, 'LineString'],
  [{ highway: 'pedestrian', area: 'yes' }, 'MultiPolygon'],
])('reads a closed way tagged %j as a %s', async (tags, type) => {
  expect(await readGeometries([...CORNERS, createWay(1, [1, 2, 3, 4, 1], tags)])).toMatchObject([
    { type },
  ]);
});

test('splits a line at a node that the extract lacks', async () => {
  const lines = await readGeometries([
    ...CORNERS,
    createWay(1, [1, 2, 99, 3, 4], { highway: 'primary' }),
  ]);

  expect(lines.map((line) => getOutline(line).length)).toEqual([2, 2]);
});

test('assembles a multipolygon with a hole from ways of either direction', async () => {
  const [lake] = await readGeometries([
    ...CORNERS,
    ...createCornerNodes(5, 4, 6),
    createWay(1, [1, 2, 3]),
    createWay(2, [1, 4, 3]),
    createWay(3, [5, 6, 7, 8, 5]),
    createMultipolygon({ 1: 'outer', 2: 'outer', 3: 'inner' }, { natural: 'water' }),
  ]);

  expect(containsPoint(lake!, { lat: 0.008, lon: 0.002 })).toBe(true);
  expect(containsPoint(lake!, { lat: 0.005, lon: 0.005 })).toBe(false);
});

test('skips a multipolygon whose outline is incomplete', async () => {
  const lake = createMultipolygon({ 1: 'outer', 2: 'outer' }, { natural: 'water' });

  expect(await readGeometries([...CORNERS, createWay(1, [1, 2, 3, 4]), lake])).toEqual([]);
});

test('refuses nodes that are not sorted by id', async () => {
  await expect(readGeometries([createNode(2, 0, 0), createNode(1, 1, 1)])).rejects.toThrow(
    'not sorted',
  );
});
