import { Command } from 'commander';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startFakeRegistries, type FakeRegistries } from '../../../dev/registries/fake-registries';
import { createFakeClock } from '../../../dev/stand-ins/fake-clock';
import { createSquare } from '../../../test/support/source-rows';
import { registerSourceCommands } from './commands';
import { listSources } from './list-sources';

const ONTARIO_CELL = createSquare(-81.3625, 48.4709, 0.004);
const NOVA_SCOTIA_CELL = createSquare(-62.7171, 45.0649, 0.0002);
const LICENCE = { TENURE_NUMBER_ID: '05927', MINERAL_TENURE_STATUS_CODE: 'GOOD_STAND' };

let registries: FakeRegistries;
beforeEach(async () => {
  registries = await startFakeRegistries();
});
afterEach(async () => {
  process.exitCode = undefined;
  vi.restoreAllMocks();
  await registries.close();
});

function findSource(sourceId: string) {
  return [...listSources('NS'), ...listSources('ON')].find(({ id }) => id === sourceId);
}

function publishRow(sourceId: string, attributes, geometry = null) {
  registries.publish(findSource(sourceId), [{ attributes, geometry }]);
}

async function runCheck(sourceId: string) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  const program = new Command();
  registerSourceCommands(program, {
    ...registries,
    clock: createFakeClock('2027-01-10T17:00:00Z'),
  });
  await program.parseAsync(['check-sources', '--source', sourceId], { from: 'user' });
  return { ...JSON.parse(log.mock.calls[0][0]), exitCode: process.exitCode ?? 0 };
}

test('passes a source with the expected fields', async () => {
  publishRow('ns-claims', { ...LICENCE, EXPIRY_DATE: null }, NOVA_SCOTIA_CELL);
  expect(await runCheck('ns-claims')).toMatchObject({ status: 'ok', exitCode: 0 });
});

test('names a missing field', async () => {
  publishRow('ns-claims', LICENCE, NOVA_SCOTIA_CELL);
  expect(await runCheck('ns-claims')).toMatchObject({
    status: 'mismatch',
    message: expect.stringContaining('lacks the fields EXPIRY_DATE'),
    exitCode: 1,
  });
});

test('reports rows that the import could not parse', async () => {
  publishRow('on-claims', { RENAMED_ID: '1', ISSUE_DATE: null, HOLDER: null }, ONTARIO_CELL);
  expect(await runCheck('on-claims')).toMatchObject({ status: 'mismatch', exitCode: 1 });
});

test('fails for a service that is gone', async () => {
  expect(await runCheck('ns-claims')).toMatchObject({ status: 'failed', exitCode: 1 });
});

test('does not request a source that is not permitted', async () => {
  registries.sourceAccess.isPermitted = () => false;
  expect(await runCheck('on-claims')).toMatchObject({ status: 'skipped', exitCode: 0 });
  expect(registries.requestUrls).toEqual([]);
});

test('passes a raster source that returns an image', async () => {
  expect(await runCheck('ns-gravity')).toMatchObject({ message: 'Received image/png' });
});

test('fails a raster source that returns an error under HTTP 200', async () => {
  registries.injectFault(findSource('ns-gravity'), { kind: 'error-body' });
  expect(await runCheck('ns-gravity')).toMatchObject({ status: 'failed', exitCode: 1 });
});

test.each([
  ['42A06K123', 'ok'],
  ['42A06K124', 'mismatch'],
])("compares Ontario's GRID_ID %s with the cell of its claim: %s", async (gridId, status) => {
  publishRow('on-claims', { TENURE_NUM: '612847' }, ONTARIO_CELL);
  publishRow('on-grid', { TENURE_NUM: '612847', GRID_ID: gridId });
  expect(await runCheck('on-grid')).toMatchObject({ status });
});

test.each([
  ['ns-grid-tracts', '059', 'ok'],
  ['ns-grid-tracts', '60', 'mismatch'],
  ['ns-grid-claims', 'K', 'ok'],
  ['ns-grid-claims', 'L', 'mismatch'],
])('compares the label of %s with %s: %s', async (sourceId, label, status) => {
  publishRow(sourceId, { MAP: '11E02A', LABEL: label }, NOVA_SCOTIA_CELL);
  expect(await runCheck(sourceId)).toMatchObject({ status });
});
