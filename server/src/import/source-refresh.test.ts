import { expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/backend';
import { isSourceDue, recordSourceRead } from './source-refresh';

test('a source with a fingerprint is due only when the fingerprint changes', async () => {
  const { database } = await createTestBackend();
  const read = { sourceId: 'source', fingerprint: 'a', importDate: '2027-01-10' };
  await recordSourceRead(database, read);

  expect(await isSourceDue(database, { ...read, importDate: '2028-01-10' })).toBe(false);
  expect(await isSourceDue(database, { ...read, fingerprint: 'b' })).toBe(true);
});

test('a source without a fingerprint is due after 30 days', async () => {
  const { database } = await createTestBackend();
  const read = { sourceId: 'source', fingerprint: null, importDate: '2027-01-10' };
  await recordSourceRead(database, read);

  expect(await isSourceDue(database, { ...read, importDate: '2027-02-08' })).toBe(false);
  expect(await isSourceDue(database, { ...read, importDate: '2027-02-09' })).toBe(true);
});
