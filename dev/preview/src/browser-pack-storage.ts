import type { PackStorage } from '@mining-claims/app/src/platform/pack-storage';
import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type * as MapLibre from 'maplibre-gl';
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
    async writeBytes(fileName, offset, bytes) {
      const head = (await readFile(getPath(fileName))).slice(0, offset);
      await writeBrowserFile(getPath(fileName), new Blob([head, bytes as Uint8Array<ArrayBuffer>]));
    },
    async computeMd5(fileName) {
      const file = await readFile(getPath(fileName));
      return bytesToHex(md5(new Uint8Array(await file.arrayBuffer())));
    },
    deleteFile: (fileName) => deleteBrowserFile(getPath(fileName)),
  };
}
