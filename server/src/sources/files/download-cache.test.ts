import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import {
  startFakeRegistries,
  type FakeRegistries,
} from '../../../../dev/registries/fake-registries';
import { collectRows, createSquare } from '../../../../test/support/source-rows';
import { readSource } from '../read-source';

const SOURCE = {
  id: 'claims',
  location: { protocol: 'file', url: 'https://files.example/tenure.zip', memberPattern: /claims/ },
} as const;

let registries: FakeRegistries;
let downloadDirectory: string;
beforeEach(async () => {
  registries = await startFakeRegistries();
  downloadDirectory = await mkdtemp(path.join(tmpdir(), 'download-cache-test-'));
  publishRow('first');
});
afterEach(() => Promise.all([registries.close(), rm(downloadDirectory, { recursive: true })]));

function publishRow(name: string) {
  registries.publish(SOURCE, [{ attributes: { NAME: name }, geometry: createSquare(-81, 48, 1) }]);
}

async function readName() {
  const sourceAccess = { ...registries.sourceAccess, downloadDirectory };
  const [row] = await collectRows(await readSource(SOURCE.location, { sourceAccess }));
  return row.attributes.NAME;
}

test('reads an unchanged archive without downloading it again', async () => {
  await readName();
  registries.injectFault(SOURCE, { kind: 'http-error' });
  expect(await readName()).toBe('first');
});

test('downloads a changed archive', async () => {
  await readName();
  publishRow('second');
  expect(await readName()).toBe('second');
});

test('does not keep a damaged download', async () => {
  registries.injectFault(SOURCE, { kind: 'truncated-body', times: 1 });
  await expect(readName()).rejects.toThrow('truncated');
  expect(await readName()).toBe('first');
});
