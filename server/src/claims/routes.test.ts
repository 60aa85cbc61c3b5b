import { expect, test } from 'vitest';
import { createTestServer } from '../../../test/support/backend';
import { insertClaims } from '../../../test/support/insert-records';
import { buildClaim } from '../../../test/support/records';

test('returns a claim with its computed status, cells and area', async () => {
  const { backend, server } = await createTestServer();
  await insertClaims(backend, [buildClaim({ expiresAt: '2027-03-11' })]);

  const response = await server.inject('/provinces/ON/claims/612847');

  expect(response.json()).toMatchObject({
    status: 'expiring_90',
    isHeld: true,
    cellIds: ['42A11C388'],
    areaHectares: expect.closeTo(21.4, 2),
    lastSeenImport: '2027-01-10',
  });
});

test('does not return a claim of another province with the same number', async () => {
  const { backend, server } = await createTestServer();
  await insertClaims(backend, [buildClaim({ province: 'BC' })]);

  const response = await server.inject('/provinces/ON/claims/612847');

  expect(response.statusCode).toBe(404);
});
