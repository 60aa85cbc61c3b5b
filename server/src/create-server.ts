import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyPluginAsync } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { enforceRouteAccess } from './accounts/access';
import { registerAccountRoutes } from './accounts/routes';
import { registerAlertRoutes } from './alerts/routes';
import { registerBillingRoutes } from './billing/routes';
import { registerClaimRoutes } from './claims/routes';
import { registerFeatureRoutes } from './features/routes';
import { registerMediaRoutes } from './media/routes';
import { registerPackRoutes } from './packs/routes';
import { registerProspectingRoutes } from './prospecting/routes';
import { registerSavedItemRoutes } from './saved-items/routes';
import { registerSearchRoutes } from './search/routes';
import { registerTileRoutes } from './tiles/routes';
import { registerWorkTrackerRoutes } from './work-tracker/routes';
import type { Dependencies } from './dependencies';
import { registerGroundRoutes } from './ground/routes';
import type { ApiServer } from './http/api-server';
import { handleError, handleUnknownRoute } from './http/handle-error';
import { RATE_LIMIT_OPTIONS } from './http/rate-limit';
import { createRequestLogger } from './http/request-logger';
import { registerServiceRoutes } from './http/service-routes';

/** A route states its own limit where it needs another. */
const BODY_LIMIT_BYTES = 256 * 1024;
/** For a client to send one request: the largest body at 300 kbit/s. */
const REQUEST_TIMEOUT_MS = 300_000;

/** `plugins` are registered before the routes, so their hooks apply to all of them. */
export async function createServer(
  dependencies: Dependencies,
  plugins: FastifyPluginAsync[] = [],
): Promise<ApiServer> {
  const server = Fastify({
    loggerInstance: createRequestLogger(dependencies.logger),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    trustProxy: (_address, hopIndex) => hopIndex < dependencies.settings.proxyCount,
    routerOptions: { maxParamLength: 300 },
  }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);

  for (const plugin of plugins) await server.register(plugin);
  await server.register(rateLimit, RATE_LIMIT_OPTIONS);
  await server.register(swagger, {
    openapi: { info: { title: 'Mining Claims Map API', version: '1' } },
    transform: jsonSchemaTransform,
  });
  enforceRouteAccess(server, dependencies);

  registerServiceRoutes(server, dependencies);
  registerAccountRoutes(server, dependencies);
  registerAlertRoutes(server, dependencies);
  registerBillingRoutes(server, dependencies);
  registerClaimRoutes(server, dependencies);
  registerFeatureRoutes(server, dependencies);
  registerGroundRoutes(server, dependencies);
  registerMediaRoutes(server, dependencies);
  registerPackRoutes(server, dependencies);
  registerProspectingRoutes(server, dependencies);
  registerSavedItemRoutes(server, dependencies);
  registerSearchRoutes(server, dependencies);
  registerTileRoutes(server, dependencies);
  registerWorkTrackerRoutes(server, dependencies);
  return server;
}
