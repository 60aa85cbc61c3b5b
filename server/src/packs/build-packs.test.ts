import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getCellConditions } from '@mining-claims/core/ground/cell-conditions';
import { openPack } from '@mining-claims/core/packs/pack';
import { createPackGeodataStore } from '@mining-claims/core/packs/pack-geodata-store';
import { describe, expect, test } from 'vitest';
import { createNodeSqlite } from '../../../dev/node/node-sqlite';
import { extractServerPack, openPackInDirectory } from '../../../dev/node/open-server-pack';
import { createTestBackend } from '../../../test/support/backend';
import {
  insertClaims,
  insertFeatures,
  markLayerLoaded,
} from '../../../test/support/insert-records';
import { buildClaim, buildFeature } from '../../../test/support/records';
import { buildPacks } from './build-packs';
import { findCurrentPackFile, listPackFileIds } from './pack-file-repository';
import { getPackDirectory } from './pack-paths';
import { removeOldPacks } from './remove-old-packs';

async function createBackendWithData() {
  const backend = await createTestBackend();
  await insertClaims(backend, [buildClaim()]);
  await insertFeatures(backend, [buildFeature()]);
  return { backend, directory: getPackDirectory(backend.settings.dataDirectory, 'ON') };
}

async function buildAndListIds(backend) {
  await buildPacks(backend, 'ON');
  const tenure = await findCurrentPackFile(backend.database, 'ON', 'tenure');
  const geology = await findCurrentPackFile(backend.database, 'ON', 'geology');
  return { tenure: tenure?.id, geology: geology?.id };
}

async function buildStore(backend) {
  await buildPacks(backend, 'ON');
  return createPackGeodataStore(await openPackInDirectory(await extractServerPack(backend, 'ON')));
}

describe('buildPacks', () => {
  test.each([
    ['nothing changed', async () => {}, []],
    [
      'a claim was added',
      (backend) => insertClaims(backend, [buildClaim({ tenureId: '2' })]),
      ['tenure'],
    ],
    [
      'a restriction layer changed',
      (backend) => markLayerLoaded(backend, 'ON', 'withdrawn-lands'),
      ['tenure'],
    ],
    [
      'a fee changed',
      ({ database }) => database.updateTable('fees').set({ amountCents: 1 }).execute(),
      ['tenure'],
    ],
    [
      'an occurrence was added',
      (backend) => insertFeatures(backend, [buildFeature({ id: '2' })]),
      ['geology'],
    ],
    [
      'the files are gone',
      (_backend, directory) => rm(directory, { recursive: true }),
      ['tenure', 'geology'],
    ],
  ])('rebuilds only what is behind when %s', async (_description, change, expectedKinds) => {
    const { backend, directory } = await createBackendWithData();
    const firstIds = await buildAndListIds(backend);

    await change(backend, directory);
    const secondIds = await buildAndListIds(backend);

    const rebuiltKinds = ['tenure', 'geology'].filter((kind) => firstIds[kind] !== secondIds[kind]);
    expect(rebuiltKinds).toEqual(expectedKinds);
  });

  test('builds each file once when two builders run together', async () => {
    const { backend, directory } = await createBackendWithData();

    await Promise.all([buildPacks(backend, 'ON'), buildPacks(backend, 'ON')]);

    expect(await readdir(directory)).toHaveLength(2);
  });

  test('keeps the previous file when a build fails', async () => {
    const { backend } = await createBackendWithData();
    const firstIds = await buildAndListIds(backend);
    await insertClaims(backend, [buildClaim({ tenureId: '2' })]);
    const clock = {
      getNow() {
        throw new Error('Failure before publication');
      },
    };

    await expect(buildPacks({ ...backend, clock }, 'ON')).rejects.toThrow('before publication');

    expect((await findCurrentPackFile(backend.database, 'ON', 'tenure')).id).toBe(firstIds.tenure);
  });

  test('publishes no pack for a province without claims', async () => {
    const backend = await createTestBackend();
    await insertFeatures(backend, [buildFeature()]);

    expect(await buildAndListIds(backend)).toEqual({ tenure: undefined, geology: undefined });
  });

  test('withdraws the pack when the claims lose their permission', async () => {
    const { backend } = await createBackendWithData();
    await buildPacks(backend, 'ON');

    backend.sourceAccess.isPermitted = () => false;
    await buildPacks(backend, 'ON');

    expect(await listPackFileIds(backend.database, 'ON')).toEqual([]);
  });

  test('leaves out a layer that lacks its permission', async () => {
    const { backend } = await createBackendWithData();
    await markLayerLoaded(backend, 'ON', 'withdrawn-lands');
    backend.sourceAccess.isPermitted = (sourceId) => sourceId !== 'on-alienations';

    const store = await buildStore(backend);

    expect(await store.listLoadedLayerIds()).toEqual(['claims', 'occurrences']);
  });

  test('keeps an old lapse that no complete import has decided', async () => {
    const { backend } = await createBackendWithData();
    const claim = buildClaim({
      tenureId: '2',
      point: { lat: 49, lon: -82 },
      removedAt: '2026-01-01',
    });
    const [cellKey] = claim.cellKeys;
    await insertClaims(backend, [claim]);
    await backend.database
      .insertInto('vacatedCells')
      .values({
        province: 'ON',
        tenureRight: 'mineral',
        cellKey,
        formerTenureId: '2',
        vacatedAt: '2026-01-01',
      })
      .execute();

    const store = await buildStore(backend);

    const { cells } = await getCellConditions(store, [cellKey], 'mineral', backend.clock.getNow());
    expect(cells[0].recentLapse.tenureId).toBe('2');
  });
});

test('openPack refuses a file of a newer format', async () => {
  const { backend } = await createBackendWithData();
  await buildPacks(backend, 'ON');
  const sqlite = createNodeSqlite(await extractServerPack(backend, 'ON'));
  const tenure = await sqlite.openDatabase('tenure.sqlite');
  await tenure.runScript('pragma user_version = 2');

  await expect(openPack({ tenure, geology: tenure })).rejects.toThrow(
    'formatVersion must be 1, received 2',
  );
});

describe('removeOldPacks', () => {
  test.each([
    ['keeps a superseded file for two days', '2027-01-12T16:00:00Z', 3],
    ['then removes it', '2027-01-12T18:00:00Z', 2],
  ])('%s', async (_description, instant, expectedFileCount) => {
    const { backend, directory } = await createBackendWithData();
    await buildPacks(backend, 'ON');
    await insertClaims(backend, [buildClaim({ tenureId: '2' })]);
    await buildPacks(backend, 'ON');

    backend.clock.setNow(instant);
    await removeOldPacks(backend);

    expect(await readdir(directory)).toHaveLength(expectedFileCount);
  });

  test('removes what a killed build left', async () => {
    const { backend, directory } = await createBackendWithData();
    await mkdir(directory, { recursive: true });
    await writeFile(path.join(directory, '0123456789ab.sqlite'), 'unfinished');

    await removeOldPacks(backend);

    expect(await readdir(directory)).toEqual([]);
  });
});
