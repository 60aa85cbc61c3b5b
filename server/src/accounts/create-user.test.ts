import { expect, test } from 'vitest';
import { createTestServer, createTestUser } from '../../../test/support/backend';

test("refuses a deleted account's token for a new account with the same address", async () => {
  const { backend, server } = await createTestServer();
  const email = 'prospector@example.com';
  const { headers } = await createTestUser(backend, { email });
  await backend.database.deleteFrom('users').execute();
  await createTestUser(backend, { email });

  expect((await server.inject({ url: '/account', headers })).statusCode).toBe(401);
});
