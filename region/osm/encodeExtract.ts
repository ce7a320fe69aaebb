import { deflateSync } from 'node:zlib';

import { PbfWriter } from 'pbf';

import { UNITS_PER_DEGREE, type OsmNode, type OsmRelation, type OsmWay } from './osmTypes';

// The field numbers are those of fileformat.proto and osmformat.proto in the OSM PBF format.

type DataElement = OsmNode | OsmWay | OsmRelation;

const MEMBER_TYPES = ['node', 'way', 'relation'];
const GROUP_FIELD_BY_TYPE = { node: 1, way: 3, relation: 4 };

function encodeMessage(writeFields: (message: PbfWriter) => void): Uint8Array {
  const message = new PbfWriter();
  writeFields(message);
  return message.finish();
}

function getDeltas(ids: number[]): number[] {
  return ids.map((id, index) => id - (ids[index - 1] ?? 0));
}

function encodeElement(element: DataElement, getStringId: (text?: string) => number): Uint8Array {
  return encodeMessage((message) => {
    message.writePackedVarint(2, Object.keys(element.tags ?? {}).map(getStringId));
    message.writePackedVarint(3, Object.values(element.tags ?? {}).map(getStringId));
    if (element.type === 'node') {
      message.writeSVarintField(1, element.id);
      message.writeSVarintField(8, Math.round(element.lat * UNITS_PER_DEGREE));
      message.writeSVarintField(9, Math.round(element.lon * UNITS_PER_DEGREE));
    } else if (element.type === 'way') {
      message.writeVarintField(1, element.id);
      message.writePackedSVarint(8, getDeltas(element.refs));
    } else {
      const roleIds = element.members.map(({ role }) => getStringId(role));
      const memberTypes = element.members.map(({ type }) => MEMBER_TYPES.indexOf(type));
      message.writeVarintField(1, element.id);
      message.writePackedVarint(8, roleIds);
      message.writePackedSVarint(9, getDeltas(element.members.map(({ ref }) => ref)));
      message.writePackedVarint(10, memberTypes);
    }
  });
}

function encodePrimitiveBlock(element: DataElement): Uint8Array {
  const strings = [''];
  const content = encodeElement(element, (text = '') => strings.push(text) - 1);
  const stringTable = encodeMessage((message) =>
    strings.forEach((text) => message.writeStringField(1, text)),
  );
  const group = encodeMessage((message) =>
    message.writeBytesField(GROUP_FIELD_BY_TYPE[element.type], content),
  );
  return encodeMessage((message) => {
    message.writeBytesField(1, stringTable);
    message.writeBytesField(2, group);
  });
}

function encodeFileBlock(type: 'OSMHeader' | 'OSMData', content: Uint8Array): Buffer {
  const blob = encodeMessage((message) => {
    message.writeVarintField(2, content.length);
    message.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage((message) => {
    message.writeStringField(1, type);
    message.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

/** Encodes a few elements as an `.osm.pbf` file, one per block. */
export function encodeExtract(elements: DataElement[]): Buffer {
  const header = encodeMessage((message) => message.writeStringField(4, 'OsmSchema-V0.6'));
  return Buffer.concat([
    encodeFileBlock('OSMHeader', header),
    ...elements.map((element) => encodeFileBlock('OSMData', encodePrimitiveBlock(element))),
  ]);
}
