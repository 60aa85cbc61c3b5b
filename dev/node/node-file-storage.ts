import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileStorage } from '@mining-claims/app/src/platform/file-storage';

function createParentDirectory(filePath: string): string {
  mkdirSync(path.dirname(filePath), { recursive: true });
  return filePath;
}

/** The phone's files for tests and benchmarks, under `phoneDirectory`. */
export function createNodeFileStorage(phoneDirectory: string): FileStorage {
  const resolvePath = (relativePath: string): string =>
    path.join(phoneDirectory, 'documents', relativePath);
  const hasFile = (relativePath: string): boolean => existsSync(resolvePath(relativePath));
  return {
    findUri: async (file) => (hasFile(file) ? pathToFileURL(resolvePath(file)).href : null),
    readFile: async (file) => (hasFile(file) ? readFileSync(resolvePath(file)) : null),
    writeFile: async (file, bytes) =>
      writeFileSync(createParentDirectory(resolvePath(file)), bytes),
    importFile: async (sourceUri, file) =>
      renameSync(fileURLToPath(sourceUri), createParentDirectory(resolvePath(file))),
    listFiles: async (directory) =>
      hasFile(directory)
        ? readdirSync(resolvePath(directory)).map((name) => `${directory}/${name}`)
        : [],
    deleteFile: async (file) => rmSync(resolvePath(file), { force: true }),
    async writeCacheFile(fileName, content) {
      const filePath = createParentDirectory(path.join(phoneDirectory, 'cache', fileName));
      writeFileSync(filePath, content);
      return pathToFileURL(filePath).href;
    },
  };
}
