import { expect, test } from 'vitest';
import { createTestBackend, createTestUser } from '../../../test/support/backend';
import { insertChallenge } from './credential-repository';
import { enforceRateLimit } from './rate-limits';
import { removeExpiredCredentials } from './remove-expired-credentials';
import { refreshSession, revokeSession } from './sessions';
import { deleteUser } from './user-repository';

const SESSION_EXPIRED = { statusCode: 401, code: 'session_expired' };

async function createSignedInBackend() {
  const backend = await createTestBackend();
  return { backend, ...(await createTestUser(backend)).session };
}

test('accepts a refresh token again when the response was lost', async () => {
  const { backend, refreshToken, user } = await createSignedInBackend();
  await refreshSession(backend, refreshToken);

  backend.clock.setNow('2027-01-20T00:00:00Z');

  expect(await refreshSession(backend, refreshToken)).toMatchObject({ user });
});

test('keeps the successor valid when a delayed request repeats its predecessor', async () => {
  const { backend, refreshToken, user } = await createSignedInBackend();
  const successor = await refreshSession(backend, refreshToken);

  await refreshSession(backend, refreshToken);

  expect(await refreshSession(backend, successor.refreshToken)).toMatchObject({ user });
});

test('ends the session when a token is used after its successor', async () => {
  const { backend, refreshToken } = await createSignedInBackend();
  const second = await refreshSession(backend, refreshToken);
  const third = await refreshSession(backend, second.refreshToken);

  await expect(refreshSession(backend, refreshToken)).rejects.toMatchObject(SESSION_EXPIRED);
  await expect(refreshSession(backend, third.refreshToken)).rejects.toMatchObject(SESSION_EXPIRED);
});

test('refuses a refresh token after sign-out', async () => {
  const { backend, refreshToken } = await createSignedInBackend();

  await revokeSession(backend, refreshToken);

  await expect(refreshSession(backend, refreshToken)).rejects.toMatchObject(SESSION_EXPIRED);
});

test('tells the phone of a deleted account that it was deleted', async () => {
  const { backend, refreshToken, user } = await createSignedInBackend();

  await deleteUser(backend.database, user);

  await expect(refreshSession(backend, refreshToken)).rejects.toMatchObject({
    code: 'account_deleted',
  });
});

test('does not report an account that a restore lost as deleted', async () => {
  const { backend, refreshToken } = await createSignedInBackend();

  await backend.database.deleteFrom('users').execute();

  await expect(refreshSession(backend, refreshToken)).rejects.toMatchObject(SESSION_EXPIRED);
});

test('removes only the credentials that have expired', async () => {
  const { backend } = await createSignedInBackend();
  await enforceRateLimit(backend, 'requestsByIp', '192.0.2.1');
  await insertChallenge(backend.database, {
    id: crypto.randomUUID(),
    purpose: 'sign-in',
    email: 'prospector@example.com',
    expiresAt: new Date('2027-01-10T17:10:00Z'),
  });
  backend.clock.setNow('2028-01-10T17:00:00Z');
  const { userId } = await createTestUser(backend);

  await removeExpiredCredentials(backend);

  const rows = await Promise.all(
    ['sessions', 'challenges', 'rateLimitCounters'].map((table) =>
      backend.database.selectFrom(table).selectAll().execute(),
    ),
  );
  expect(rows).toMatchObject([[{ userId }], [], []]);
});
