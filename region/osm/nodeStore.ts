import { bisectLeft } from 'd3-array';

import type { Position } from '../geometry';
import { UNITS_PER_DEGREE, type OsmNode } from './osmTypes';

const MAX_BUFFER_BYTES = 2 ** 30;
const GROWTH_NODE_COUNT = 65_536;

function createResizableBuffer(): ArrayBuffer {
  return new ArrayBuffer(0, { maxByteLength: MAX_BUFFER_BYTES });
}

/** Node positions by id, in 17 bytes per node. Nodes must be added in ascending id order. */
export class NodeStore {
  private readonly ids = new Float64Array(createResizableBuffer());
  private readonly lons = new Int32Array(createResizableBuffer());
  private readonly lats = new Int32Array(createResizableBuffer());
  private readonly unusedFlags = new Uint8Array(createResizableBuffer());
  private nodeCount = 0;

  addNode({ id, lon, lat, tags }: OsmNode): void {
    const index = this.nodeCount++;
    if (index > 0 && id <= this.ids[index - 1]!) {
      throw new Error(`extract is not sorted by id at node ${id}; sort it with "osmium sort"`);
    }
    if (index === this.ids.length) {
      for (const column of [this.ids, this.lons, this.lats, this.unusedFlags]) {
        column.buffer.resize((index + GROWTH_NODE_COUNT) * column.BYTES_PER_ELEMENT);
      }
    }
    this.ids[index] = id;
    this.lons[index] = Math.round(lon * UNITS_PER_DEGREE);
    this.lats[index] = Math.round(lat * UNITS_PER_DEGREE);
    this.unusedFlags[index] = tags ? 0 : 1;
  }

  /** Marks the node as used. A clipped extract lacks the nodes outside its bounds. */
  resolveNode(id: number): Position | undefined {
    const index = bisectLeft(this.ids, id, 0, this.nodeCount);
    if (this.ids[index] !== id) return undefined;
    this.unusedFlags[index] = 0;
    return [this.lons[index]! / UNITS_PER_DEGREE, this.lats[index]! / UNITS_PER_DEGREE];
  }

  /** The fraction of nodes that have no tags and were never resolved. */
  getUnusedFraction(): number {
    return this.unusedFlags.reduce((sum, flag) => sum + flag, 0) / this.nodeCount;
  }
}
