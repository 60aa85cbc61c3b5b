import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileRequest, PackStorage } from '../pack-storage';

function getDirectory(): Directory {
  return new Directory(Paths.document, 'packs');
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

/** iOS runs the task in a background `URLSession`. Android runs it while the process runs. */
function downloadFile(
  fileName: string,
  { url, headers, signal, onProgress }: FileRequest,
): Promise<void> {
  return new Promise((resolve, reject) => {
    // On Android, a task that is cancelled between two reads never settles.
    signal.addEventListener('abort', () =>
      reject(new Error(`The download of ${fileName} was aborted`)),
    );
    File.createDownloadTask(url, getFile(fileName), {
      headers,
      signal,
      sessionType: 'background',
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    })
      .downloadAsync()
      .then(() => resolve(), reject);
  });
}

export function createNativePackStorage(): PackStorage {
  return {
    getDirectoryUri: () => getDirectory().uri.replace(/\/$/, ''),
    getFreeByteCount: async () => Paths.availableDiskSpace,
    async listFileNames() {
      const directory = getDirectory();
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    async getByteCount(fileName) {
      const file = getFile(fileName);
      return file.exists ? file.size : 0;
    },
    readBytes: (fileName) => getFile(fileName).bytes(),
    downloadFile,
    async writeBytes(fileName, offset, bytes) {
      const file = getFile(fileName);
      if (offset === 0) file.create({ intermediates: true, overwrite: true });
      const handle = file.open(FileMode.ReadWrite);
      try {
        handle.offset = offset;
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },
    // The asynchronous `getInfoAsync` of the legacy API reads the whole file into memory on iOS.
    computeMd5: async (fileName) => getFile(fileName).md5 ?? '',
    async deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },
  };
}
