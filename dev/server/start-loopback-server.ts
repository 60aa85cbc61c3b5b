import cors from '@fastify/cors';
import { createServer } from '@mining-claims/server/create-server';
import type { Dependencies } from '@mining-claims/server/dependencies';
import type { ApiServer } from '@mining-claims/server/http/api-server';
import fastifyPlugin from 'fastify-plugin';

/** The browser preview is served from another origin than the API. Phones need no CORS. */
export const allowPreviewOrigin = fastifyPlugin(async (server) => {
  await server.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-range', 'content-disposition', 'etag'],
  });
});

/** Starts the API on a free loopback port, and sets `settings.publicUrl` to its address. */
export async function startLoopbackServer(dependencies: Dependencies): Promise<ApiServer> {
  const server = await createServer(dependencies, [allowPreviewOrigin]);
  dependencies.settings.publicUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  return server;
}
