import { createHash } from 'node:crypto';
import { existsSync, mkdirSync } from 'node:fs';
import { open, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { PackStorage } from '@mining-claims/app/src/platform/pack-storage';
import type { PlatformServices } from '@mining-claims/app/src/platform/platform-services';
import { downloadWithFetch } from '../stand-ins/download-with-fetch';

const FREE_BYTE_COUNT = 32_000_000_000;

/** The phone's pack directory for tests, under `phoneDirectory`. Its free space is constant. */
export function createNodePackStorage(
  phoneDirectory: string,
  fetch: PlatformServices['fetch'],
): PackStorage {
  const directory = path.join(phoneDirectory, 'packs');
  mkdirSync(directory, { recursive: true });
  const getPath = (fileName: string): string => path.join(directory, fileName);
  return {
    getDirectoryUri: () => pathToFileURL(directory).href,
    getFreeByteCount: async () => FREE_BYTE_COUNT,
    listFileNames: () => readdir(directory),
    getByteCount: async (fileName) =>
      existsSync(getPath(fileName)) ? (await stat(getPath(fileName))).size : 0,
    readBytes: (fileName) => readFile(getPath(fileName)),
    downloadFile: async (fileName, request) =>
      writeFile(getPath(fileName), await downloadWithFetch(fetch, request)),
    async writeBytes(fileName, offset, bytes) {
      const handle = await open(getPath(fileName), offset === 0 ? 'w' : 'r+');
      await handle.write(bytes, 0, bytes.length, offset).finally(() => handle.close());
    },
    computeMd5: async (fileName) =>
      createHash('md5')
        .update(await readFile(getPath(fileName)))
        .digest('hex'),
    deleteFile: (fileName) => rm(getPath(fileName), { force: true }),
  };
}
