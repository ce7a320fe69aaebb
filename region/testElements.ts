import type { OsmNode, OsmRelation, OsmWay, Tags } from './osm/osmTypes';

/** `x` and `y` are thousandths of a degree, or 111 m, east and north of 0°, 0°. */
export function createNode(id: number, x: number, y: number, tags?: Tags): OsmNode {
  return { type: 'node', id, lon: x / 1_000, lat: y / 1_000, tags };
}

export function createWay(id: number, refs: number[], tags?: Tags): OsmWay {
  return { type: 'way', id, refs, tags };
}

/** The corners of the square from `min`, `min` to `max`, `max`, with four consecutive ids. */
export function createCornerNodes(firstId: number, min: number, max: number): OsmNode[] {
  return [
    createNode(firstId, min, min),
    createNode(firstId + 1, max, min),
    createNode(firstId + 2, max, max),
    createNode(firstId + 3, min, max),
  ];
}

export function createMultipolygon(roleByWayId: Record<number, string>, tags: Tags): OsmRelation {
  return {
    type: 'relation',
    id: 1,
    members: Object.entries(roleByWayId).map(([wayId, role]) => ({
      type: 'way',
      ref: Number(wayId),
      role,
    })),
    tags: { type: 'multipolygon', ...tags },
  };
}
