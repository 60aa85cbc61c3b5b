import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { listGridSources, type GridSource } from './grid-sources';
import { listFeatureSources } from './layers/feature-sources';
import { listRasterSources } from './layers/raster-sources';
import type { RasterSource, SourceDefinition, SourceRow } from './source-definition';
import { listTenureSources, listTitleHistorySources } from './tenure/tenure-sources';

export interface RowSource extends SourceDefinition {
  /** Throws for a row that cannot be read. */
  parseRow(row: SourceRow, importDate: CalendarDate): unknown;
}

export type AnySource = RowSource | RasterSource | GridSource;

export function listSources(province: ProvinceCode): AnySource[] {
  return [
    ...listTenureSources(province),
    ...listTitleHistorySources(province),
    ...listFeatureSources(province),
    ...listRasterSources(province),
    ...listGridSources(province),
  ];
}
