import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { expect, test } from 'vitest';

function runCliWithoutEnvironment(argument) {
  const nodeArguments = ['--import', 'tsx', path.join(import.meta.dirname, 'cli.ts'), argument];
  return spawnSync(process.execPath, nodeArguments, { env: {}, encoding: 'utf8' });
}

test('prints help without an environment', () => {
  expect(runCliWithoutEnvironment('--help')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('run-nightly-jobs'),
  });
});

test('names a missing variable on stderr', () => {
  expect(runCliWithoutEnvironment('migrate')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('DATABASE_URL'),
  });
});
