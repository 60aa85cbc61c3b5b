import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { afterAll, describe, expect, test } from 'vitest';
import { writeGeoPackage } from '../../../../dev/registries/write-geopackage';
import { writeShapefile } from '../../../../dev/registries/write-shapefile';
import { collectRows, createSquare } from '../../../../test/support/source-rows';
import { readSource } from '../read-source';
import { SourceError } from '../source-error';

const UTM_17_WKT =
  'PROJCS["NAD_1983_UTM_Zone_17N",GEOGCS["GCS_North_American_1983",DATUM["D_North_American_1983",SPHEROID["GRS_1980",6378137.0,298.257222101]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",-81.0],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]';
const UTM_POINT = { type: 'Point', coordinates: [475_627, 5_373_040] };
const UTM_ROWS = [{ attributes: { NAME: 'A' }, geometry: UTM_POINT }];
const EXPECTED_POSITION = [expect.closeTo(-81.33, 4), expect.closeTo(48.51, 4)];

const FIELDS = ['NAME', 'AREA', 'DUE'];
const ROWS = [
  {
    attributes: { NAME: 'Dorée', AREA: 21.4, DUE: '2027-03-11' },
    geometry: createSquare(-81, 48, 1),
  },
  { attributes: { NAME: null, AREA: null, DUE: null }, geometry: null },
];
const CSV = Buffer.from('Name,Lat,Lon\nA,48.51,-81.33\n');

const directory = mkdtempSync(path.join(tmpdir(), 'read-file-test-'));
afterAll(() => rmSync(directory, { recursive: true }));

async function readPath(url: string, location = {}) {
  const sourceAccess = { resolveUrl: () => expect.unreachable(), isPermitted: () => true };
  return collectRows(await readSource({ protocol: 'file', url, ...location }, { sourceAccess }));
}

function readContent(content: Uint8Array | string, location = {}) {
  const filePath = path.join(directory, randomUUID());
  writeFileSync(filePath, content);
  return readPath(filePath, location);
}

function writeGeoJson(rows, members = {}) {
  const features = rows.map(({ attributes, geometry }) => ({ properties: attributes, geometry }));
  return JSON.stringify({ type: 'FeatureCollection', ...members, features });
}

function createShapefile() {
  return writeShapefile('claims', ROWS, FIELDS);
}

function createGeoPackage() {
  return writeGeoPackage([{ name: 'claims', rows: ROWS, fields: FIELDS }]);
}

describe.each([
  ['GeoJSON', Buffer.from(writeGeoJson(ROWS))],
  ['gzipped GeoJSON', gzipSync(writeGeoJson(ROWS))],
  ['a zipped shapefile', zipSync(createShapefile())],
  ['a shapefile in a nested archive', zipSync({ 'data.exe': zipSync(createShapefile()) })],
  ['a GeoPackage', createGeoPackage()],
  ['a zipped GeoPackage', zipSync({ 'data.gpkg': createGeoPackage() })],
])('%s', (_description, content) => {
  test('yields the rows', async () => {
    expect(await readContent(content)).toEqual(ROWS);
  });

  test('fails when cut at any point', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(content.length - 1), async (length) => {
        await expect(readContent(content.subarray(0, length))).rejects.toThrow(SourceError);
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});

describe('coordinate systems', () => {
  const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::26917' } };
  const shapefile = writeShapefile('a', UTM_ROWS, ['NAME']);

  test.each([
    ['a .prj file', zipSync({ ...shapefile, 'a.prj': Buffer.from(UTM_17_WKT) })],
    ['a GeoPackage', writeGeoPackage([{ name: 'a', rows: UTM_ROWS, fields: [] }], UTM_17_WKT)],
    ['a GeoJSON crs member', writeGeoJson(UTM_ROWS, { crs })],
  ])('converts from the system of %s', async (_description, content) => {
    expect((await readContent(content))[0].geometry?.coordinates).toEqual(EXPECTED_POSITION);
  });

  test('refuses NAD27', async () => {
    const prj = Buffer.from(UTM_17_WKT.replaceAll('1983', '1927'));
    await expect(readContent(zipSync({ ...shapefile, 'a.prj': prj }))).rejects.toThrow('(NAD27)');
  });

  test('refuses projected coordinates without a system', async () => {
    await expect(readContent(writeGeoJson(UTM_ROWS))).rejects.toThrow('EPSG:4326');
  });
});

describe('shapefiles', () => {
  test.each(['claims.shp', 'claims.dbf'])('fails when %s is cut at any point', async (name) => {
    const files = createShapefile();
    await fc.assert(
      // The last byte of a .dbf file is an optional end mark.
      fc.asyncProperty(fc.nat(files[name].length - 2), async (length) => {
        const archive = zipSync({ ...files, [name]: files[name].subarray(0, length) });
        await expect(readContent(archive)).rejects.toThrow(SourceError);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  const ring = createSquare(-81, 48, 1).coordinates[0];
  const hole = createSquare(-80.75, 48.25, 0.5).coordinates[0].toReversed();

  test.each([
    { type: 'MultiPoint', coordinates: ring },
    { type: 'LineString', coordinates: ring },
    { type: 'MultiLineString', coordinates: [ring, hole] },
    { type: 'Polygon', coordinates: [ring, hole] },
  ])('reads a $type', async (geometry) => {
    const rows = [{ attributes: { NAME: 'A' }, geometry }];
    expect(await readContent(zipSync(writeShapefile('a', rows, ['NAME'])))).toEqual(rows);
  });

  test('pairs shapes and records across chunks of different sizes', async () => {
    const rows = Array.from({ length: 5000 }, (_, index) => ({
      attributes: { NAME: `Claim ${index}` },
      geometry: createSquare(-81 - index / 1000, 48, 1),
    }));
    expect(await readContent(zipSync(writeShapefile('a', rows, ['NAME'])))).toEqual(rows);
  });

  test('skips a deleted record', async () => {
    const files = writeShapefile('claims', ROWS.toReversed(), FIELDS);
    files['claims.dbf'].write('*', files['claims.dbf'].readUInt16LE(8));
    expect(await readContent(zipSync(files))).toEqual([ROWS[0]]);
  });

  test('decodes text as the .cpg file says', async () => {
    const archive = zipSync({ ...createShapefile(), 'claims.cpg': Buffer.from('ANSI 1252') });
    expect((await readContent(archive))[0].attributes.NAME).toBe('DorÃ©e');
  });
});

describe('archives', () => {
  const archive = zipSync({ 'a_1.csv': CSV, 'a_2.csv': CSV, 'b.csv': CSV });

  test('joins the members that match memberPattern', async () => {
    expect(await readContent(archive, { memberPattern: /a_\d/ })).toHaveLength(2);
  });

  test('lists the members when none is chosen', async () => {
    await expect(readContent(archive)).rejects.toThrow('one of: a_1.csv, a_2.csv, b.csv');
  });

  test('fails when no member matches', async () => {
    await expect(readContent(archive, { memberPattern: /z/ })).rejects.toThrow('matches /z/');
  });

  test('ignores the resource forks of macOS', async () => {
    expect(await readContent(zipSync({ 'a.csv': CSV, '__MACOSX/._a.csv': CSV }))).toHaveLength(1);
  });

  test('fails when one byte of a member has changed', async () => {
    const content = Buffer.from(zipSync({ 'a.csv': CSV }, { level: 0 }));
    content.write('9', content.indexOf('8.51'));
    await expect(readContent(content)).rejects.toThrow('CRC-32');
  });
});

test.each([
  ['Excel workbook', zipSync({ 'xl/workbook.xml': CSV })],
  ['HTML or XML', '<?xml version="1.0"?><kml/>'],
  ['ZIP archive with its .dbf', createShapefile()['claims.shp']],
  ['one page of an ArcGIS query', writeGeoJson(ROWS, { exceededTransferLimit: true })],
  ['The file is empty', ''],
])('names the cause: %s', async (expectedMessage, content) => {
  await expect(readContent(content)).rejects.toThrow(expectedMessage);
});

describe.runIf(process.env.SAMPLES_DIRECTORY)('real files', () => {
  test.each([
    ['bc/claims.geojson', 4498],
    ['ns/occurrences.geojson', 3254],
  ])('reads %s', async (name, expectedCount) => {
    const rows = await readPath(`${process.env.SAMPLES_DIRECTORY}/${name}`);
    expect(rows.filter((row) => row.geometry)).toHaveLength(expectedCount);
  });

  test('reads a gazetteer file', async () => {
    const rows = await readPath(`${process.env.SAMPLES_DIRECTORY}/canada/cgn_ns_csv_eng.csv.gz`);
    expect(rows.filter((row) => row.attributes['GEOGRAPHICAL NAME'] === 'Long Lake')).toHaveLength(
      61,
    );
  });
});
