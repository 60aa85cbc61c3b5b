import type { FileStorage } from '@mining-claims/app/src/platform/file-storage';
import type { BaseStandIns } from '../../stand-ins/create-base-stand-ins';
import {
  deleteBrowserFile,
  listBrowserFiles,
  readBrowserFile,
  writeBrowserFile,
} from './browser-files';

export const createBrowserFileStorage: (standIns: BaseStandIns) => FileStorage = () => ({
  async findUri(path) {
    const file = await readBrowserFile(path);
    return file && URL.createObjectURL(file);
  },
  async readFile(path) {
    const file = await readBrowserFile(path);
    return file && new Uint8Array(await file.arrayBuffer());
  },
  writeFile: (path, bytes) => writeBrowserFile(path, new Blob([bytes.slice()])),
  importFile: async (sourceUri, path) =>
    writeBrowserFile(path, await (await fetch(sourceUri)).blob()),
  listFiles: listBrowserFiles,
  deleteFile: deleteBrowserFile,
  writeCacheFile: async (_fileName, content) => URL.createObjectURL(new Blob([content.slice()])),
});
