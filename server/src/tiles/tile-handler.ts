import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { ApiError } from '@mining-claims/core/api/api-error';
import { provinceParamsSchema } from '@mining-claims/core/api/params';
import { intersectsBounds } from '@mining-claims/core/geometry/bounds';
import { findLayer } from '@mining-claims/core/layers/catalog';
import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { getTileBounds } from '@mining-claims/core/tiles/tile-coordinates';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { fetchRasterTile, findPermittedRasterSource } from './fetch-raster-tile';
import { createRasterTileCache, RASTER_MAX_AGE_SECONDS } from './raster-tile-cache';
import { getTileOrigin } from './tile-origin';
import { createVectorTileReader, type TileRequest } from './vector-tile-reader';

const MAX_ZOOM = 22;
const IMMUTABLE_MAX_AGE_SECONDS = 365 * 86_400;
const FALLBACK_MAX_AGE_SECONDS = 60;
const RASTER_CACHE_BYTES = 64 * 1024 * 1024;

const tileIndexSchema = z.coerce.number().int().min(0);

export const tileParamsSchema = provinceParamsSchema
  .extend({
    layerId: z.string().max(60),
    version: z.string().regex(/^[0-9a-f]{12}$/),
    z: tileIndexSchema.max(MAX_ZOOM),
    x: tileIndexSchema,
    y: tileIndexSchema,
    extension: z.enum(['pbf', 'png']),
  })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'x and y must be less than 2^z');
type TileParams = z.infer<typeof tileParamsSchema>;

export type TileHandler = (
  request: FastifyRequest<{ Params: TileParams }>,
  reply: FastifyReply,
  isProRoute: boolean,
) => Promise<FastifyReply>;

const gunzipAsync = promisify(gunzip);

/** Throws 404 unless the layer has such tiles on this route. A Pro layer has none on the free one. */
function parseTileRequest(params: TileParams, isProRoute: boolean): TileRequest {
  const { province, layerId, version, z, x, y, extension } = params;
  const layer = findLayer(province, layerId);
  const origin = layer && getTileOrigin(layer);
  const expectedExtension = origin === 'raster' ? 'png' : 'pbf';
  if (layer?.isPro !== isProRoute || origin === 'mapbox' || extension !== expectedExtension)
    throw new ApiError(404, 'tiles_not_found', `Layer ${layerId} of ${province} has no such tiles`);
  if (z < layer.minZoom || z > layer.maxZoom) {
    const message = `z must be between ${layer.minZoom} and ${layer.maxZoom}, received ${z}`;
    throw new ApiError(404, 'tiles_not_found', message);
  }
  return { province, layer, version, tile: { z, x, y } };
}

function setCacheControl(reply: FastifyReply, layer: LayerDefinition, maxAgeSeconds: number): void {
  const immutable = maxAgeSeconds === IMMUTABLE_MAX_AGE_SECONDS ? ', immutable' : '';
  reply.header(
    'cache-control',
    `${layer.isPro ? 'private' : 'public'}, max-age=${maxAgeSeconds}${immutable}`,
  );
}

/** The handler answers 204 for an empty tile. */
export function createTileHandler(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'logger' | 'settings' | 'sourceAccess'>,
): TileHandler {
  const readVectorTile = createVectorTileReader(dependencies);
  const readRasterTile = createRasterTileCache(dependencies.clock, RASTER_CACHE_BYTES);

  async function sendVectorTile(request: TileRequest, reply: FastifyReply): Promise<FastifyReply> {
    const { data, isRequestedVersion } = await readVectorTile(request);
    const maxAgeSeconds = isRequestedVersion ? IMMUTABLE_MAX_AGE_SECONDS : FALLBACK_MAX_AGE_SECONDS;
    const acceptsGzip = reply.request.headers['accept-encoding']?.includes('gzip');
    const body = data && !acceptsGzip ? await gunzipAsync(data) : data;
    setCacheControl(reply, request.layer, maxAgeSeconds);
    if (!body) return reply.status(204).send();
    if (acceptsGzip) reply.header('content-encoding', 'gzip');
    return reply
      .header('vary', [reply.getHeader('vary'), 'Accept-Encoding'].filter(Boolean).join(', '))
      .type('application/vnd.mapbox-vector-tile')
      .send(body);
  }

  async function sendRasterTile(
    { province, layer, tile }: TileRequest,
    reply: FastifyReply,
  ): Promise<FastifyReply> {
    const { sourceAccess } = dependencies;
    const source = findPermittedRasterSource(sourceAccess, province, layer.id);
    if (!source)
      throw new ApiError(404, 'tiles_not_found', `Layer ${layer.id} has no permitted source`);
    if (!intersectsBounds(getTileBounds(tile), PROVINCES[province].bounds))
      return reply.status(204).send();
    const { data, contentType } = await readRasterTile(
      `${source.id}/${tile.z}/${tile.x}/${tile.y}`,
      () => fetchRasterTile(sourceAccess, source, tile),
    );
    setCacheControl(reply, layer, RASTER_MAX_AGE_SECONDS);
    return reply.type(contentType).send(data);
  }

  return async ({ params }, reply, isProRoute) => {
    const request = parseTileRequest(params, isProRoute);
    return params.extension === 'png'
      ? sendRasterTile(request, reply)
      : sendVectorTile(request, reply);
  };
}
