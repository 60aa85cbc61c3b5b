import { buffer } from 'node:stream/consumers';
import { getBoundsCentre } from '@mining-claims/core/geometry/bounds';
import { toPosition } from '@mining-claims/core/geometry/types';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import proj4 from 'proj4';
import { checkCellLabels } from './check-cell-labels';
import type { AnySource, RowSource } from './list-sources';
import { assertFields, readSource } from './read-source';
import { getExcerpt, requestSource, retryRequest } from './request-source';
import { resolveLocation, resolveUrlTemplate } from './resolve-location';
import { getUrlVariableName, type SourceAccess } from './source-access';
import type { RasterSource, SourceRow } from './source-definition';
import { getErrorMessage, SourceError, SourceMismatchError } from './source-error';

const SAMPLE_ROW_COUNT = 100;
const MAX_UNREADABLE_FRACTION = 0.5;
const IMAGE_EXTENT_METRES = 10_000;

export interface SourceCheck {
  province: ProvinceCode;
  sourceId: string;
  status: 'ok' | 'skipped' | 'mismatch' | 'failed';
  message: string;
}

function listParseErrors(source: RowSource, rows: SourceRow[], today: CalendarDate): string[] {
  return rows.flatMap((row) => {
    try {
      const isImported = source.parseRow(row, today) !== null;
      return isImported && !row.geometry ? 'The row has no readable geometry' : [];
    } catch (error) {
      return getErrorMessage(error);
    }
  });
}

async function checkRows(
  source: RowSource,
  sourceAccess: SourceAccess,
  today: CalendarDate,
): Promise<string> {
  const { requiredFields } = source;
  const location = resolveLocation(source, sourceAccess);
  const contents = await readSource(location, { sourceAccess, requiredFields });
  const rows: SourceRow[] = [];
  for await (const row of contents.rows) if (rows.push(row) === SAMPLE_ROW_COUNT) break;
  if (rows.length === 0) return 'The source has no rows';

  const fields = contents.fields ?? [
    ...new Set(rows.flatMap((row) => Object.keys(row.attributes))),
  ];
  assertFields(fields, requiredFields);
  const errors = listParseErrors(source, rows, today);
  const summary = `${rows.length - errors.length} of the first ${rows.length} rows can be read`;
  if (errors.length > MAX_UNREADABLE_FRACTION * rows.length)
    throw new SourceMismatchError(`Only ${summary}: ${errors[0]}. Fields: ${fields.join(', ')}`);
  return `${summary}. Fields: ${fields.join(', ')}`;
}

async function checkImage(
  province: ProvinceCode,
  source: RasterSource,
  sourceAccess: SourceAccess,
): Promise<string> {
  const centre = toPosition(getBoundsCentre(PROVINCES[province].bounds));
  const [x, y] = proj4('EPSG:3857', centre);
  const bbox = [x, y, x + IMAGE_EXTENT_METRES, y + IMAGE_EXTENT_METRES].join(',');
  const url = resolveUrlTemplate(source, sourceAccess).replace('{bbox-epsg-3857}', bbox);
  return retryRequest({ sourceAccess }, () =>
    requestSource({ url }, { sourceAccess }, async (body, headers) => {
      const content = await buffer(body);
      const contentType = headers.get('content-type');
      if (contentType?.startsWith('image/')) return `Received ${contentType}`;
      throw new SourceError(`Expected an image, received: ${getExcerpt(content.toString())}`);
    }),
  );
}

function getSkipReason(source: AnySource, sourceAccess: SourceAccess): string | null {
  if (source.needsPermission && !sourceAccess.isPermitted(source.id))
    return 'It is not in PERMITTED_SOURCE_IDS';
  if ('location' in source && resolveLocation(source, sourceAccess).protocol === 'operator')
    return `${getUrlVariableName(source.id)} is not set`;
  return null;
}

function runCheck(
  province: ProvinceCode,
  source: AnySource,
  sourceAccess: SourceAccess,
  today: CalendarDate,
): Promise<string> {
  if ('urlTemplate' in source) return checkImage(province, source, sourceAccess);
  if ('formatLabel' in source) return checkCellLabels(province, source, sourceAccess);
  return checkRows(source, sourceAccess, today);
}

/** Reads a sample of `source`, and stores nothing in the database. */
export async function checkSource(
  province: ProvinceCode,
  source: AnySource,
  sourceAccess: SourceAccess,
  today: CalendarDate,
): Promise<SourceCheck> {
  const subject = { province, sourceId: source.id };
  const skipReason = getSkipReason(source, sourceAccess);
  if (skipReason) return { ...subject, status: 'skipped', message: skipReason };
  try {
    // The import's full backoff would take a minute for each source of a host that is down.
    const requestPolicy = { ...sourceAccess.requestPolicy, retryCount: 2 };
    const message = await runCheck(province, source, { ...sourceAccess, requestPolicy }, today);
    return { ...subject, status: 'ok', message };
  } catch (error) {
    const status = error instanceof SourceMismatchError ? 'mismatch' : 'failed';
    return { ...subject, status, message: getErrorMessage(error) };
  }
}
