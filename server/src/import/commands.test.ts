import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Command } from 'commander';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestBackend } from '../../../test/support/backend';
import {
  buildBackgroundRows,
  buildTitleRow,
  createTenureRegistry,
} from '../../../test/support/tenure-registry';
import { findClaimRecord } from '../claims/claim-repository';
import { registerJobCommands } from '../jobs/commands';
import { registerImportCommands } from './commands';

async function runCommand(backend, ...commandArguments) {
  const program = new Command().exitOverride().configureOutput({ writeErr() {} });
  registerImportCommands(program, backend);
  registerJobCommands(program, backend);
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  log.mockClear();
  await program.parseAsync(commandArguments, { from: 'user' });
  const exitCode = process.exitCode ?? 0;
  process.exitCode = undefined;
  return { exitCode, lines: log.mock.calls.map(([line]) => line) };
}

async function importFile(backend, province, rows, ...options) {
  const filePath = path.join(backend.settings.dataDirectory, 'claims.geojson');
  const features = rows.map(({ attributes, geometry }) => ({
    type: 'Feature',
    properties: attributes,
    geometry,
  }));
  await writeFile(filePath, JSON.stringify({ type: 'FeatureCollection', features }));
  const output = await runCommand(
    backend,
    'import',
    '--province',
    province,
    '--file',
    filePath,
    ...options,
  );
  return { exitCode: output.exitCode, results: output.lines.map((line) => JSON.parse(line)) };
}

test('--file alone imports claims without a permission, and prints one JSON line', async () => {
  const backend = await createTestBackend();
  backend.sourceAccess.isPermitted = () => false;
  await importFile(backend, 'ON', buildBackgroundRows('ON', 40));

  const output = await importFile(backend, 'ON', buildBackgroundRows('ON', 39));

  expect(output).toEqual({
    exitCode: 0,
    results: [
      {
        province: 'ON',
        layerId: 'claims',
        status: 'succeeded',
        rowCount: 39,
        addedClaimCount: 0,
        removedClaimCount: 1,
        changedClaimCount: 0,
        openedCellCount: 1,
        brokenRowCount: 0,
      },
    ],
  });
});

test('--date sets the date of the import', async () => {
  const backend = await createTestBackend();

  await importFile(backend, 'NS', [buildTitleRow('NS', '1')], '--date', '2026-08-31');

  const claim = await findClaimRecord(backend.database, 'NS', '1');
  expect(claim.lastSeenImport).toBe('2026-08-31');
});

test('a rejected import exits with 1 and is in the job log', async () => {
  const backend = await createTestBackend();
  await importFile(backend, 'NS', buildBackgroundRows('NS', 10));

  const output = await importFile(backend, 'NS', buildBackgroundRows('NS', 5));

  expect(output).toMatchObject({ exitCode: 1, results: [{ status: 'rejected' }] });
  expect((await runCommand(backend, 'list-job-runs')).lines).toEqual([
    expect.stringMatching(/^2027-01-10T17:00:00Z +manual-import-ns +failed.*\n.*from 10 to 5/),
    expect.stringMatching(/succeeded.*\n +claims succeeded: 10 rows, 10 added, 0 removed/),
  ]);
});

test('a file of licences leaves the leases of the same layer held', async () => {
  const registry = await createTenureRegistry('NS');
  registry.publishClaims([]);
  registry.publish('ns-leases', [buildTitleRow('NS', '40058')]);
  await registry.importNight();

  const { results } = await importFile(registry.backend, 'NS', buildBackgroundRows('NS'));

  expect(results).toMatchObject([{ status: 'unchanged' }]);
});

test('a source without its permission is skipped with exit code 0', async () => {
  const backend = await createTestBackend();
  backend.sourceAccess.isPermitted = () => false;

  const output = await runCommand(backend, 'import', '--province', 'on', '--layer', 'claims');

  expect(output).toEqual({
    exitCode: 0,
    lines: [expect.stringMatching(/"status":"skipped".*PERMITTED_SOURCE_IDS/)],
  });
});

test.each([
  [['--province', 'QC'], 'NS, ON, BC'],
  [['--province', 'NS', '--date', '2027-02-30'], 'YYYY-MM-DD'],
  [['--province', 'NS', '--layer', 'claim'], 'must be one of claims'],
  [['--province', 'NS', '--file', ''], 'a path or a URL'],
])('refuses %j', async (options, expectedMessage) => {
  await expect(runCommand({}, 'import', ...options)).rejects.toThrow(expectedMessage);
});
