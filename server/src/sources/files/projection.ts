import proj4 from 'proj4';
import { SourceError } from '../source-error';
import type { Projection } from '../source-row';

/** WGS 84, NAD83 and NAD83 (CSRS), which this project treats as equal. */
const GEOGRAPHIC_CODES = [4326, 4269, 4617];

/** The projected systems in which the three provinces publish, by EPSG code. */
const DEFINITIONS = new Map<number, string>([
  [2961, defineUtmZone(20)],
  [3005, '+proj=aea +lat_0=45 +lon_0=-126 +lat_1=50 +lat_2=58.5 +x_0=1000000 +datum=NAD83'],
  [3857, 'EPSG:3857'],
]);
for (let zone = 7; zone <= 21; zone++) {
  DEFINITIONS.set(26_900 + zone, defineUtmZone(zone));
  DEFINITIONS.set(32_600 + zone, defineUtmZone(zone));
}

function defineUtmZone(zone: number): string {
  return `+proj=utm +zone=${zone} +datum=NAD83`;
}

function createProjection(definition: string): Projection {
  const converter = proj4(definition, 'EPSG:4326');
  return (position) => converter.forward(position);
}

function createUnsupportedError(name: string): SourceError {
  return new SourceError(
    `The coordinate system ${name} is not supported: export the data in WGS 84 (EPSG:4326)`,
  );
}

/** `name` is such as `urn:ogc:def:crs:EPSG::26920`. Returns undefined when no conversion is needed. */
export function getNamedProjection(name: string): Projection | undefined {
  const code = Number(/EPSG\D.*?(\d+)$/i.exec(name)?.[1]);
  if (name.endsWith('CRS84') || GEOGRAPHIC_CODES.includes(code)) return undefined;
  const definition = DEFINITIONS.get(code);
  if (!definition) throw createUnsupportedError(name);
  return createProjection(definition);
}

/** `wkt` is the text of a .prj file. Returns undefined when no conversion is needed. */
export function getWktProjection(wkt: string): Projection | undefined {
  const name = /"([^"]*)"/.exec(wkt)?.[1] ?? wkt.slice(0, 40);
  // Without a shift grid, proj4 would place NAD27 data up to 200 m from its true position.
  if (/NAD_?27|NAD_1927|North.American.(Datum.)?1927/i.test(wkt))
    throw createUnsupportedError(`${name} (NAD27)`);
  if (/^\s*GEOGC(S|RS)\b/.test(wkt)) return undefined;
  try {
    return createProjection(wkt.trim());
  } catch {
    throw createUnsupportedError(name);
  }
}
