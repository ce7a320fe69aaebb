import { least, pairs } from 'd3-array';

import { getBoundsRing, getCorners, type Bounds } from '../../domain/bounds';
import { assemblePolygons, interpolatePosition, type Polygon, type Position } from '../geometry';

const SIDE_COUNT = 4;

function isInterior([lon, lat]: Position, { west, south, east, north }: Bounds): boolean {
  return lon > west && lon < east && lat > south && lat < north;
}

function isClosed(line: Position[]): boolean {
  return line[0]!.every((value, axis) => value === line.at(-1)![axis]);
}

/**
 * The nearest point of the border. Its `offset` runs clockwise from the north-west corner and
 * grows by one per side.
 */
function projectOntoBorder(
  [lon, lat]: Position,
  { west, south, east, north }: Bounds,
): { position: Position; offset: number } {
  const eastFraction = (lon - west) / (east - west);
  const northFraction = (lat - south) / (north - south);
  const projections: { distance: number; position: Position; offset: number }[] = [
    { distance: north - lat, position: [lon, north], offset: eastFraction },
    { distance: east - lon, position: [east, lat], offset: 2 - northFraction },
    { distance: lat - south, position: [lon, south], offset: 3 - eastFraction },
    { distance: lon - west, position: [west, lat], offset: 3 + northFraction },
  ];
  return least(projections, ({ distance }) => distance)!;
}

/** Splits a segment so that each part lies wholly inside or wholly outside `bounds`. */
function splitSegment([from, to]: [Position, Position], bounds: Bounds): [Position, Position][] {
  const crossings = [
    ...[bounds.west, bounds.east].map((lon) => (lon - from[0]) / (to[0] - from[0])),
    ...[bounds.south, bounds.north].map((lat) => (lat - from[1]) / (to[1] - from[1])),
  ]
    .filter((fraction) => fraction > 0 && fraction < 1)
    .sort((first, second) => first - second)
    .map((fraction) => interpolatePosition(from, to, fraction));
  return pairs([from, ...crossings, to]);
}

/** Rotates a ring, or extends a line that stops short, so that neither end is inside `bounds`. */
function moveEndsOutside(coastline: Position[], bounds: Bounds): Position[] {
  if (isClosed(coastline)) {
    const startIndex = coastline.findIndex((position) => !isInterior(position, bounds));
    return [...coastline.slice(startIndex), ...coastline.slice(1, startIndex + 1)];
  }
  const getExtension = (end: Position): Position[] =>
    isInterior(end, bounds) ? [projectOntoBorder(end, bounds).position] : [];
  return [...getExtension(coastline[0]!), ...coastline, ...getExtension(coastline.at(-1)!)];
}

/** The sections of `coastline` inside `bounds`; each runs from border to border. */
function clipCoastline(coastline: Position[], bounds: Bounds): Position[][] {
  const segments = pairs(moveEndsOutside(coastline, bounds)).flatMap((segment) =>
    splitSegment(segment, bounds),
  );
  const sections: Position[][] = [];
  let wasInside = false;
  for (const [from, to] of segments) {
    const isInside = isInterior(interpolatePosition(from, to, 0.5), bounds);
    if (isInside && !wasInside) sections.push([from]);
    if (isInside) sections.at(-1)!.push(to);
    wasInside = isInside;
  }
  return sections;
}

/** Follows the border clockwise from `exit` to the start of the nearest of `sections`. */
function traceBorder(
  exit: Position,
  sections: Position[][],
  bounds: Bounds,
): { corners: Position[]; nextSection: Position[] } {
  const cornerByOffset = getCorners(bounds);
  const exitOffset = projectOntoBorder(exit, bounds).offset;
  const entries = sections.map((section) => {
    const { offset } = projectOntoBorder(section[0]!, bounds);
    return { section, entryOffset: offset < exitOffset ? offset + SIDE_COUNT : offset };
  });
  const { section, entryOffset } = least(entries, (entry) => entry.entryOffset)!;

  const corners = [];
  for (let offset = Math.floor(exitOffset) + 1; offset < entryOffset; offset++) {
    corners.push(cornerByOffset[offset % SIDE_COUNT]!);
  }
  return { corners, nextSection: section };
}

/** Water lies to the right of a coastline, so the sea's rings run clockwise. */
function connectSections(sections: Position[][], bounds: Bounds): Position[][] {
  const remainingSections = new Set(sections);
  const rings = [];
  for (const firstSection of remainingSections) {
    const parts = [];
    let section = firstSection;
    do {
      const { corners, nextSection } = traceBorder(section.at(-1)!, [...remainingSections], bounds);
      parts.push(section, corners);
      remainingSections.delete(nextSection);
      section = nextSection;
    } while (section !== firstSection);
    rings.push([...parts.flat(), firstSection[0]!]);
  }
  return rings;
}

/** The sea inside `bounds`, with islands as holes. */
export function buildOceanPolygons(coastlines: Position[][], bounds: Bounds): Polygon[] {
  const islands: Position[][] = [];
  const sections: Position[][] = [];
  for (const coastline of coastlines) {
    if (isClosed(coastline) && coastline.every((position) => isInterior(position, bounds))) {
      islands.push(coastline);
    } else {
      sections.push(...clipCoastline(coastline, bounds));
    }
  }
  if (sections.length > 0) return assemblePolygons(connectSections(sections, bounds), islands);
  return islands.length > 0 ? [[getBoundsRing(bounds), ...islands]] : [];
}
