import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import {
  filterPublications,
  HTML_ERROR_REPLY,
  stripQuery,
  toProperties,
  type Answer,
  type FileFormat,
  type Publication,
  type PublicationOf,
  type RegistryRequest,
} from './publication';
import { writeGeoPackage } from './write-geopackage';
import { writeShapefile } from './write-shapefile';

type FilePublication = PublicationOf<'file'>;

/** What the publishers' archives hold. The first name that matches `memberPattern` is used. */
const KNOWN_MEMBERS: [name: string, format: FileFormat][] = [
  ['MLAS_Operational_GIS_Data/Operational_Cell_Claims', 'shapefile'],
  ['MLAS_Operational_GIS_Data/Operational_Cell_Claims_GRID_ID_20270105', 'csv'],
  ['MLAS_Operational_GIS_Data/Cancelled_Claim_Polygons', 'shapefile'],
  ['MLAS_Operational_GIS_Data/Mining_Land_Tenure', 'shapefile'],
  ['MLAS_Operational_GIS_Data/Non_Mining_Land_Tenure', 'shapefile'],
  ['MLAS_Operational_GIS_Data/Operational_Alienations', 'shapefile'],
  ['vw_data_collars_location_sp_ll84', 'geopackage'],
];

const DEFAULT_ARCHIVE_DATE = '2020-01-01';

const EXTENSIONS: Record<FileFormat, string> = {
  shapefile: '.shp',
  csv: '.csv',
  geojson: '.geojson',
  // A pattern selects a GeoPackage's table, whose name has no extension.
  geopackage: '',
};

function inferFormat(url: string): FileFormat {
  if (/csv/i.test(url)) return 'csv';
  if (/gpkg/i.test(url)) return 'geopackage';
  return /\.zip$/i.test(url) ? 'shapefile' : 'geojson';
}

function getMember(publication: FilePublication): [name: string, format: FileFormat] {
  const { sourceId, location, memberName, format = inferFormat(location.url) } = publication;
  const { memberPattern } = location;
  if (memberName || !memberPattern) return [memberName ?? sourceId, format];
  const candidates: typeof KNOWN_MEMBERS = [...KNOWN_MEMBERS, [sourceId, format]];
  const member = candidates.find(([name, type]) => memberPattern.test(name + EXTENSIONS[type]));
  if (!member)
    throw new Error(`Publish ${sourceId} with a memberName that matches ${memberPattern}`);
  return member;
}

function writeGeoJson({ rows, fields }: FilePublication): Buffer {
  const features = rows.map((row) => ({
    type: 'Feature',
    properties: toProperties(row, fields),
    geometry: row.geometry,
  }));
  return Buffer.from(JSON.stringify({ type: 'FeatureCollection', features }));
}

/** Adds `LATITUDE` and `LONGITUDE` from each point. */
function writeCsv({ rows, fields }: FilePublication): Buffer {
  const records = rows.map((row) => {
    const [lon, lat] = row.geometry?.type === 'Point' ? row.geometry.coordinates : [];
    return { ...toProperties(row, fields), LATITUDE: lat, LONGITUDE: lon };
  });
  const columns = [...new Set([...fields, 'LATITUDE', 'LONGITUDE'])];
  return Buffer.from(`\ufeff${Papa.unparse({ fields: columns, data: records })}\r\n`);
}

function writeMember(publication: FilePublication): Record<string, Buffer> {
  const [name, format] = getMember(publication);
  const { rows, fields } = publication;
  switch (format) {
    case 'shapefile':
      return writeShapefile(name, rows, fields);
    case 'geopackage':
      return { 'data.gpkg': writeGeoPackage([{ name, rows, fields }]) };
    case 'csv':
      return { [`${name}.csv`]: writeCsv(publication) };
    case 'geojson':
      return { [`${name}.geojson`]: writeGeoJson(publication) };
  }
}

function writeDownload(url: string, publications: FilePublication[]): Uint8Array {
  const files = Object.fromEntries(publications.map(writeMember).flatMap(Object.entries<Buffer>));
  const mtime = `${publications[0]?.archiveDate ?? DEFAULT_ARCHIVE_DATE}T12:00:00`;
  if (/\.zip$/i.test(url)) return zipSync(files, { level: 1, mtime });
  const content = Buffer.concat(Object.values(files));
  return /\.gz$/i.test(url) ? gzipSync(content) : content;
}

export function answerFile(
  { url, isHead }: RegistryRequest,
  publications: Publication[],
): Answer | null {
  const members = filterPublications(publications, 'file').filter(
    ({ location }) => stripQuery(location.url) === url,
  );
  if (members.length === 0) return null;
  const etag = `"${members.map((member) => member.modifiedAt).join('-')}"`;
  return {
    sourceIds: members.map(({ sourceId }) => sourceId),
    isPage: !isHead,
    errorReply: HTML_ERROR_REPLY,
    getReply: () => ({
      headers: { etag },
      body: isHead ? '' : writeDownload(url, members),
    }),
  };
}
