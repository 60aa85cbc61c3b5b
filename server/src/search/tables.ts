import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { TermRow } from '@mining-claims/core/search/search-entry';

export interface SearchTermTable extends Omit<TermRow, 'bounds'> {
  province: ProvinceCode;
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The data from which a layer's rows of `search_terms` were built. */
export interface SearchIndexVersionTable {
  province: ProvinceCode;
  layerId: string;
  dataVersion: number;
  indexFormat: number;
}

export interface SearchTables {
  searchTerms: SearchTermTable;
  searchIndexVersions: SearchIndexVersionTable;
}
