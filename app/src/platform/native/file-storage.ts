import { Directory, File, Paths } from 'expo-file-system';
import type { FileStorage } from '../file-storage';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function createFile(file: File, content: string | Uint8Array): File {
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

async function moveFile(source: File, destination: File): Promise<void> {
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

export function createNativeFileStorage(): FileStorage {
  return {
    async findUri(path) {
      const file = getFile(path);
      return file.exists ? file.uri : null;
    },
    async readFile(path) {
      const file = getFile(path);
      return file.exists ? file.bytes() : null;
    },
    async writeFile(path, bytes) {
      await moveFile(createFile(getFile(`${path}.partial`), bytes), getFile(path));
    },
    importFile: (sourceUri, path) => moveFile(new File(sourceUri), getFile(path)),
    async listFiles(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      const entries = directory.exists ? directory.list() : [];
      return entries
        .filter((entry) => entry instanceof File)
        .map((file) => `${directoryPath}/${file.name}`);
    },
    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
    // On Android, react-native-share can share files of the cache directory but not of the document directory.
    writeCacheFile: async (fileName, content) =>
      createFile(new File(Paths.cache, 'shared', fileName), content).uri,
  };
}
