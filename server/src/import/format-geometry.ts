import type { Geometry, Position } from '@mining-claims/core/geometry/types';

// The constants of PostGIS's extended well-known binary (EWKB).
const LITTLE_ENDIAN = 1;
const TYPE_CODES = {
  Point: 1,
  LineString: 2,
  Polygon: 3,
  MultiPoint: 4,
  MultiLineString: 5,
  MultiPolygon: 6,
};
const MEMBER_TYPES = {
  MultiPoint: 'Point',
  MultiLineString: 'LineString',
  MultiPolygon: 'Polygon',
} as const;
const HAS_SRID_FLAG = 0x20000000;
const SRID = 4326;

const HEADER_LENGTH = 9;
const COUNT_LENGTH = 4;
const POSITION_LENGTH = 16;

type Coordinates = Position | Coordinates[];

function isPosition(coordinates: Coordinates): coordinates is Position {
  return typeof coordinates[0] === 'number';
}

function isMultiType(type: Geometry['type']): type is keyof typeof MEMBER_TYPES {
  return type in MEMBER_TYPES;
}

function measureCoordinates(coordinates: Coordinates): number {
  if (isPosition(coordinates)) return POSITION_LENGTH;
  return coordinates.reduce((sum, child) => sum + measureCoordinates(child), COUNT_LENGTH);
}

// Each of these functions returns the offset after the bytes that it wrote.

function writeCoordinates(bytes: Buffer, offset: number, coordinates: Coordinates): number {
  if (isPosition(coordinates))
    return bytes.writeDoubleLE(coordinates[1], bytes.writeDoubleLE(coordinates[0], offset));
  let end = bytes.writeUInt32LE(coordinates.length, offset);
  for (const child of coordinates) end = writeCoordinates(bytes, end, child);
  return end;
}

function writeGeometry(
  bytes: Buffer,
  offset: number,
  type: Geometry['type'],
  coordinates: Coordinates,
): number {
  let end = bytes.writeUInt8(LITTLE_ENDIAN, offset);
  end = bytes.writeUInt32LE(TYPE_CODES[type] + HAS_SRID_FLAG, end);
  end = bytes.writeUInt32LE(SRID, end);
  if (!isMultiType(type)) return writeCoordinates(bytes, end, coordinates);
  end = bytes.writeUInt32LE(coordinates.length, end);
  for (const member of coordinates as Coordinates[])
    end = writeGeometry(bytes, end, MEMBER_TYPES[type], member);
  return end;
}

/**
 * Returns `geometry` as hexadecimal EWKB, for COPY. Writing and parsing it takes a fraction of the
 * time of GeoJSON, whose numbers are decimal. A polygon's rings must be closed.
 */
export function formatGeometry(geometry: Geometry): string {
  const coordinates = geometry.coordinates as Coordinates;
  const headerCount = 1 + (isMultiType(geometry.type) ? coordinates.length : 0);
  const bytes = Buffer.allocUnsafe(headerCount * HEADER_LENGTH + measureCoordinates(coordinates));
  writeGeometry(bytes, 0, geometry.type, coordinates);
  return bytes.toString('hex');
}
