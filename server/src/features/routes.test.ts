import { expect, test } from 'vitest';
import { createTestServer, createTestUser } from '../../../test/support/backend';
import { insertFeatures } from '../../../test/support/insert-records';
import { buildFeature } from '../../../test/support/records';

test('returns a feature whose ID has spaces and a slash, without an account', async () => {
  const { backend, server } = await createTestServer();
  const feature = buildFeature({ province: 'BC', id: '082M  025/A' });
  await insertFeatures(backend, [feature]);

  const response = await server.inject(
    '/provinces/BC/layers/occurrences/features/082M%20%20025%2FA',
  );

  expect(response.json()).toEqual(feature);
});

test.each([
  ['ON/layers/occurrences/features/2', 'feature_not_found'],
  ['NS/layers/occurrences/features/1', 'feature_not_found'],
  ['ON/layers/placer-areas/features/1', 'layer_not_found'],
])('answers %s with %s', async (resourcePath, code) => {
  const { backend, server } = await createTestServer();
  await insertFeatures(backend, [buildFeature({ id: '1' })]);

  const response = await server.inject(`/provinces/${resourcePath}`);

  expect([response.statusCode, response.json().code]).toEqual([404, code]);
});

test.each([
  ['no account', null, 401],
  ['a free account', { isPro: false }, 403],
  ['Pro', { isPro: true }, 200],
])('answers a request for a feature of a Pro layer with %s', async (_, account, statusCode) => {
  const { backend, server } = await createTestServer();
  await insertFeatures(backend, [buildFeature({ layerId: 'expired-claims', id: '1' })]);
  const headers = account ? (await createTestUser(backend, account)).headers : {};

  const response = await server.inject({
    url: '/provinces/ON/layers/expired-claims/features/1',
    headers,
  });

  expect(response.statusCode).toBe(statusCode);
});
