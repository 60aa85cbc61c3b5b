import { statSync } from 'node:fs';
import Database from 'libsql';
import wkx from 'wkx';
import type { SourceRow } from '../source-definition';
import { SourceError } from '../source-error';
import { createRowConverter } from '../source-row';
import { getWktProjection } from './projection';
import { selectParts } from './select-parts';

const BATCH_SIZE = 1_000;
const HEADER_LENGTH = 8;
/** In bytes, by the envelope indicator in bits 1 to 3 of the header's flags. */
const ENVELOPE_LENGTHS = [0, 32, 48, 48, 64];

interface FeatureTable {
  name: string;
  geometryColumn: string;
  /** WKT, or `undefined` as text. */
  crsDefinition: string;
}

const LIST_TABLES_SQL = `
  select table_name as name, column_name as geometryColumn, definition as crsDefinition
  from gpkg_geometry_columns join gpkg_spatial_ref_sys using (srs_id)
  order by table_name`;

const MEASURE_SIZE_SQL =
  'select page_count * page_size as size from pragma_page_count, pragma_page_size';

/** Returns GeoJSON, or null for a blob that is missing or malformed. */
function parseGeometryBlob(hexBlob: unknown): unknown {
  try {
    const bytes = Buffer.from(String(hexBlob), 'hex');
    const envelopeLength = ENVELOPE_LENGTHS[(bytes.readUInt8(3) >> 1) & 0b111] ?? 0;
    return wkx.Geometry.parse(bytes.subarray(HEADER_LENGTH + envelopeLength)).toGeoJSON();
  } catch {
    return null;
  }
}

function quoteName(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}

function* readTable(database: Database.Database, table: FeatureTable): Generator<SourceRow[]> {
  const { name, geometryColumn, crsDefinition } = table;
  const convertRow = createRowConverter(
    crsDefinition === 'undefined' ? undefined : getWktProjection(crsDefinition),
  );
  const columns = database.prepare('select name from pragma_table_info(?)').all(name);
  const fieldNames = (columns as { name: string }[])
    .map((column) => column.name)
    .filter((fieldName) => fieldName.toLowerCase() !== geometryColumn.toLowerCase());
  // The driver returns text and arrays faster than blobs and objects.
  const selection = [...fieldNames.map(quoteName), `hex(${quoteName(geometryColumn)})`].join();
  const records = database
    .prepare(`select ${selection} from ${quoteName(name)}`)
    .raw()
    .iterate();
  const [{ rowCount }] = database
    .prepare(`select count(*) as rowCount from ${quoteName(name)}`)
    .all() as [{ rowCount: number }];
  let readCount = 0;
  let rows: SourceRow[] = [];
  for (const values of records as Iterable<unknown[]>) {
    const properties: Record<string, unknown> = {};
    fieldNames.forEach((fieldName, index) => (properties[fieldName] = values[index]));
    readCount++;
    if (rows.push(convertRow(properties, parseGeometryBlob(values.at(-1)))) < BATCH_SIZE) continue;
    yield rows;
    rows = [];
  }
  if (readCount !== rowCount)
    throw new SourceError(`Table ${name} is damaged: ${readCount} of ${rowCount} rows can be read`);
  yield rows;
}

export function* readGeoPackage(filePath: string, tablePattern?: RegExp): Generator<SourceRow[]> {
  const database = new Database(filePath, { readonly: true });
  try {
    // SQLite reads the missing end of a page as zeros.
    const [{ size }] = database.prepare(MEASURE_SIZE_SQL).all() as [{ size: number }];
    if (statSync(filePath).size < size) throw new SourceError('The GeoPackage is truncated');
    const tables = database.prepare(LIST_TABLES_SQL).all() as FeatureTable[];
    for (const table of selectParts(tables, tablePattern)) yield* readTable(database, table);
  } finally {
    database.close();
  }
}
