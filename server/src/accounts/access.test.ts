import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createTestBackend, createTestServer, createTestUser } from '../../../test/support/backend';
import { createServer } from '../create-server';
import { createAccessToken } from './access';

const PRO_TILE_PREFIX = '/tiles/pro/';

/** Returns the API with its private routes, as they were registered. */
async function discoverPrivateRoutes() {
  const backend = await createTestBackend();
  const routes = [];
  async function recordRoutes(instance) {
    instance.addHook('onRoute', ({ method, url, config }) => {
      const access = url.startsWith(PRO_TILE_PREFIX) ? 'pro' : config.access;
      if (access !== 'public')
        routes.push(...[method].flat().map((name) => ({ method: name, url, access })));
    });
  }
  recordRoutes[Symbol.for('skip-override')] = true;
  const server = await createServer(backend, [recordRoutes]);
  onTestFinished(() => server.close());
  return { backend, server, routes };
}

/** Requests each of `routes`, and describes the responses that do not have `expectedStatus`. */
async function listUnexpectedResponses(
  server,
  routes,
  token,
  expectedStatus,
  userId = randomUUID(),
) {
  expect(routes).not.toHaveLength(0);
  const descriptions = [];
  for (const { method, url } of routes) {
    const { statusCode } = await server.inject({
      method,
      url: url.replace(':userId', userId).replace(/:\w+/g, randomUUID()),
      headers: token ? { authorization: `Bearer ${token}` } : {},
    });
    if (statusCode !== expectedStatus) descriptions.push(`${method} ${url}: ${statusCode}`);
  }
  return descriptions;
}

describe('every private route refuses', () => {
  test.each([
    ['no token', () => null],
    ['a refresh token', (_backend, session) => session.refreshToken],
    [
      'an expired token',
      (backend, session) => {
        backend.clock.setNow('2027-01-10T17:15:00Z');
        return session.accessToken;
      },
    ],
    [
      'the token of a deleted user',
      async (backend, session) => {
        await backend.database.deleteFrom('users').execute();
        return session.accessToken;
      },
    ],
    [
      'a token that another server signed',
      (backend, session) => {
        const settings = { ...backend.settings, tokenSecret: randomUUID() };
        return createAccessToken({ ...backend, settings }, session.user.id);
      },
    ],
  ])('%s', async (_description, createToken) => {
    const { backend, server, routes } = await discoverPrivateRoutes();
    const { session } = await createTestUser(backend, { isPro: true });
    const token = await createToken(backend, session);

    expect(await listUnexpectedResponses(server, routes, token, 401)).toEqual([]);
  });
});

test('every route of one user refuses the token of another', async () => {
  const { backend, server, routes } = await discoverPrivateRoutes();
  const owner = await createTestUser(backend, { isPro: true });
  const { session } = await createTestUser(backend, { isPro: true });
  const userRoutes = routes.filter(({ url }) => url.includes(':userId'));

  expect(
    await listUnexpectedResponses(server, userRoutes, session.accessToken, 403, owner.userId),
  ).toEqual([]);
});

test('every Pro route refuses a free user', async () => {
  const { backend, server, routes } = await discoverPrivateRoutes();
  const { userId, session } = await createTestUser(backend);
  const proRoutes = routes.filter(({ access }) => access === 'pro');

  expect(
    await listUnexpectedResponses(server, proRoutes, session.accessToken, 403, userId),
  ).toEqual([]);
});

test('only the Pro tile route accepts a tile token', async () => {
  const { backend, server, routes } = await discoverPrivateRoutes();
  const { session } = await createTestUser(backend, { isPro: true });

  expect(await listUnexpectedResponses(server, routes, session.tileToken, 401)).toEqual([
    expect.stringContaining(`GET ${PRO_TILE_PREFIX}`),
    expect.stringContaining(`HEAD ${PRO_TILE_PREFIX}`),
  ]);
});

test('a tile token stops working when Pro lapses', async () => {
  const { backend, server, routes } = await discoverPrivateRoutes();
  const { session } = await createTestUser(backend, { isPro: true });
  const tileRoutes = routes.filter(({ url }) => url.startsWith(PRO_TILE_PREFIX));

  await backend.database
    .updateTable('users')
    .set({ proExpiresAt: backend.clock.getNow() })
    .execute();

  expect(await listUnexpectedResponses(server, tileRoutes, session.tileToken, 403)).toEqual([]);
});

test('a route without config.access fails at registration', async () => {
  const { server } = await createTestServer();

  expect(() => server.get('/unguarded', () => 'secret')).toThrow(
    'config.access of GET /unguarded must be one of public, account, pro, received undefined',
  );
});
