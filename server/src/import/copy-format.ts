import type { Geometry } from '@mining-claims/core/geometry/types';
import wkx from 'wkx';

export type CopyValue = string | number | boolean | null | readonly (string | number)[];
export type CopyRow = readonly CopyValue[];

const CHUNK_LENGTH = 256 * 1024;
const ESCAPES: Record<string, string> = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };

function formatArrayElement(element: string | number): string | number {
  return typeof element === 'number' ? element : `"${element.replace(/["\\]/g, '\\$&')}"`;
}

function formatValue(value: CopyValue): string | number | boolean {
  if (value === null) return '\\N';
  if (typeof value === 'number' || typeof value === 'boolean') return value;
  const text = typeof value === 'string' ? value : `{${value.map(formatArrayElement).join()}}`;
  return text.replace(/[\\\t\n\r]/g, (character) => ESCAPES[character] ?? character);
}

/** Returns hexadecimal EWKB with SRID 4326. PostGIS refuses a polygon with an unclosed ring. */
export function formatGeometry(geometry: Geometry): string {
  return wkx.Geometry.parseGeoJSON(geometry).toEwkb().toString('hex');
}

/** Yields `rows` in the text format of COPY. */
export async function* formatCopyChunks(rows: AsyncIterable<CopyRow>): AsyncGenerator<string> {
  let chunk = '';
  for await (const row of rows) {
    chunk += `${row.map(formatValue).join('\t')}\n`;
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  if (chunk) yield chunk;
}
