import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createTestBackend, createTestServer } from '../../../test/support/backend';
import { createServer } from '../create-server';
import { createDatabase } from '../database/database';

test.each(['/health', '/provinces/ON/claims/612847'])(
  '%s answers 503 when the database is down',
  async (url) => {
    const backend = await createTestBackend();
    const socketDirectory = encodeURIComponent(backend.settings.dataDirectory);
    const database = createDatabase(`postgresql://${socketDirectory}/missing`, backend.logger);
    const server = await createServer({ ...backend, database });
    onTestFinished(() => server.close());

    const response = await server.inject(url);

    expect([response.statusCode, response.json().code]).toEqual([503, 'database_unavailable']);
  },
);

test('answers 503 when the connection is lost in a transaction', async () => {
  const { backend, server } = await createTestServer();
  server.get('/sample', { config: { access: 'public' } }, () =>
    backend.database
      .transaction()
      .execute((transaction) =>
        sql`select pg_terminate_backend(pg_backend_pid())`.execute(transaction),
      ),
  );

  expect((await server.inject('/sample')).statusCode).toBe(503);
});

test.each([
  ['/missing', 404, 'route_not_found'],
  ['/provinces/%ED/layers', 400, 'invalid_request'],
])('answers %s with %i and a code', async (url, statusCode, code) => {
  const { server } = await createTestServer();

  const response = await server.inject(url);

  expect([response.statusCode, response.json().code]).toEqual([statusCode, code]);
});
