import { createHash } from 'node:crypto';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { openFile } from './files/open-file';
import { openArcGis } from './services/arcgis';
import { openSocrata } from './services/socrata';
import { openStac } from './services/stac';
import { openWfs } from './services/wfs';
import type { SourceLocation, SourceRow } from './source-definition';
import { RowCountMismatchError, SourceError, SourceMismatchError } from './source-error';
import type { ReadSourceOptions, SourceMetadata, SourceReader } from './source-reader';

export interface SourceContents extends SourceMetadata {
  /**
   * Nothing is downloaded or left open until this is iterated, which can be done once. It throws a
   * `SourceError`, possibly after the last row, unless the source was read whole.
   */
  rows: AsyncIterable<SourceRow>;
  /** The date of the ZIP member that `rows` came from, once they are read. Null for other sources. */
  getArchiveDate(): CalendarDate | null;
}

function openReader(location: SourceLocation, options: ReadSourceOptions): Promise<SourceReader> {
  switch (location.protocol) {
    case 'arcgis':
      return openArcGis(location, options);
    case 'wfs':
      return openWfs(location, options);
    case 'socrata':
      return openSocrata(location.resourceUrl, options);
    case 'stac':
      return openStac(location.searchUrl, options);
    case 'file':
      return openFile(location, options);
    case 'operator':
      throw new SourceError('The source has no service: the operator must give a URL or a file');
  }
}

/** Includes `location`, so that another URL, filter or archive member counts as a change. */
function hashFingerprint(location: SourceLocation, fingerprint: string): string {
  const settings = Object.values(location).map(String);
  return createHash('sha256')
    .update([...settings, fingerprint].join('\n'))
    .digest('hex');
}

async function assertRowCount(reader: SourceReader, receivedCount: number): Promise<void> {
  if (reader.rowCount === null) return;
  const expectedCount =
    receivedCount === reader.rowCount ? await reader.recountRows?.() : reader.rowCount;
  if (typeof expectedCount === 'number' && receivedCount !== expectedCount)
    throw new RowCountMismatchError(receivedCount, expectedCount);
}

export function assertFields(fields: string[], requiredFields: readonly string[]): void {
  const missingFields = requiredFields.filter((field) => !fields.includes(field));
  if (missingFields.length > 0)
    throw new SourceMismatchError(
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

  await assertRowCount(reader, rowCount);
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
  const reader = await openReader(location, options);
  const { rowCount, fields, fingerprint } = reader;
  if (fields) assertFields(fields, options.requiredFields ?? []);
  return {
    rowCount,
    fields,
    fingerprint: fingerprint && hashFingerprint(location, fingerprint),
    rows: readRows(reader, options),
    getArchiveDate: () => reader.getArchiveDate?.() ?? null,
  };
}
