import { createServer } from '@mining-claims/server/create-server';
import { onTestFinished } from 'vitest';
import { createTemporaryBackend } from '../../dev/server/create-temporary-backend';
import { createUserSession } from '../../dev/server/create-user-session';

/** Returns dependencies on an empty, migrated database that is dropped after the current test. */
export async function createTestBackend() {
  const backend = await createTemporaryBackend(process.env.TEMPLATE_DATABASE_URL);
  onTestFinished(() => backend.dispose());
  return backend;
}

/** Returns a test backend and its API, for `server.inject`. */
export async function createTestServer() {
  const backend = await createTestBackend();
  const server = await createServer(backend);
  onTestFinished(() => server.close());
  return { backend, server };
}

/** Creates an account. Returns its ID and the headers that authenticate it. */
export async function createTestUser(backend, options = {}) {
  const session = await createUserSession(backend, options);
  return {
    userId: session.user.id,
    session,
    headers: { authorization: `Bearer ${session.accessToken}` },
  };
}
