import { provinceParamsSchema } from '@mining-claims/core/api/params';
import { layerListSchema } from '@mining-claims/core/layers/layer-status';
import { authorizeProTileRequest } from '../accounts/access';
import type { Dependencies } from '../dependencies';
import type { ApiServer } from '../http/api-server';
import { listLayerStatuses } from './list-layer-statuses';
import { createTileHandler, tileParamsSchema } from './tile-handler';

const TILE_PATH = ':province/:layerId/:version/:z/:x/:y.:extension';

/** For one address: 300 phones behind a carrier, each loading 200 tiles a minute. */
const TILE_RATE_LIMIT = { max: 60_000, timeWindow: '1 minute' };

export function registerTileRoutes(server: ApiServer, dependencies: Dependencies): void {
  const handleTile = createTileHandler(dependencies);
  // A log line for each tile request would outnumber all the others.
  const logLevel = dependencies.logger.isLevelEnabled('info') ? 'warn' : undefined;

  server.get(
    '/provinces/:province/layers',
    {
      config: { access: 'public' },
      schema: {
        summary: "The province's layers, with the state and the tile URL of each",
        params: provinceParamsSchema,
        response: { 200: layerListSchema },
      },
    },
    async ({ params: { province } }, reply) => {
      reply.header('cache-control', 'no-cache');
      return {
        layers: await listLayerStatuses(dependencies, province),
        dataLabel: dependencies.settings.dataLabel,
      };
    },
  );

  server.get(
    `/tiles/${TILE_PATH}`,
    {
      config: { access: 'public', rateLimit: TILE_RATE_LIMIT },
      logLevel,
      schema: {
        summary: 'One tile of a free layer; 204 when it is empty',
        params: tileParamsSchema,
      },
    },
    (request, reply) => handleTile(request, reply, false),
  );

  server.get(
    `/tiles/pro/${TILE_PATH}`,
    {
      // The map sends a tile token, which `access: 'pro'` would refuse.
      config: { access: 'public', rateLimit: TILE_RATE_LIMIT },
      preValidation: (request) => authorizeProTileRequest(dependencies, request),
      logLevel,
      schema: {
        summary: 'One tile of a Pro layer; 204 when it is empty',
        params: tileParamsSchema,
      },
    },
    (request, reply) => handleTile(request, reply, true),
  );
}
