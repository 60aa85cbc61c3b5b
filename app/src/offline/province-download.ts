import { inflateChunk } from '@mining-claims/core/packs/inflate-chunk';
import {
  CHUNK_BYTE_COUNT,
  countDownloadBytes,
  countInstalledBytes,
  sumByteCounts,
  type PackFileInfo,
  type PackFiles,
} from '@mining-claims/core/packs/manifest';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { servicesAtom, type AppStore } from '../state/services';
import {
  assertFreeSpace,
  clearProgress,
  DownloadError,
  pauseDownload,
  requestWithRetries,
  startDownload,
  type DownloadTask,
} from './downloads';
import { deleteUnusedPackFiles, openPackFiles, replaceOpenPack } from './pack-files';
import {
  getPackFileName,
  installedPacksAtom,
  omitKey,
  openPacksAtom,
  pendingPacksAtom,
} from './pack-state';

/** Returns those of `files` that are not part of `usableFiles`, the pack that is open. */
export function listMissingFiles(
  files: PackFiles,
  usableFiles: PackFiles | undefined,
): PackFileInfo[] {
  return [files.tenure, files.geology].filter(({ kind, id }) => usableFiles?.[kind].id !== id);
}

/** Continues from the last whole chunk on the disk. Holds two chunks in memory at most. */
async function downloadFile(
  store: AppStore,
  province: ProvinceCode,
  file: PackFileInfo,
  signal: AbortSignal,
  onProgress: (downloadedByteCount: number) => void,
): Promise<void> {
  const { packStorage } = store.get(servicesAtom);
  const fileName = getPackFileName(file);
  const chunkCount = file.chunkByteCounts.length;
  const getOffset = (index: number): number => sumByteCounts(file.chunkByteCounts.slice(0, index));

  async function requestChunk(index: number): Promise<Uint8Array> {
    if (index === chunkCount) return new Uint8Array();
    const headers = { range: `bytes=${getOffset(index)}-${getOffset(index + 1) - 1}` };
    const path = `/provinces/${province}/pack/files/${file.id}`;
    return requestWithRetries(store, path, { headers, signal });
  }

  async function writeChunk(index: number, bytes: Uint8Array): Promise<void> {
    const chunk = inflateChunk(file, index, bytes);
    if (!chunk) throw new DownloadError('corrupt', `Chunk ${index} of ${fileName} is damaged`);
    await packStorage.writeBytes(fileName, index * CHUNK_BYTE_COUNT, chunk);
    onProgress(getOffset(index + 1));
  }

  const savedByteCount = await packStorage.getByteCount(fileName);
  const firstIndex =
    savedByteCount >= file.byteCount ? chunkCount : Math.floor(savedByteCount / CHUNK_BYTE_COUNT);
  onProgress(getOffset(firstIndex));
  let bytes = await requestChunk(firstIndex);
  for (let index = firstIndex; index < chunkCount; index++) {
    // The next chunk arrives while this one is inflated. A failure of its request is thrown below.
    const nextRequest = requestChunk(index + 1);
    nextRequest.catch(() => {});
    await writeChunk(index, bytes);
    bytes = await nextRequest;
  }

  const md5 = await packStorage.computeMd5(fileName);
  if (md5 !== file.md5) {
    await packStorage.deleteFile(fileName);
    throw new DownloadError(
      'corrupt',
      `The MD5 of ${fileName} must be ${file.md5}, received ${md5}`,
    );
  }
}

async function installPack(
  store: AppStore,
  province: ProvinceCode,
  files: PackFiles,
): Promise<void> {
  const openPack = await openPackFiles(store, files);
  try {
    await store.set(installedPacksAtom, (packs) => ({ ...packs, [province]: files }));
  } finally {
    // The atom has the new value even when the storage failed, and the old files are then kept.
    await replaceOpenPack(store, province, openPack);
  }
  await store.set(pendingPacksAtom, (packs) => omitKey(packs, province));
  await deleteUnusedPackFiles(store);
}

async function downloadPack(
  store: AppStore,
  province: ProvinceCode,
  files: PackFiles,
  { signal, reportProgress }: DownloadTask,
): Promise<void> {
  const { packStorage } = store.get(servicesAtom);
  await store.set(pendingPacksAtom, (packs) => ({ ...packs, [province]: files }));
  await deleteUnusedPackFiles(store);

  const usableFiles = store.get(openPacksAtom)[province] && store.get(installedPacksAtom)[province];
  const missingFiles = listMissingFiles(files, usableFiles);
  const savedByteCounts = await Promise.all(
    missingFiles.map((file) => packStorage.getByteCount(getPackFileName(file))),
  );
  await assertFreeSpace(store, countInstalledBytes(missingFiles) - sumByteCounts(savedByteCounts));

  const totalByteCount = countDownloadBytes(missingFiles);
  for (const [index, file] of missingFiles.entries()) {
    const earlierByteCount = countDownloadBytes(missingFiles.slice(0, index));
    await downloadFile(store, province, file, signal, (byteCount) =>
      reportProgress((earlierByteCount + byteCount) / totalByteCount),
    );
  }
  await installPack(store, province, files);
}

/** Starts or resumes. The installed pack answers until every one of `files` has been verified. */
export function startPackDownload(store: AppStore, province: ProvinceCode, files: PackFiles): void {
  startDownload(store, province, (task) => downloadPack(store, province, files, task));
}

/** Discards the unfinished download, and keeps the installed pack. */
export async function cancelPackDownload(store: AppStore, province: ProvinceCode): Promise<void> {
  await pauseDownload(store, province);
  await store.set(pendingPacksAtom, (packs) => omitKey(packs, province));
  await clearProgress(store, province);
  await deleteUnusedPackFiles(store);
}

export async function deletePack(store: AppStore, province: ProvinceCode): Promise<void> {
  await cancelPackDownload(store, province);
  await store.set(installedPacksAtom, (packs) => omitKey(packs, province));
  await replaceOpenPack(store, province, null);
  await deleteUnusedPackFiles(store);
}
