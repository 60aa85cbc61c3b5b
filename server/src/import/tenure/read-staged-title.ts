import type { SourceRow, TenureRow, TenureSource } from '../../sources/source-definition';
import { requireAreaGeometry, UnreadableFieldError } from '../../sources/tenure/tenure-fields';
import type { ImportRequest } from '../import-request';
import {
  formatKnownPositions,
  locateRemainder,
  locateTitle,
  type TitleLocation,
} from './locate-title';

/** As much of a source row as could be read. */
export interface StagedTitle {
  fields: TenureRow;
  /** Set when a field of `fields` has its fallback value. */
  fieldError: UnreadableFieldError | null;
  location: TitleLocation | null;
  /** Set when `location` is null or only a part of the title. */
  locationError: unknown;
  /** With `locationError`: the row's positions that are in the province, as hexadecimal EWKB. */
  knownPositions: string | null;
}

function readFields(
  source: TenureSource,
  row: SourceRow,
  request: ImportRequest,
): Pick<StagedTitle, 'fields' | 'fieldError'> | null {
  try {
    const fields = source.parseRow(row, request.importDate);
    return fields && { fields, fieldError: null };
  } catch (error) {
    if (!(error instanceof UnreadableFieldError)) throw error;
    const attributes = { ...row.attributes, [error.fieldName]: error.fallbackValue };
    const title = readFields(source, { ...row, attributes }, request);
    return title && { fields: title.fields, fieldError: error };
  }
}

/** Returns null for a terminated title. */
export function readStagedTitle(
  source: TenureSource,
  row: SourceRow,
  request: ImportRequest,
): StagedTitle | null {
  const title = readFields(source, row, request);
  if (!title) return null;
  const { province } = request;
  const { fields, fieldError } = title;
  try {
    const geometry = requireAreaGeometry(row);
    const location = locateTitle(province, { geometry, isLegacy: fields.isLegacy });
    return { fields, fieldError, location, locationError: null, knownPositions: null };
  } catch (locationError) {
    const location = locateRemainder(province, row.geometry);
    const knownPositions = formatKnownPositions(province, row.geometry);
    return { fields, fieldError, location, locationError, knownPositions };
  }
}
