import { expect, test } from 'vitest';
import { createTestServer, createTestUser } from '../../../test/support/backend';

async function readRemainingCount(server, request) {
  return Number((await server.inject(request)).headers['x-ratelimit-remaining']);
}

test('gives each user behind one address a limit of their own', async () => {
  const { backend, server } = await createTestServer();
  const [user, otherUser] = [await createTestUser(backend), await createTestUser(backend)];
  await server.inject({ url: '/account', headers: user.headers });

  expect(await readRemainingCount(server, { url: '/account', headers: otherUser.headers })).toBe(
    1199,
  );
});

test('counts public requests by address', async () => {
  const { server } = await createTestServer();
  await server.inject({ url: '/health', remoteAddress: '192.0.2.1' });
  await server.inject({ url: '/health', remoteAddress: '192.0.2.2' });

  expect(await readRemainingCount(server, { url: '/health', remoteAddress: '192.0.2.1' })).toBe(
    5998,
  );
});

test('answers 429 past the limit of a route', async () => {
  const { server } = await createTestServer();
  server.get('/sample', { config: { access: 'public', rateLimit: { max: 1 } } }, () => 'ok');
  await server.inject('/sample');

  const response = await server.inject('/sample');

  expect([response.statusCode, response.json().code]).toEqual([429, 'rate_limited']);
});
