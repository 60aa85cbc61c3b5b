import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Geometry } from '@mining-claims/core/geometry/types';
import type { SourceRow } from '@mining-claims/server/sources/source-definition';
import Database from 'libsql';
import wkx from 'wkx';
import { NAD83_CSRS_WKT } from './write-shapefile';

const SRS_ID = 4617;

export interface GeoPackageTable {
  name: string;
  fields: string[];
  rows: SourceRow[];
}

/** The header is `GP`, version 0, flags for little-endian without an envelope, and the SRS ID. */
function writeGeometryBlob(geometry: Geometry): Buffer {
  const header = Buffer.from([0x47, 0x50, 0, 1, 0, 0, 0, 0]);
  header.writeInt32LE(SRS_ID, 4);
  return Buffer.concat([header, wkx.Geometry.parseGeoJSON(geometry).toWkb()]);
}

function insertTable(database: Database.Database, { name, fields, rows }: GeoPackageTable): void {
  const columns = ['geom', ...fields.map((field) => `"${field.toLowerCase()}"`)];
  database.exec(`create table "${name}" (${columns.join(', ')})`);
  database.prepare(`insert into gpkg_geometry_columns values (?, 'geom', ${SRS_ID})`).run([name]);
  const insert = database.prepare(
    `insert into "${name}" values (${columns.map(() => '?').join()})`,
  );
  for (const { geometry, attributes } of rows) {
    const values = fields.map((field) => attributes[field] ?? null);
    insert.run([
      geometry && writeGeometryBlob(geometry),
      ...values.map((value) => (typeof value === 'boolean' ? Number(value) : value)),
    ]);
  }
}

/** Of the standard's metadata, it writes only the columns that locate a geometry and its system. */
export function writeGeoPackage(tables: GeoPackageTable[], crsWkt = NAD83_CSRS_WKT): Buffer {
  const directory = mkdtempSync(path.join(tmpdir(), 'mining-claims-geopackage-'));
  try {
    const filePath = path.join(directory, 'data.gpkg');
    const database = new Database(filePath);
    database.exec(`
      pragma synchronous = off;
      begin;
      create table gpkg_spatial_ref_sys (srs_id integer primary key, definition text);
      create table gpkg_geometry_columns (table_name text, column_name text, srs_id integer);`);
    database.prepare('insert into gpkg_spatial_ref_sys values (?, ?)').run([SRS_ID, crsWkt]);
    for (const table of tables) insertTable(database, table);
    database.exec('commit');
    database.close();
    return readFileSync(filePath);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
