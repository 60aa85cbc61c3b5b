import { expect, test } from 'vitest';
import { createTestBackend, createTestServer, createTestUser } from '../../../test/support/backend';
import { deleteUser } from './user-repository';

test('refuses the token of an account that a restore lost for a new account with the same address', async () => {
  const { backend, server } = await createTestServer();
  const email = 'prospector@example.com';
  const { headers } = await createTestUser(backend, { email });
  await backend.database.deleteFrom('users').execute();
  await createTestUser(backend, { email });

  expect((await server.inject({ url: '/account', headers })).statusCode).toBe(401);
});

test('gives an address a new user ID after each deletion of its account', async () => {
  const backend = await createTestBackend();
  const userIds = new Set();

  for (let count = 0; count < 3; count++) {
    const { session } = await createTestUser(backend, { email: 'prospector@example.com' });
    userIds.add(session.user.id);
    await deleteUser(backend.database, session.user);
  }

  expect(userIds.size).toBe(3);
});
