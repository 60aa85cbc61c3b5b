import type { PackFileInfo, PackFiles } from '@mining-claims/core/packs/manifest';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { servicesAtom, type AppStore } from '../state/services';
import { clearProgress, pauseDownload, startDownload, type DownloadTask } from './downloads';
import { inflatePack } from './inflate-pack';
import { deleteUnusedPackFiles, openPackFiles, replaceOpenPack } from './pack-files';
import { installedPacksAtom, omitKey, openPacksAtom, pendingPacksAtom } from './pack-state';
import { transferPack } from './transfer-pack';

/** Returns those of `files` that are not part of `usableFiles`, the pack that is open. */
export function listMissingFiles(
  files: PackFiles,
  usableFiles: PackFiles | undefined,
): PackFileInfo[] {
  return [files.tenure, files.geology].filter(({ kind, id }) => usableFiles?.[kind].id !== id);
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
  task: DownloadTask,
): Promise<void> {
  const { packStorage } = store.get(servicesAtom);
  await store.set(pendingPacksAtom, (packs) => ({ ...packs, [province]: files }));
  await deleteUnusedPackFiles(store);

  const usableFiles = store.get(openPacksAtom)[province] && store.get(installedPacksAtom)[province];
  const missingFiles = listMissingFiles(files, usableFiles);
  await transferPack(store, province, missingFiles, task);
  await inflatePack(packStorage, missingFiles, task);
  await installPack(store, province, files);
}

/** Starts or resumes. The installed pack answers until every one of `files` has been verified. */
export function startPackDownload(store: AppStore, province: ProvinceCode, files: PackFiles): void {
  startDownload(store, province, (task) => downloadPack(store, province, files, task));
}

/** Discards the unfinished download, and keeps the installed pack. */
export async function cancelPackDownload(store: AppStore, province: ProvinceCode): Promise<void> {
  await pauseDownload(store, province);
  // The record goes last, so that a failure can be retried.
  await deleteUnusedPackFiles(store, province);
  await store.set(pendingPacksAtom, (packs) => omitKey(packs, province));
  await clearProgress(store, province);
}

export async function deletePack(store: AppStore, province: ProvinceCode): Promise<void> {
  await cancelPackDownload(store, province);
  await store.set(installedPacksAtom, (packs) => omitKey(packs, province));
  await replaceOpenPack(store, province, null);
  await deleteUnusedPackFiles(store);
}
