import type { Geometry, Position } from '@mining-claims/core/geometry/types';
import { assembleLines, assembleRings } from '../esri-geometry';
import { SourceError } from '../source-error';
import type { ByteStream } from './decode-text';

const FILE_HEADER_LENGTH = 100;
const RECORD_HEADER_LENGTH = 8;
const POSITION_LENGTH = 16;
/** In a record, the shape type and the bounding box come before the counts. */
const COUNTS_OFFSET = 36;

/** The types with Z or M values are these plus 10 or 20, and append those values to the same layout. */
const SHAPE_TYPES = { point: 1, line: 3, polygon: 5, multiPoint: 8 };
const MULTIPATCH_TYPE = 31;

function readPositions(record: DataView, offset: number, positionCount: number): Position[] {
  const positions: Position[] = [];
  for (let index = 0; index < positionCount; index++) {
    const start = offset + index * POSITION_LENGTH;
    positions.push([record.getFloat64(start, true), record.getFloat64(start + 8, true)]);
  }
  return positions;
}

function readParts(record: DataView): Position[][] {
  const partCount = record.getInt32(COUNTS_OFFSET, true);
  const positionCount = record.getInt32(COUNTS_OFFSET + 4, true);
  const indexOffset = COUNTS_OFFSET + 8;
  const positions = readPositions(record, indexOffset + 4 * partCount, positionCount);
  const startIndexes: number[] = [];
  for (let part = 0; part < partCount; part++)
    startIndexes.push(record.getInt32(indexOffset + 4 * part, true));
  return startIndexes.map((startIndex, part) =>
    positions.slice(startIndex, startIndexes[part + 1]),
  );
}

function parseShape(record: DataView): Geometry | null {
  const type = record.getInt32(0, true);
  if (type === MULTIPATCH_TYPE) return null;
  switch (type % 10) {
    case SHAPE_TYPES.point:
      return { type: 'Point', coordinates: readPositions(record, 4, 1).flat() };
    case SHAPE_TYPES.multiPoint: {
      const positionCount = record.getInt32(COUNTS_OFFSET, true);
      const coordinates = readPositions(record, COUNTS_OFFSET + 4, positionCount);
      return { type: 'MultiPoint', coordinates };
    }
    case SHAPE_TYPES.line:
      return assembleLines(readParts(record));
    case SHAPE_TYPES.polygon:
      return assembleRings(readParts(record));
    default:
      return null;
  }
}

/**
 * Yields the shapes of a .shp file in batches, in the file's coordinate system. The `shapefile`
 * package skips a damaged record, which gives each later shape the attributes of another row.
 */
export async function* readShp(bytes: ByteStream): AsyncGenerator<(Geometry | null)[]> {
  let pendingBytes = Buffer.alloc(0);
  let offset = FILE_HEADER_LENGTH;
  for await (const chunk of bytes) {
    pendingBytes = Buffer.concat([pendingBytes, chunk]);
    const shapes: (Geometry | null)[] = [];
    while (offset + RECORD_HEADER_LENGTH <= pendingBytes.length) {
      // The length is big-endian, and counts 16-bit words.
      const length = 2 * pendingBytes.readUInt32BE(offset + 4);
      const start = offset + RECORD_HEADER_LENGTH;
      if (start + length > pendingBytes.length) break;
      const record = new DataView(pendingBytes.buffer, pendingBytes.byteOffset + start, length);
      shapes.push(parseShape(record));
      offset = start + length;
    }
    if (shapes.length === 0) continue;
    pendingBytes = pendingBytes.subarray(offset);
    offset = 0;
    yield shapes;
  }
  if (offset !== pendingBytes.length) throw new SourceError('The .shp file is truncated');
}
