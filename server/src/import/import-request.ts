import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { readSource, type SourceContents } from '../sources/read-source';
import { relocateSource, resolveLocation } from '../sources/resolve-location';
import type { SourceAccess } from '../sources/source-access';
import type { SourceDefinition } from '../sources/source-definition';

export interface ImportOptions {
  /** Imports this layer alone. The default is every layer, or `claims` with `file`. */
  layerId?: string;
  /** A path or URL to read in place of the publisher's service. */
  file?: string;
  /** The date of the data. The default is today in the province. */
  importDate?: CalendarDate;
  allowRowCountDecrease?: boolean;
  signal?: AbortSignal;
}

export interface ImportRequest extends ImportOptions {
  province: ProvinceCode;
  importDate: CalendarDate;
}

export function isLayerRequested(request: ImportRequest, layerId: string): boolean {
  return request.layerId === undefined || request.layerId === layerId;
}

/** Opens the request's file if it has one, and otherwise the configured location of `source`. */
export function openSource(
  source: SourceDefinition,
  sourceAccess: SourceAccess,
  { file, signal }: ImportRequest,
): Promise<SourceContents> {
  const location = file
    ? relocateSource(source.location, file)
    : resolveLocation(source, sourceAccess);
  return readSource(location, { sourceAccess, requiredFields: source.requiredFields, signal });
}
