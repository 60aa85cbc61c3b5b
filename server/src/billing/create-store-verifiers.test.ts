import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createAppStoreSigner } from '../../../test/support/app-store-signer';
import { createStoreVerifiers } from './create-store-verifiers';

async function writeTemporaryFile(content) {
  const directory = await mkdtemp(path.join(tmpdir(), 'store-credentials-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'credential');
  await writeFile(filePath, content);
  return filePath;
}

test('logs each store that has no credentials', () => {
  const logger = { warn: vi.fn() };

  createStoreVerifiers({}, logger);

  expect(logger.warn.mock.calls.map(([, message]) => message)).toEqual([
    'app-store has no credentials: its purchases answer 503',
    'google-play has no credentials: its purchases answer 503',
  ]);
});

test('names the missing variables of a partly configured store', () => {
  expect(() => createStoreVerifiers({ APP_STORE_KEY_ID: 'ABC' }, { warn: vi.fn() })).toThrow(
    /APP_STORE_ISSUER_ID/,
  );
});

test('names a key file that holds no key', async () => {
  const filePath = await writeTemporaryFile('not a key');

  expect(() => createStoreVerifiers({ APP_STORE_KEY_FILE: filePath }, { warn: vi.fn() })).toThrow(
    `Cannot read ${filePath}`,
  );
});

test('creates both verifiers from their variables', async () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const serviceAccount = { client_email: 'api@example.com', private_key: 'unused' };
  const environment = {
    PUBLIC_URL: 'https://api.example.com',
    APP_STORE_KEY_FILE: await writeTemporaryFile(
      privateKey.export({ type: 'pkcs8', format: 'pem' }),
    ),
    APP_STORE_KEY_ID: 'ABC',
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_BUNDLE_ID: 'com.example.claims',
    APP_STORE_APP_ID: '123',
    APP_STORE_ROOT_CERTIFICATE_FILE: await writeTemporaryFile(
      createAppStoreSigner().rootCertificate,
    ),
    GOOGLE_PLAY_KEY_FILE: await writeTemporaryFile(JSON.stringify(serviceAccount)),
    GOOGLE_PLAY_PACKAGE_NAME: 'com.example.claims',
    GOOGLE_PLAY_PUSH_EMAIL: 'push@example.com',
  };

  const verifiers = createStoreVerifiers(environment, { warn: vi.fn() });

  expect(Object.keys(verifiers)).toEqual(['app-store', 'google-play']);
});
