import { ApiError } from '@mining-claims/core/api/api-error';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { getTileMercatorBounds, type Tile } from '@mining-claims/core/tiles/tile-coordinates';
import { listRasterSources } from '../sources/layers/raster-sources';
import { resolveUrlTemplate } from '../sources/resolve-location';
import type { SourceAccess } from '../sources/source-access';
import type { RasterSource } from '../sources/source-definition';

export interface RasterTile {
  data: Buffer;
  contentType: string;
}

export const MAX_RASTER_TILE_BYTES = 2 * 1024 * 1024;
const BBOX_PLACEHOLDER = '{bbox-epsg-3857}';
const DEFAULT_TIMEOUT_MS = 15_000;
const MAX_REDIRECT_COUNT = 3;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const IMAGE_CONTENT_TYPES = ['image/png', 'image/jpeg'];

/** Returns the layer's source, with the operator's URL if any, unless it lacks its permission. */
export function findPermittedRasterSource(
  sourceAccess: SourceAccess,
  province: ProvinceCode,
  layerId: string,
): RasterSource | undefined {
  const source = listRasterSources(province).find((candidate) => candidate.layerId === layerId);
  if (!source || (source.needsPermission && !sourceAccess.isPermitted(source.id))) return undefined;
  return { ...source, urlTemplate: resolveUrlTemplate(source, sourceAccess) };
}

/** Follows redirects on the host of `url` only: to the same origin, or from HTTP to HTTPS. */
async function fetchOnSameHost(url: URL, signal: AbortSignal): Promise<Response> {
  const allowedOrigins = [url.origin, `https://${url.host}`];
  let currentUrl = url;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    const response = await fetch(currentUrl, { redirect: 'manual', signal });
    const location = response.headers.get('location');
    if (!REDIRECT_STATUSES.includes(response.status) || location === null) return response;
    await response.body?.cancel();
    currentUrl = new URL(location, currentUrl);
    if (!allowedOrigins.includes(currentUrl.origin))
      throw new Error(`it redirects to ${currentUrl.origin}, which is not its configured host`);
  }
  throw new Error(`it redirects more than ${MAX_REDIRECT_COUNT} times`);
}

async function readImage(response: Response): Promise<RasterTile> {
  // WMS and ArcGIS services report errors as XML or JSON under HTTP 200.
  const contentType = response.headers.get('content-type')?.split(';')[0]?.toLowerCase() ?? '';
  if (!response.ok || !IMAGE_CONTENT_TYPES.includes(contentType)) {
    await response.body?.cancel();
    throw new Error(`it answered HTTP ${response.status} with Content-Type "${contentType}"`);
  }
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_RASTER_TILE_BYTES)
      throw new Error(`its image is larger than ${MAX_RASTER_TILE_BYTES} bytes`);
    chunks.push(chunk);
  }
  if (byteCount === 0) throw new Error('its image is empty');
  return { data: Buffer.concat(chunks), contentType };
}

/** Fetches one image from the publisher. Throws `raster_unavailable`: 504 on a timeout, else 502. */
export async function fetchRasterTile(
  sourceAccess: SourceAccess,
  source: RasterSource,
  tile: Tile,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<RasterTile> {
  if (!source.urlTemplate.includes(BBOX_PLACEHOLDER)) {
    const message = `The URL of raster source ${source.id} has no ${BBOX_PLACEHOLDER}`;
    throw new ApiError(502, 'raster_unavailable', message);
  }
  const bbox = getTileMercatorBounds(tile).join(',');
  const url = new URL(sourceAccess.resolveUrl(source.urlTemplate.replace(BBOX_PLACEHOLDER, bbox)));
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    return await readImage(await fetchOnSameHost(url, signal));
  } catch (error) {
    const cause = signal.aborted ? `it took over ${timeoutMs} ms` : (error as Error).message;
    const message = `Raster source ${source.id} failed: ${cause}`;
    throw new ApiError(signal.aborted ? 504 : 502, 'raster_unavailable', message);
  }
}
