import { text } from 'node:stream/consumers';
import type { Geometry } from '@mining-claims/core/geometry/types';
import type { SourceRow } from '../source-definition';
import { SourceError } from '../source-error';
import { createRowConverter } from '../source-row';
import { readDbf } from './dbf';
import { getWktProjection } from './projection';
import { readShp } from './shp';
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

  const shapeBatches = readShp(shpMember.readBytes());
  let pendingShapes: (Geometry | null)[] = [];
  try {
    for await (const records of readDbf(dbfMember.readBytes(), declaredEncoding || encoding)) {
      while (pendingShapes.length < records.length) {
        const batch = await shapeBatches.next();
        if (batch.done) throw new SourceError(`${shpMember.name} has fewer records than its .dbf`);
        pendingShapes = pendingShapes.concat(batch.value);
      }
      const shapes = pendingShapes.splice(0, records.length);
      yield records
        .map((record, index) => record && convertRow(record, shapes[index]))
        .filter((row) => row !== null);
    }
    if (pendingShapes.length > 0 || !(await shapeBatches.next()).done)
      throw new SourceError(`${shpMember.name} has more records than its .dbf`);
  } finally {
    await shapeBatches.return(undefined);
  }
}
