import type { PackStorage } from '@mining-claims/app/src/platform/pack-storage';
import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type * as MapLibre from 'maplibre-gl';
import { downloadWithFetch } from '../../stand-ins/download-with-fetch';
import {
  deleteBrowserFile,
  listBrowserFiles,
  readBrowserFile,
  writeBrowserFile,
} from './browser-files';

/** Stands in for `file://`, in the map's tile URLs and in the paths of the browser's files. */
const PROTOCOL = 'phone';
const DIRECTORY_URI = `${PROTOCOL}://packs`;

function getPath(fileName: string): string {
  return `${DIRECTORY_URI}/${fileName}`;
}

async function readFile(path: string): Promise<Blob> {
  return (await readBrowserFile(path)) ?? new Blob();
}

async function readBytes(fileName: string): Promise<Uint8Array> {
  return new Uint8Array(await (await readFile(getPath(fileName))).arrayBuffer());
}

async function writeBytes(fileName: string, offset: number, bytes: Uint8Array): Promise<void> {
  const head = (await readFile(getPath(fileName))).slice(0, offset);
  await writeBrowserFile(getPath(fileName), new Blob([head, bytes as Uint8Array<ArrayBuffer>]));
}

export function createBrowserPackStorage(maplibre: typeof MapLibre): PackStorage {
  // MapLibre draws an empty image as a transparent tile.
  maplibre.addProtocol(PROTOCOL, async ({ url }) => ({
    data: await (await readFile(url)).arrayBuffer(),
  }));
  return {
    getDirectoryUri: () => DIRECTORY_URI,
    async getFreeByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    listFileNames: async () =>
      (await listBrowserFiles(DIRECTORY_URI)).map((path) => path.slice(getPath('').length)),
    getByteCount: async (fileName) => (await readFile(getPath(fileName))).size,
    readBytes,
    downloadFile: async (fileName, request) =>
      writeBytes(fileName, 0, await downloadWithFetch(fetch, request)),
    writeBytes,
    computeMd5: async (fileName) => bytesToHex(md5(await readBytes(fileName))),
    deleteFile: (fileName) => deleteBrowserFile(getPath(fileName)),
  };
}
