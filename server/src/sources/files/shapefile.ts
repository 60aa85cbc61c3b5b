import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { listPolygons } from '@mining-claims/core/geometry/types';
import type { GeometryObject } from 'geojson';
import { openShp } from 'shapefile';
import { assembleRings } from '../esri-geometry';
import type { SourceRow } from '../source-definition';
import { SourceError } from '../source-error';
import { createRowConverter } from '../source-row';
import { readDbf } from './dbf';
import type { ByteStream } from './decode-text';
import { getWktProjection } from './projection';
import type { ZipMember } from './zip-archive';

const DEFAULT_ENCODING = 'windows-1252';

/** A .cpg file holds a label such as `UTF-8`, or a code page such as `1252`, `ANSI 1252` or `88591`. */
function toEncodingLabel(codePage: string): string {
  return codePage
    .trim()
    .replace(/^(ANSI )?(125\d)$/i, 'windows-$2')
    .replace(/^8859-?/, 'iso-8859-')
    .replace(/^65001$/, 'utf-8');
}

/** The `shapefile` package keeps Esri's winding, and gives a hole to the first ring around it. */
function regroupRings(shape: GeometryObject | null): GeometryObject | null {
  return shape?.type === 'Polygon' || shape?.type === 'MultiPolygon'
    ? assembleRings(listPolygons(shape).flat())
    : shape;
}

/** `encoding` applies to an archive without a .cpg file. */
export async function* readShapefile(
  shpMember: ZipMember,
  members: ZipMember[],
  encoding = DEFAULT_ENCODING,
): AsyncGenerator<SourceRow[]> {
  const [dbfMember, prjMember, cpgMember] = ['dbf', 'prj', 'cpg'].map((extension) => {
    const name = shpMember.name.toLowerCase().replace(/shp$/, extension);
    return members.find((member) => member.name.toLowerCase() === name);
  });
  if (!dbfMember) throw new SourceError(`The archive has no .dbf file for ${shpMember.name}`);
  const convertRow = createRowConverter(
    prjMember && getWktProjection(await text(prjMember.readBytes())),
  );
  const declaredEncoding = cpgMember && toEncodingLabel(await text(cpgMember.readBytes()));

  // The package turns a stream error into a rejection that is unhandled between two reads, so the
  // error ends the stream instead and is thrown here.
  let shpError: unknown;
  async function* streamShp(): ByteStream {
    try {
      yield* shpMember.readBytes();
    } catch (error) {
      shpError = error;
    }
  }
  const shpStream = Readable.from(streamShp(), { objectMode: false });
  try {
    const shapes = await openShp(shpStream);
    for await (const records of readDbf(dbfMember.readBytes(), declaredEncoding || encoding)) {
      const rows: SourceRow[] = [];
      for (const record of records) {
        const shape = await shapes.read();
        if (shape.done) throw new SourceError(`${shpMember.name} has fewer records than its .dbf`);
        if (record) rows.push(convertRow(record, regroupRings(shape.value)));
      }
      yield rows;
    }
    if (!(await shapes.read()).done)
      throw new SourceError(`${shpMember.name} has more records than its .dbf`);
    if (shpError) throw shpError;
  } finally {
    shpStream.destroy();
  }
}
