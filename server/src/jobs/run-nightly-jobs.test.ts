import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { buildTitleRow, createTenureRegistry } from '../../../test/support/tenure-registry';
import { importProvince } from '../import/import-province';
import { listTenureSources } from '../sources/tenure/tenure-sources';
import { runNightlyJobs } from './run-nightly-jobs';

test("one province's failure stops neither the other provinces nor the reminders", async () => {
  const { backend, registries, publishClaims } = await createTenureRegistry('NS');
  publishClaims([]);
  registries.injectFault({ id: 'ns-claims' }, { kind: 'http-error' });
  registries.publish(listTenureSources('BC')[0], [buildTitleRow('BC', '600001')]);

  const outcomes = await runNightlyJobs(backend);

  const getOutcome = (name) => outcomes.find((outcome) => outcome.jobName === name);
  expect(getOutcome('import-ns').results[0]).toMatchObject({ status: 'failed' });
  expect(getOutcome('import-bc').results[0]).toMatchObject({ addedClaimCount: 1 });
  expect(getOutcome('record-reminders').status).toBe('succeeded');
  expect(getOutcome('deliver-alerts').status).toBe('succeeded');
});

test('a failing history source does not hold up the tenure comparison', async () => {
  const registry = await createTenureRegistry('NS');
  registry.publishClaims([buildTitleRow('NS', '1')]);
  await registry.importNight();
  registry.publishClaims([]);
  registry.publish('ns-title-history', [buildTitleRow('NS', '2')]);
  registry.registries.injectFault({ id: 'ns-title-history' }, { kind: 'http-error' });

  const [claims, history] = await importProvince(registry.backend, 'NS');

  expect(claims).toMatchObject({ layerId: 'claims', openedCellCount: 1 });
  expect(history).toMatchObject({ layerId: 'title-history', status: 'failed' });
});

test('a build step that fails is reported, and the claims stay imported', async () => {
  const { backend, publishClaims } = await createTenureRegistry('BC');
  publishClaims([]);
  const filePath = path.join(backend.settings.dataDirectory, 'not-a-directory');
  await writeFile(filePath, '');
  const settings = { ...backend.settings, dataDirectory: filePath };

  const results = await importProvince({ ...backend, settings }, 'BC', { layerId: 'claims' });

  expect(results[0].status).toBe('succeeded');
  expect(results).toContainEqual(expect.objectContaining({ layerId: 'tiles', status: 'failed' }));
});
