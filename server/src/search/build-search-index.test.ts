import { searchProvince } from '@mining-claims/core/search/search-province';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/backend';
import {
  insertClaims,
  insertFeatures,
  markLayerLoaded,
} from '../../../test/support/insert-records';
import { buildClaim, buildFeature } from '../../../test/support/records';
import { buildSearchIndex } from './build-search-index';
import { createPostgresSearchStore } from './postgres-search-store';

async function createIndexedBackend() {
  const backend = await createTestBackend();
  await insertClaims(backend, [
    buildClaim({ name: 'Nugget' }),
    buildClaim({ tenureId: '2', name: 'Zircon' }),
  ]);
  await insertFeatures(backend, [buildFeature({ name: 'Quartzite' })]);
  await buildSearchIndex(backend, 'ON');
  return backend;
}

async function listNames({ database }, text) {
  const store = createPostgresSearchStore(database, 'ON');
  const { results } = await searchProvince(store, { text, limit: 10, includesProLayers: true });
  return results.map(({ name }) => name);
}

async function updateClaim(backend, values) {
  await backend.database
    .updateTable('claims')
    .set(values)
    .where('tenureId', '=', '612847')
    .execute();
  await markLayerLoaded(backend, 'ON', 'claims');
}

/** `xmin` is the transaction that wrote a row. */
async function listWriterIds({ database }, names) {
  const query = sql`select xmin::text from search_terms where name = any(${names}) order by name`;
  return (await query.execute(database)).rows;
}

test('does not find a removed claim, even before the index is rebuilt', async () => {
  const backend = await createIndexedBackend();

  await updateClaim(backend, { removedAt: '2027-01-10' });

  expect(await listNames(backend, 'nugget')).toEqual([]);
});

test('follows a renamed claim', async () => {
  const backend = await createIndexedBackend();
  await updateClaim(backend, { name: 'Paystreak' });

  await buildSearchIndex(backend, 'ON');

  expect([await listNames(backend, 'nugget'), await listNames(backend, 'paystreak')]).toEqual([
    [],
    ['Paystreak (612847)'],
  ]);
});

test('follows a new holder', async () => {
  const backend = await createIndexedBackend();
  await updateClaim(backend, { holderNames: ['Sample Buyer Ltd.'] });

  await buildSearchIndex(backend, 'ON');

  expect(await listNames(backend, 'sample buyer')).toEqual(['Sample Buyer Ltd.']);
});

test('rewrites neither an unchanged claim nor an unchanged layer', async () => {
  const backend = await createIndexedBackend();
  const writerIds = await listWriterIds(backend, ['Zircon', 'Quartzite']);
  await updateClaim(backend, { name: 'Paystreak' });

  await buildSearchIndex(backend, 'ON');

  expect(await listWriterIds(backend, ['Zircon', 'Quartzite'])).toEqual(writerIds);
});

test('drops a feature that has left its layer', async () => {
  const backend = await createIndexedBackend();
  await backend.database.deleteFrom('features').execute();
  await markLayerLoaded(backend, 'ON', 'occurrences');

  await buildSearchIndex(backend, 'ON');

  expect(await listNames(backend, 'quartzite')).toEqual([]);
});

test('writes each row once when two builds run together', async () => {
  const backend = await createTestBackend();
  await insertFeatures(backend, [buildFeature({ name: 'Quartzite' })]);

  await Promise.all([buildSearchIndex(backend, 'ON'), buildSearchIndex(backend, 'ON')]);

  const store = createPostgresSearchStore(backend.database, 'ON');
  expect(await store.countTerms(['quartzite'], ['occurrences'], 10)).toEqual([1]);
});
