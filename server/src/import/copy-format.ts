export type CopyValue = string | number | boolean | null | readonly (string | number)[];
export type CopyRow = readonly CopyValue[];

const CHUNK_LENGTH = 256 * 1024;
const SPECIAL_CHARACTERS = /[\\\t\n\r]/g;
const ESCAPES: Record<string, string> = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };

function formatArrayElement(element: string | number): string | number {
  return typeof element === 'number' ? element : `"${element.replace(/["\\]/g, '\\$&')}"`;
}

function formatValue(value: CopyValue): string | number | boolean {
  if (value === null) return '\\N';
  if (typeof value === 'number' || typeof value === 'boolean') return value;
  const text = typeof value === 'string' ? value : `{${value.map(formatArrayElement).join()}}`;
  // Almost no value has a special character, and a search is faster than a replacement.
  if (text.search(SPECIAL_CHARACTERS) < 0) return text;
  return text.replace(SPECIAL_CHARACTERS, (character) => ESCAPES[character] ?? character);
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
