import type { CellKey } from '@mining-claims/core/grids/staking-grid';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { SourceRow, TenureRow, TenureSource } from '../../sources/source-definition';
import { requireAreaGeometry, UnreadableFieldError } from '../../sources/tenure/tenure-fields';
import { locateTitle } from './locate-title';

/** As much of a source row as could be read. */
export interface StagedTitle {
  tenureId: string | null;
  /** Null when the row cannot be stored as a title. */
  fields: Omit<TenureRow, 'geometry'> | null;
  location: { cellKeys: CellKey[]; geometry: string } | null;
  /** Why some or all of the row is unreadable. Such a row never replaces a listed title. */
  error: unknown;
}

function findLocation(province: ProvinceCode, row: SourceRow): StagedTitle['location'] {
  try {
    return locateTitle(province, { geometry: requireAreaGeometry(row), isLegacy: true });
  } catch {
    return null;
  }
}

/** Returns null for a terminated title. */
export function readStagedTitle(
  province: ProvinceCode,
  source: TenureSource,
  row: SourceRow,
): StagedTitle | null {
  try {
    const title = source.parseRow(row);
    if (!title) return null;
    const location = locateTitle(province, title);
    return { tenureId: title.tenureId, fields: title, location, error: null };
  } catch (error) {
    if (error instanceof UnreadableFieldError) {
      // A new title holds its ground even when one of its fields is malformed.
      const attributes = { ...row.attributes, [error.fieldName]: null };
      const partialTitle = readStagedTitle(province, source, { ...row, attributes });
      return partialTitle && { ...partialTitle, error };
    }
    const location = findLocation(province, row);
    return { tenureId: source.readTenureId(row), fields: null, location, error };
  }
}
