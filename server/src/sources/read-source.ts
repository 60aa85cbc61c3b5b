import { createReadStream } from 'node:fs';
import { readGeoJson } from './files/geojson';
import type { SourceLocation, SourceRow } from './source-definition';
import { RowCountMismatchError, SourceError } from './source-error';
import type { ReadSourceOptions, SourceMetadata, SourceReader } from './source-reader';

export interface SourceContents extends SourceMetadata {
  /**
   * Nothing is downloaded or left open until this is iterated, which can be done once. It throws a
   * `SourceError`, possibly after the last row, unless the source was read whole.
   */
  rows: AsyncIterable<SourceRow>;
}

async function openReader(location: SourceLocation): Promise<SourceReader> {
  if (location.protocol !== 'file')
    throw new SourceError(`No reader for protocol ${location.protocol}`);
  return {
    rowCount: null,
    fields: null,
    fingerprint: null,
    readBatches: () => readGeoJson(createReadStream(location.url)),
  };
}

function assertFields(fields: string[], requiredFields: readonly string[]): void {
  const missingFields = requiredFields.filter((field) => !fields.includes(field));
  if (missingFields.length > 0)
    throw new SourceError(
      `The source lacks the fields ${missingFields.join(', ')}. It has: ${fields.join(', ')}`,
    );
}

async function* readRows(
  reader: SourceReader,
  { requiredFields = [], isTable = false, signal }: ReadSourceOptions,
): AsyncGenerator<SourceRow> {
  // A GeoJSON writer may omit null properties, so a field is missing only when no row has it.
  const seenFields = new Set(reader.fields);
  let rowCount = 0;
  let hasGeometry = false;
  for await (const rows of reader.readBatches()) {
    signal?.throwIfAborted();
    if (!requiredFields.every((field) => seenFields.has(field)))
      for (const row of rows) for (const field in row.attributes) seenFields.add(field);
    hasGeometry ||= rows.some((row) => row.geometry);
    rowCount += rows.length;
    for (const row of rows) yield row;
  }

  if (reader.rowCount !== null && rowCount !== reader.rowCount)
    throw new RowCountMismatchError(rowCount, reader.rowCount);
  if (rowCount === 0) return;
  assertFields([...seenFields], requiredFields);
  if (!hasGeometry && !isTable)
    throw new SourceError(
      `None of the ${rowCount} rows has a geometry in longitude and latitude: export the data in WGS 84 (EPSG:4326)`,
    );
}

/** Reads the metadata of the source at `location`, and returns it with the rows as a stream. */
export async function readSource(
  location: SourceLocation,
  options: ReadSourceOptions,
): Promise<SourceContents> {
  const reader = await openReader(location);
  const { rowCount, fields, fingerprint } = reader;
  if (fields) assertFields(fields, options.requiredFields ?? []);
  return { rowCount, fields, fingerprint, rows: readRows(reader, options) };
}
