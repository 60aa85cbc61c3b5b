import type { ClaimRecord } from '@mining-claims/core/claims/claim';
import type { FeatureRecord } from '@mining-claims/core/features/feature';
import type { Geometry } from '@mining-claims/core/geometry/types';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';

/** One row as a reader yields it. */
export interface SourceRow {
  /** Keyed by field name in upper case. Text is trimmed, and blank text is null. */
  attributes: Record<string, string | number | boolean | null>;
  /** WGS 84. Null when the row has none or it cannot be read. It may be topologically invalid. */
  geometry: Geometry | null;
}

export type SourceLocation =
  /** `layerName`, when given, is looked up in the service, with `layerId` as the default. */
  | { protocol: 'arcgis'; serviceUrl: string; layerId: number; layerName?: string; where?: string }
  | { protocol: 'wfs'; serviceUrl: string; typeName: string; sortBy: string; cqlFilter?: string }
  | { protocol: 'socrata'; resourceUrl: string }
  | { protocol: 'stac'; searchUrl: string }
  /**
   * A URL or a local path: GeoJSON, CSV, GeoPackage or a zipped shapefile. `memberPattern` selects
   * the archive members or GeoPackage tables; `encoding` is that of a DBF or CSV file.
   */
  | { protocol: 'file'; url: string; memberPattern?: RegExp; encoding?: string }
  /** No service is confirmed. The source has no data until the operator gives a URL or file. */
  | { protocol: 'operator' };

export interface SourceDefinition {
  /** Unique across provinces, such as `on-claims`. */
  id: string;
  layerId: string;
  location: SourceLocation;
  /** In upper case. A source that lacks one of them fails. */
  requiredFields: string[];
  /** True when the publisher's written permission is needed: see `PERMITTED_SOURCE_IDS`. */
  needsPermission: boolean;
  /** True when both the endpoint and the field names were seen in use. */
  isConfirmed: boolean;
}

export type TenureRow = Omit<
  ClaimRecord,
  'province' | 'removedAt' | 'lastSeenImport' | 'cellKeys' | 'areaHectares' | 'geometry'
>;

export interface TenureSource extends SourceDefinition {
  /**
   * True for a short list whose length varies freely. The guard does not count its rows, and its
   * failure postpones open ground without failing its layer.
   */
  isAuxiliary?: boolean;
  /** Returns null for a terminated title. Throws `UnreadableFieldError` for a malformed field. */
  parseRow(row: SourceRow, importDate: CalendarDate): TenureRow | null;
}

export type FeatureRow = Omit<FeatureRecord, 'province' | 'layerId'>;

export interface FeatureSource extends SourceDefinition {
  /** Returns null for a row that the layer leaves out. Throws for a row that cannot be read. */
  parseRow(row: SourceRow, importDate: CalendarDate): FeatureRow | null;
}

/** Images that the server streams. `urlTemplate` has a `{bbox-epsg-3857}` placeholder. */
export interface RasterSource {
  id: string;
  layerId: string;
  urlTemplate: string;
  needsPermission: boolean;
  isConfirmed: boolean;
}
