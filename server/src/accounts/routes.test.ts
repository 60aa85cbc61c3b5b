import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createTestServer, createTestUser } from '../../../test/support/backend';

const PASSWORD = 'quartz vein 42';

function deleteAccount(server, headers, password) {
  return server.inject({ method: 'DELETE', url: '/account', headers, payload: { password } });
}

test('stores the current province', async () => {
  const { backend, server } = await createTestServer();
  const { headers } = await createTestUser(backend);

  await server.inject({
    method: 'PATCH',
    url: '/account',
    headers,
    payload: { currentProvince: 'BC' },
  });

  const response = await server.inject({ url: '/account', headers });
  expect(response.json().user.currentProvince).toBe('BC');
});

test('deletes the files of a deleted account', async () => {
  const { backend, server } = await createTestServer();
  const { userId, headers } = await createTestUser(backend, { password: PASSWORD });
  const directory = path.join(backend.settings.dataDirectory, 'media', 'receipts', userId);
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, 'receipt.jpg'), '');

  await deleteAccount(server, headers, PASSWORD);

  expect(existsSync(directory)).toBe(false);
});

test('keeps the account when the password is wrong', async () => {
  const { backend, server } = await createTestServer();
  const { headers } = await createTestUser(backend, { password: PASSWORD });

  expect((await deleteAccount(server, headers, 'wrong')).json().code).toBe('wrong_password');
  expect((await server.inject({ url: '/account', headers })).statusCode).toBe(200);
});

test('tells a repeated deletion that the account is gone', async () => {
  const { backend, server } = await createTestServer();
  const { headers } = await createTestUser(backend, { password: PASSWORD });
  await deleteAccount(server, headers, PASSWORD);

  expect((await deleteAccount(server, headers, PASSWORD)).json().code).toBe('account_deleted');
});

test('cascades the deletion of a user to every table that has a user_id', async () => {
  const { backend } = await createTestServer();

  const { rows } = await sql`
    select table_name from information_schema.columns
    where table_schema = 'public' and column_name = 'user_id' and not exists (
      select from pg_constraint
      where conrelid = table_name::regclass and contype = 'f' and confdeltype = 'c'
    )
  `.execute(backend.database);

  expect(rows).toEqual([]);
});

test.each([
  ['/legal/terms', '<h1>Terms of use</h1>'],
  ['/legal/privacy', '<h1>Privacy policy</h1>'],
])('serves %s without an account', async (url, expectedHeading) => {
  const { server } = await createTestServer();

  expect((await server.inject(url)).body).toContain(expectedHeading);
});
