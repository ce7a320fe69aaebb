import { getRingArea, type Position } from '../geometry';
import { buildOceanPolygons } from './ocean';

const BOUNDS = { west: 0, south: 0, east: 10, north: 10 };

/** Takes coastlines as "lon,lat lon,lat …" and returns the area of each ring of each polygon. */
function getRingAreas(...coastlines: string[]) {
  const lines = coastlines.map((text) =>
    text.split(' ').map((pair) => pair.split(',').map(Number) as Position),
  );
  return buildOceanPolygons(lines, BOUNDS).map((polygon) =>
    polygon.map((ring) => Math.round(getRingArea(ring))),
  );
}

test('an inland region has no sea', () => {
  expect(getRingAreas()).toEqual([]);
});

test('the sea is south of a coast that runs east', () => {
  expect(getRingAreas('-5,3 15,3')).toEqual([[30]]);
});

test('the sea is north of a coast that runs west', () => {
  expect(getRingAreas('15,3 -5,3')).toEqual([[70]]);
});

test('a coast that stops short is extended to the border', () => {
  expect(getRingAreas('1,3 9,3')).toEqual([[30]]);
});

test('an island is a hole in the sea', () => {
  expect(getRingAreas('-5,3 15,3', '4,1 6,1 6,2 4,2 4,1')).toEqual([[30, 2]]);
});

test('an island region is surrounded by sea', () => {
  expect(getRingAreas('2,2 8,2 8,8 2,8 2,2')).toEqual([[100, 36]]);
});

test('two coasts enclose one strait', () => {
  expect(getRingAreas('-5,6 15,6', '15,4 -5,4')).toEqual([[20]]);
});

test('an isthmus separates two seas', () => {
  expect(getRingAreas('-5,3 15,3', '15,6 -5,6')).toEqual([[40], [30]]);
});

test('an island across the border is clipped', () => {
  expect(getRingAreas('8,4 12,4 12,6 8,6 8,4')).toEqual([[96]]);
});

test('a coast outside the bounds is ignored', () => {
  expect(getRingAreas('-5,-3 15,-3')).toEqual([]);
});
