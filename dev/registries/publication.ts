import type { SourceLocation, SourceRow } from '@mining-claims/server/sources/source-definition';

export type FileFormat = 'geojson' | 'csv' | 'shapefile' | 'geopackage';

export interface PublishOptions {
  /** The most rows in one page. The default is the real service's limit. */
  maxPageSize?: number;
  /** A page with more rows gets an HTML error page every time. */
  maxRenderableRowCount?: number;
  /** ArcGIS: the layer's real ID, when it is not that of the location. */
  layerId?: number;
  /** ArcGIS: documented behaviour of some servers. */
  quirks?: ArcGisQuirk[];
  /** Files: the default follows the URL and `memberPattern`. */
  format?: FileFormat;
  /** Files: the archive member, without its extension, or the GeoPackage table. */
  memberName?: string;
  /** Files: the modification date of the archive's members, as `YYYY-MM-DD`. */
  archiveDate?: string;
}

export type ArcGisQuirk =
  | 'no-pagination'
  | 'no-transfer-limit-flag'
  | 'short-pages'
  | 'empty-second-page'
  | 'repeats-first-page'
  | 'count-fails'
  | 'ids-fail'
  | 'html-past-last-page'
  | 'group-layer';

export interface Publication<
  Location extends SourceLocation = SourceLocation,
> extends PublishOptions {
  sourceId: string;
  location: Location;
  fields: string[];
  rows: SourceRow[];
  /** Epoch milliseconds. It differs when `rows` differ. */
  modifiedAt: number;
}

export type PublicationOf<Protocol extends SourceLocation['protocol']> = Publication<
  Extract<SourceLocation, { protocol: Protocol }>
>;

export function filterPublications<Protocol extends SourceLocation['protocol']>(
  publications: Publication[],
  protocol: Protocol,
): PublicationOf<Protocol>[] {
  return publications.filter(
    (publication): publication is PublicationOf<Protocol> =>
      publication.location.protocol === protocol,
  );
}

export interface Reply {
  status?: number;
  headers?: Record<string, string>;
  body: string | Uint8Array;
}

/** A request that a protocol recognised, and what it answers with and without a fault. */
export interface Answer {
  /** The sources whose faults apply. */
  sourceIds: string[];
  /** True for a page of rows or a download, false for metadata and counts. */
  isPage: boolean;
  /** `countError` is added to any row count in the reply. */
  getReply(countError: number): Reply | Promise<Reply>;
  /** The protocol's own error, as it comes under HTTP 200. */
  errorReply: Reply;
}

export interface RegistryRequest {
  /** The publisher's URL without its query. */
  url: string;
  /** From the query string or the form body. */
  parameters: URLSearchParams;
  isHead: boolean;
}

export const HTML_ERROR_REPLY: Reply = {
  headers: { 'content-type': 'text/html' },
  body: '<html><head><title>Error</title></head><body><h1>Service Unavailable</h1></body></html>',
};

export function toJsonReply(value: unknown, headers: Record<string, string> = {}): Reply {
  return {
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(value),
  };
}

export function stripQuery(url: string): string {
  return url.replace(/\?.*/, '');
}

/** Returns the row's attributes with every field of the publication, as a database would. */
export function toProperties(row: SourceRow, fields: string[]): SourceRow['attributes'] {
  return Object.fromEntries(fields.map((field) => [field, row.attributes[field] ?? null]));
}

export function isOversized({ maxRenderableRowCount }: PublishOptions, rowCount: number): boolean {
  return rowCount > (maxRenderableRowCount ?? Infinity);
}
