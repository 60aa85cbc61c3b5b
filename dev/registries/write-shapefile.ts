import { getBounds, mergeBounds } from '@mining-claims/core/geometry/bounds';
import type { Bounds, Geometry, Position } from '@mining-claims/core/geometry/types';
import type { SourceRow } from '@mining-claims/server/sources/source-definition';
import { geojsonToArcGIS } from '@terraformer/arcgis';

const SHP_HEADER_LENGTH = 100;
const MAX_TEXT_LENGTH = 254;
const NUMBER_LENGTH = 24;
const SHAPE_TYPES: Record<Geometry['type'], number> = {
  Point: 1,
  LineString: 3,
  MultiLineString: 3,
  Polygon: 5,
  MultiPolygon: 5,
  MultiPoint: 8,
};

/** EPSG:4617, in which Ontario and Natural Resources Canada publish. */
export const NAD83_CSRS_WKT =
  'GEOGCS["GCS_North_American_1983_CSRS",DATUM["D_North_American_1983_CSRS",SPHEROID["GRS_1980",6378137.0,298.257222101]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';

function packIntegers(values: number[]): Buffer {
  return Buffer.from(Int32Array.from(values).buffer);
}

function packDoubles(values: number[]): Buffer {
  return Buffer.from(Float64Array.from(values).buffer);
}

function writeShape(geometry: Geometry | null): Buffer {
  if (!geometry) return packIntegers([0]);
  const type = packIntegers([SHAPE_TYPES[geometry.type]]);
  if (geometry.type === 'Point') return Buffer.concat([type, packDoubles(geometry.coordinates)]);

  const { rings, paths, points } = geojsonToArcGIS(geometry) as {
    rings?: Position[][];
    paths?: Position[][];
    points?: Position[];
  };
  const parts = rings ?? paths ?? [];
  const positions = points ?? parts.flat();
  const partStarts = parts.map((_, index) => parts.slice(0, index).flat().length);
  return Buffer.concat([
    type,
    packDoubles(getBounds(geometry)),
    packIntegers(points ? [positions.length] : [parts.length, positions.length, ...partStarts]),
    packDoubles(positions.flat()),
  ]);
}

/** Lengths and record numbers are big-endian, and lengths count 16-bit words. */
function writeShp(rows: SourceRow[]): Buffer {
  const records = Buffer.concat(
    rows.flatMap(({ geometry }, index) => {
      const shape = writeShape(geometry);
      return [packIntegers([index + 1, shape.length / 2]).swap32(), shape];
    }),
  );
  const geometries = rows.flatMap(({ geometry }) => geometry ?? []);
  const bounds: Bounds = geometries[0] ? mergeBounds(geometries.map(getBounds)) : [0, 0, 0, 0];
  return Buffer.concat([
    packIntegers([9994, 0, 0, 0, 0, 0, (SHP_HEADER_LENGTH + records.length) / 2]).swap32(),
    packIntegers([1000, geometries[0] ? SHAPE_TYPES[geometries[0].type] : 0]),
    packDoubles([...bounds, 0, 0, 0, 0]),
    records,
  ]);
}

interface Column {
  name: string;
  type: 'C' | 'N' | 'D';
  length: number;
}

/** A field whose values all look like `2027-03-11` becomes a date column. */
function describeColumn(name: string, rows: SourceRow[]): Column {
  const values = rows.flatMap(({ attributes }) => attributes[name] ?? []);
  if (values.length > 0 && values.every((value) => typeof value === 'number'))
    return { name, type: 'N', length: NUMBER_LENGTH };
  if (values.length > 0 && values.every((value) => /^\d{4}-\d\d-\d\d$/.test(String(value))))
    return { name, type: 'D', length: 8 };
  const length = values.reduce<number>(
    (max, value) => Math.max(max, Buffer.byteLength(String(value))),
    1,
  );
  return { name, type: 'C', length: Math.min(length, MAX_TEXT_LENGTH) };
}

function writeDbf(rows: SourceRow[], fields: string[]): Buffer {
  const columns = fields.map((field) => describeColumn(field, rows));
  const recordLength = columns.reduce((sum, { length }) => sum + length, 1);
  const header = Buffer.alloc(32 * (columns.length + 1) + 1);
  header.writeUInt8(0x03, 0);
  header.writeUInt32LE(rows.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(recordLength, 10);
  columns.forEach(({ name, type, length }, index) => {
    const offset = 32 * (index + 1);
    header.write(name, offset, 10);
    header.write(type, offset + 11);
    header.writeUInt8(length, offset + 16);
  });
  header.writeUInt8(0x0d, header.length - 1);

  const records = Buffer.alloc(rows.length * recordLength, ' ');
  rows.forEach(({ attributes }, rowIndex) => {
    let offset = rowIndex * recordLength + 1;
    for (const { name, type, length } of columns) {
      const text = String(attributes[name] ?? '');
      records.write(type === 'D' ? text.replaceAll('-', '') : text, offset, length);
      offset += length;
    }
  });
  return Buffer.concat([header, records, Buffer.from([0x1a])]);
}

/** Returns the files by name. `rows` must share one shape type; field names are cut to 10 bytes. */
export function writeShapefile(
  name: string,
  rows: SourceRow[],
  fields: string[],
): Record<string, Buffer> {
  return {
    [`${name}.shp`]: writeShp(rows),
    [`${name}.dbf`]: writeDbf(rows, fields),
    [`${name}.prj`]: Buffer.from(NAD83_CSRS_WKT),
    [`${name}.cpg`]: Buffer.from('UTF-8'),
  };
}
