import fastifyStatic from '@fastify/static';
import { ApiError } from '@mining-claims/core/api/api-error';
import { provinceParamsSchema } from '@mining-claims/core/api/params';
import { latLonSchema } from '@mining-claims/core/geometry/types';
import { lidarEstimateSchema } from '@mining-claims/core/packs/lidar-area';
import { packFileIdSchema, packManifestSchema } from '@mining-claims/core/packs/manifest';
import { PACK_FORMAT_VERSION } from '@mining-claims/core/packs/pack-format';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import type { ApiServer } from '../http/api-server';
import { estimateLidarArea } from './estimate-lidar-area';
import { findCurrentPackFile, listPackFileIds } from './pack-file-repository';
import { getPackDirectory, getPackFileName } from './pack-paths';

/** A phone requests one range for each chunk. */
const DOWNLOAD_RATE_LIMIT = { max: 6000, timeWindow: '1 minute' };
/** Each estimate requests images from the publisher. */
const ESTIMATE_RATE_LIMIT = { max: 60, timeWindow: '1 minute' };

const { lat, lon } = latLonSchema.shape;
const lidarAreaSchema = z.object({
  bounds: z
    .tuple([lon, lat, lon, lat])
    .refine(([west, south, east, north]) => west < east && south < north, {
      message: 'bounds must be [west, south, east, north], with west < east and south < north',
    }),
});

async function registerDownloadRoute(
  server: ApiServer,
  { database, settings }: Dependencies,
): Promise<void> {
  await server.register(fastifyStatic, { serve: false, cacheControl: false });
  server.get(
    '/provinces/:province/pack/files/:fileId',
    {
      config: { access: 'pro', rateLimit: DOWNLOAD_RATE_LIMIT },
      schema: {
        summary: 'One file of an offline pack, as gzip members. Supports Range',
        params: provinceParamsSchema.extend({ fileId: packFileIdSchema }),
      },
    },
    async ({ params: { province, fileId } }, reply) => {
      if (!(await listPackFileIds(database, province)).includes(fileId)) {
        const message = `No pack file has fileId ${fileId} in ${province}`;
        throw new ApiError(404, 'pack_file_not_found', message);
      }
      // A phone's HTTP cache would hold a second copy of the pack.
      return reply
        .header('cache-control', 'no-store')
        .sendFile(getPackFileName(fileId), getPackDirectory(settings.dataDirectory, province));
    },
  );
}

export function registerPackRoutes(server: ApiServer, dependencies: Dependencies): void {
  const { database } = dependencies;

  server.get(
    '/provinces/:province/pack',
    {
      config: { access: 'public' },
      schema: {
        summary: "The format version and the current files of the province's offline pack",
        params: provinceParamsSchema,
        response: { 200: packManifestSchema },
      },
    },
    async ({ params: { province } }, reply) => {
      const tenure = await findCurrentPackFile(database, province, 'tenure');
      const geology = await findCurrentPackFile(database, province, 'geology');
      reply.header('cache-control', 'no-cache');
      const files = tenure && geology ? { tenure, geology } : null;
      return { formatVersion: PACK_FORMAT_VERSION, files } as const;
    },
  );

  // A scope of its own keeps the `sendFile` decorator from other routes.
  void server.register((scope) => registerDownloadRoute(scope as ApiServer, dependencies));

  server.post(
    '/provinces/:province/lidar-estimate',
    {
      config: { access: 'pro', rateLimit: ESTIMATE_RATE_LIMIT },
      schema: {
        summary: 'The LiDAR coverage and the approximate download size of an area',
        params: provinceParamsSchema,
        body: lidarAreaSchema,
        response: { 200: lidarEstimateSchema },
      },
    },
    ({ params, body }) => estimateLidarArea(dependencies, params.province, body.bounds),
  );
}
