import type { Bounds } from '../../domain/bounds';
import { assemblePolygons, type Position } from '../geometry';
import { isClosedWay, joinWays } from './joinWays';
import { NodeStore } from './nodeStore';
import type { OsmElement, OsmFeature, OsmGeometry, OsmRelation, OsmWay, Tags } from './osmTypes';

const NANODEGREES_PER_DEGREE = 1e9;
const MAX_UNUSED_NODE_FRACTION = 0.01;

/** What is known only once the whole extract has been read. */
interface ExtractSummary {
  headerBounds?: Bounds;
  /** Joined `natural=coastline` ways, with the land on their left. */
  coastlines: Position[][];
}

function isArea(tags: Tags): boolean {
  if (tags.area) return tags.area !== 'no';
  const isLinear =
    tags.highway ||
    tags.railway === 'rail' ||
    tags.aeroway === 'taxiway' ||
    (tags.waterway && tags.waterway !== 'riverbank' && tags.waterway !== 'dock' && !tags.natural);
  return !isLinear;
}

/** Closes each ring over its missing nodes. */
function resolveRings(ways: number[][], nodes: NodeStore): Position[][] {
  return ways
    .filter(isClosedWay)
    .map((nodeIds) =>
      nodeIds
        .slice(1)
        .map((id) => nodes.resolveNode(id))
        .filter((position) => position !== undefined),
    )
    .filter((positions) => positions.length >= 3)
    .map((positions) => positions.concat([positions[0]!]));
}

/** Splits the line at its missing nodes. */
function resolveLines(nodeIds: number[], nodes: NodeStore): Position[][] {
  const lines: Position[][] = [[]];
  for (const id of nodeIds) {
    const position = nodes.resolveNode(id);
    if (position) lines.at(-1)!.push(position);
    else lines.push([]);
  }
  return lines.filter((line) => line.length >= 2);
}

function resolveWay({ refs, tags = {} }: OsmWay, nodes: NodeStore): OsmGeometry[] {
  return isClosedWay(refs) && isArea(tags)
    ? resolveRings([refs], nodes).map((ring) => ({ type: 'MultiPolygon', coordinates: [[ring]] }))
    : resolveLines(refs, nodes).map((line) => ({ type: 'LineString', coordinates: line }));
}

function resolveRelation(
  { members, tags }: OsmRelation,
  nodeIdsByWayId: Map<number, number[]>,
  nodes: NodeStore,
): OsmGeometry[] {
  if (tags?.type !== 'multipolygon' && tags?.type !== 'boundary') return [];
  const outerWays: number[][] = [];
  const innerWays: number[][] = [];
  for (const { type, ref, role } of members) {
    const nodeIds = type === 'way' && nodeIdsByWayId.get(ref);
    if (nodeIds) (role === 'inner' ? innerWays : outerWays).push(nodeIds);
  }
  const polygons = assemblePolygons(
    resolveRings(joinWays(outerWays), nodes),
    resolveRings(joinWays(innerWays), nodes),
  );
  return polygons.length > 0 ? [{ type: 'MultiPolygon', coordinates: polygons }] : [];
}

/** Calls `onFeature` for each tagged node, way and multipolygon, in one pass. */
export async function readFeatures(
  blocks: AsyncIterable<OsmElement[]> | Iterable<OsmElement[]>,
  onFeature: (feature: OsmFeature) => void,
): Promise<ExtractSummary> {
  const nodes = new NodeStore();
  const nodeIdsByWayId = new Map<number, number[]>();
  const coastlineWays: number[][] = [];
  let headerBounds: Bounds | undefined;
  let hasRelations = false;

  function emitFeatures(
    { type, id, tags }: { type: string; id: number; tags?: Tags },
    geometries: OsmGeometry[],
  ): void {
    if (!tags) return;
    for (const geometry of geometries) onFeature({ id: `${type}/${id}`, tags, geometry });
  }

  function readElement(element: OsmElement): void {
    if (element.type === 'node') {
      nodes.addNode(element);
      emitFeatures(element, [{ type: 'Point', coordinates: [element.lon, element.lat] }]);
    } else if (element.type === 'way') {
      nodeIdsByWayId.set(element.id, element.refs);
      if (element.tags?.natural === 'coastline') coastlineWays.push(element.refs);
      emitFeatures(element, resolveWay(element, nodes));
    } else if (element.type === 'relation') {
      hasRelations = true;
      emitFeatures(element, resolveRelation(element, nodeIdsByWayId, nodes));
    } else if (element.bbox) {
      headerBounds = {
        west: element.bbox.left / NANODEGREES_PER_DEGREE,
        south: element.bbox.bottom / NANODEGREES_PER_DEGREE,
        east: element.bbox.right / NANODEGREES_PER_DEGREE,
        north: element.bbox.top / NANODEGREES_PER_DEGREE,
      };
    }
  }

  for await (const block of blocks) block.forEach(readElement);

  // PBF has no end marker. A file cut between blocks of ways keeps the nodes of the lost ways, and
  // has no relations, since those come last.
  if (!hasRelations && nodes.getUnusedFraction() > MAX_UNUSED_NODE_FRACTION) {
    const unusedPercent = Math.round(nodes.getUnusedFraction() * 100);
    throw new Error(`extract is truncated: ${unusedPercent}% of its nodes belong to no way`);
  }
  return {
    headerBounds,
    coastlines: joinWays(coastlineWays).flatMap((nodeIds) => resolveLines(nodeIds, nodes)),
  };
}
