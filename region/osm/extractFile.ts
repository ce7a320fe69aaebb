import { createReadStream, statSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';

import { OSMTransform, type OSMOptions } from 'osm-pbf-parser-node';

import type { OsmElement } from './osmTypes';

const BYTES_PER_MB = 1_000_000;
export const MAX_EXTRACT_BYTES = 80 * BYTES_PER_MB;

/** The type of the first block, which appears within the first bytes of every PBF file. */
const PBF_SIGNATURE = 'OSMHeader';

async function* readBlocks<Block>(extractPath: string, options: OSMOptions): AsyncGenerator<Block> {
  // The parser throws synchronously on bad data, which `pipe` would leave uncaught.
  const parser = new OSMTransform(options);
  try {
    for await (const chunk of createReadStream(extractPath)) {
      parser.write(chunk);
      for (let block = parser.read(); block; block = parser.read()) yield block;
    }
    await finished(parser.end().resume());
  } catch (cause) {
    throw new Error(`extract (${extractPath}) is truncated or corrupt`, { cause });
  }
}

/** Checks size, format and block framing, without decompressing the data. */
export async function validateExtract(extractPath: string): Promise<void> {
  const subject = `extract (${extractPath})`;
  const stats = statSync(extractPath, { throwIfNoEntry: false });
  if (!stats) throw new Error(`${subject} does not exist`);
  if (!stats.isFile()) throw new Error(`${subject} is not a file`);
  if (stats.size === 0) throw new Error(`${subject} is empty`);
  if (stats.size > MAX_EXTRACT_BYTES) {
    const sizeMb = Math.ceil(stats.size / BYTES_PER_MB);
    throw new Error(
      `${subject} is ${sizeMb} MB; the limit is ${MAX_EXTRACT_BYTES / BYTES_PER_MB} MB`,
    );
  }
  const leadingText = await text(createReadStream(extractPath, { end: 31 }));
  if (!leadingText.includes(PBF_SIGNATURE)) {
    throw new Error(`${subject} is not an OpenStreetMap PBF file`);
  }
  // Valhalla infers the format from the extension.
  if (!extractPath.endsWith('.pbf')) throw new Error(`${subject} must have the extension .pbf`);

  let dataByteCount = 0;
  for await (const block of readBlocks<Buffer>(extractPath, { writeRaw: true })) {
    dataByteCount += block.length;
  }
  if (dataByteCount === 0) throw new Error(`${subject} is truncated: it has only a header`);
}

/** Yields the header, then the elements, one block at a time. */
export function readElementBlocks(extractPath: string): AsyncIterable<OsmElement[]> {
  return readBlocks(extractPath, { withTags: true });
}
