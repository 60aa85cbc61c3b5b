import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import type { SourceRow } from '../source-definition';
import { SourceError } from '../source-error';
import { readCsv, type CsvOptions } from './csv';
import type { ByteStream } from './decode-text';
import { readGeoJson } from './geojson';
import { readGeoPackage } from './geopackage';
import { selectParts } from './select-parts';
import { readShapefile } from './shapefile';
import { openZipArchive, type ZipMember } from './zip-archive';

const HEAD_LENGTH = 512;
/** Each chunk is a round trip to the thread pool. */
const READ_CHUNK_BYTES = 256 * 1024;
const EXCEL_MESSAGE = 'The file is an Excel workbook. Save it as "CSV UTF-8"';

/** Matched against a file's first bytes as Latin-1, because download URLs seldom have an extension. */
const FORMAT_SIGNATURES = [
  // MZ starts a self-extracting archive, in which Nova Scotia wraps its downloads.
  ['zip', /^(PK|MZ)[^ -~]/],
  ['gzip', /^[^ -~]\x8b/],
  ['geopackage', /^SQLite format 3/],
  ['geojson', /^(\xef\xbb\xbf)?\s*[{[]/],
  ['markup', /^(\xef\xbb\xbf)?\s*</],
  ['shp', /^\0\0'\n/],
  ['xls', /^\xd0\xcf/],
  ['empty', /^$/],
] as const;

export interface FileOptions extends CsvOptions {
  memberPattern?: RegExp;
  /** For unpacked files. The caller removes it. */
  temporaryDirectory: string;
  /** Called for each archive member whose rows are read. */
  onMember(member: ZipMember): void;
}

export async function detectFormat(
  filePath: string,
): Promise<(typeof FORMAT_SIGNATURES)[number][0] | 'csv'> {
  const head = (await buffer(createReadStream(filePath, { end: HEAD_LENGTH }))).toString('latin1');
  return FORMAT_SIGNATURES.find(([, signature]) => signature.test(head))?.[0] ?? 'csv';
}

async function* readUnpacked(bytes: ByteStream, options: FileOptions): AsyncGenerator<SourceRow[]> {
  const filePath = path.join(options.temporaryDirectory, randomUUID());
  await writeFile(filePath, bytes);
  yield* readFileRows(filePath, options);
}

function filterMembers(members: ZipMember[], namePattern: RegExp): ZipMember[] {
  return members.filter(({ name }) => namePattern.test(name));
}

async function* readMembers(
  members: ZipMember[],
  options: FileOptions,
): AsyncGenerator<SourceRow[]> {
  const { memberPattern, encoding } = options;
  if (members.some(({ name }) => name === 'xl/workbook.xml')) throw new SourceError(EXCEL_MESSAGE);

  const layers = filterMembers(members, /\.(shp|geojson|csv)$/i);
  const containers = filterMembers(members, /\.(gpkg|zip|exe)$/i);
  const hasLayer = layers.some(({ name }) => memberPattern?.test(name) ?? true);
  if (!hasLayer && containers.length > 0) {
    const geoPackages = filterMembers(containers, /\.gpkg$/i);
    for (const container of selectParts(geoPackages.length > 0 ? geoPackages : containers))
      yield* readUnpacked(container.readBytes(), options);
    return;
  }

  for (const member of selectParts(layers, memberPattern)) {
    options.onMember(member);
    if (/\.shp$/i.test(member.name)) yield* readShapefile(member, members, encoding);
    else if (/\.csv$/i.test(member.name)) yield* readCsv(member.readBytes(), options);
    else yield* readGeoJson(member.readBytes());
  }
}

async function* readZip(filePath: string, options: FileOptions): AsyncGenerator<SourceRow[]> {
  const archive = await openZipArchive(filePath);
  try {
    yield* readMembers(archive.members, options);
  } finally {
    archive.close();
  }
}

/** Reads a local file of any supported format. */
export async function* readFileRows(
  filePath: string,
  options: FileOptions,
): AsyncGenerator<SourceRow[]> {
  switch (await detectFormat(filePath)) {
    case 'geojson':
      return yield* readGeoJson(createReadStream(filePath, { highWaterMark: READ_CHUNK_BYTES }));
    case 'csv':
      return yield* readCsv(createReadStream(filePath), options);
    case 'zip':
      return yield* readZip(filePath, options);
    case 'geopackage':
      return yield* readGeoPackage(filePath, options.memberPattern);
    case 'gzip':
      // An error also destroys the last stream, so it reaches the reader without the callback.
      return yield* readUnpacked(
        pipeline(createReadStream(filePath), createGunzip(), () => undefined),
        options,
      );
    case 'markup':
      throw new SourceError('The file is HTML or XML. Use GeoJSON, CSV, GeoPackage or a shapefile');
    case 'shp':
      throw new SourceError('Put the .shp file in a ZIP archive with its .dbf and .prj files');
    case 'xls':
      throw new SourceError(EXCEL_MESSAGE);
    case 'empty':
      throw new SourceError('The file is empty');
  }
}
