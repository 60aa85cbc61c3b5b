import type { FileStorage } from '@mining-claims/app/src/platform/file-storage';
import {
  deleteBrowserFile,
  listBrowserFiles,
  readBrowserFile,
  writeBrowserFile,
} from './browser-files';

export const browserFileStorage: FileStorage = {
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
  // The fragment carries the file's name to the download.
  writeCacheFile: async (fileName, content) =>
    `${URL.createObjectURL(new Blob([content.slice()]))}#${fileName}`,
};
