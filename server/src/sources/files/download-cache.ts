import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

export interface DownloadCache {
  /** Returns the path of the stored edition. Otherwise it calls `download`, and stores that file. */
  getFile(download: () => Promise<string>): Promise<string>;
  clear(): Promise<void>;
}

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Holds one edition of `url`, identified by `fingerprint`. */
export function openDownloadCache(
  downloadDirectory: string,
  url: string,
  fingerprint: string,
): DownloadCache {
  const urlDirectory = path.join(downloadDirectory, hashText(url));
  const cachedPath = path.join(urlDirectory, hashText(fingerprint));
  const clearCache = (): Promise<void> => rm(urlDirectory, { recursive: true, force: true });
  return {
    clear: clearCache,
    async getFile(download) {
      if (existsSync(cachedPath)) return cachedPath;
      const downloadedPath = await download();
      await clearCache();
      await mkdir(urlDirectory, { recursive: true });
      // The rename is atomic, so a killed process leaves no partial file under the final name.
      const partialPath = path.join(urlDirectory, randomUUID());
      await copyFile(downloadedPath, partialPath);
      await rename(partialPath, cachedPath);
      return downloadedPath;
    },
  };
}
