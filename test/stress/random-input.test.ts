import { createServer } from '@mining-claims/server/create-server';
import fastifyPlugin from 'fastify-plugin';
import { expect, onTestFinished, test } from 'vitest';
import { startFakeRegistries } from '../../dev/registries/fake-registries';
import { createRandom } from '../../dev/sample-data/random';
import { createTestBackend } from '../support/backend';
import { createGarbageBody, createInputGenerator } from './random-input';
import { listRouteInputs } from './route-inputs';
import { seedRoutes } from './seed-routes';

/** Both can be set for a longer search, such as `FUZZ_SEED=2 FUZZ_REQUEST_COUNT=500`. */
const SEED = process.env.FUZZ_SEED ?? '1';
const REQUESTS_PER_ROUTE = Number(process.env.FUZZ_REQUEST_COUNT ?? 50);

function encodeParameter(value) {
  // A lone surrogate has no UTF-8 form, so it is sent as the invalid bytes of its code unit.
  return String(value).replace(/[^]/gu, (character) =>
    character.isWellFormed() ? encodeURIComponent(character) : '%ED%A0%80',
  );
}

function formatUrl(pathTemplate, { path, query }) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeParameter(value)}`);
  return `${pathTemplate.replace(/{(\w+)}/g, (_, name) => encodeParameter(path[name]))}?${pairs.join('&')}`;
}

function* generateRequests({ method, path, schema }, knownValues) {
  const random = createRandom(`${SEED} ${method} ${path}`);
  for (let index = 0; index < REQUESTS_PER_ROUTE; index++) {
    const unusualShare = random.pickItem([0.03, 0.15, 0.3]);
    const input = createInputGenerator(random, knownValues, unusualShare)(schema);
    const hasGarbage = method !== 'GET' && random.getBoolean(0.2);
    const { contentType, body } = hasGarbage
      ? createGarbageBody(random)
      : { contentType: input.body && 'application/json', body: JSON.stringify(input.body) };
    const headers = contentType ? { 'content-type': contentType } : {};
    yield { method, url: formatUrl(path, input), headers, body };
  }
}

/** A request that is refused for its rate would not reach the handler under test. */
function createRateLimitRemover({ database }) {
  return fastifyPlugin(async (server) => {
    server.addHook('onRoute', (route) => {
      route.config = { ...route.config, rateLimit: false };
    });
    server.addHook('preHandler', async ({ method }) => {
      if (method !== 'GET') await database.deleteFrom('rateLimitCounters').execute();
    });
  });
}

async function createUnlimitedServer() {
  const registries = await startFakeRegistries();
  onTestFinished(() => registries.close());
  const backend = { ...(await createTestBackend()), sourceAccess: registries.sourceAccess };
  const server = await createServer(backend, [createRateLimitRemover(backend)]);
  onTestFinished(() => server.close());
  return { backend, server };
}

// A request that hangs fails the test at its timeout.
test('no route answers random input with an internal error', async () => {
  const api = await createUnlimitedServer();
  const { headers, knownValues } = await seedRoutes(api);
  const failures = [];

  for (const route of await listRouteInputs(api.server)) {
    for (const request of generateRequests(route, knownValues)) {
      const response = await api.server.inject({
        ...request,
        headers: { ...headers, ...request.headers },
      });
      if (response.statusCode === 500)
        failures.push(`${request.method} ${request.url} ${request.body ?? ''}`.slice(0, 500));
    }
  }

  expect(failures).toEqual([]);
});
