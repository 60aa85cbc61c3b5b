import type { PackFileInfo, PackFiles } from '@mining-claims/core/packs/manifest';
import { openPack } from '@mining-claims/core/packs/pack';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { SqliteDatabase } from '../platform/sqlite';
import { servicesAtom, type AppStore } from '../state/services';
import { listParts } from './pack-parts';
import {
  getPackFileName,
  installedPacksAtom,
  omitKey,
  openPacksAtom,
  pendingPacksAtom,
  type OpenPack,
} from './pack-state';

/** Throws when a file is missing, is damaged or has another format version. */
export async function openPackFiles(store: AppStore, files: PackFiles): Promise<OpenPack> {
  const { packStorage, sqlite } = store.get(servicesAtom);
  const databases: SqliteDatabase[] = [];
  const closeDatabases = async (): Promise<void> => {
    for (const database of databases) await database.close();
  };

  async function openFile(file: PackFileInfo): Promise<SqliteDatabase> {
    const fileName = getPackFileName(file);
    const byteCount = await packStorage.getByteCount(fileName);
    if (byteCount !== file.byteCount)
      throw new Error(`${fileName} must have ${file.byteCount} bytes, received ${byteCount}`);
    const database = await sqlite.openDatabase(fileName, packStorage.getDirectoryUri());
    databases.push(database);
    return database;
  }

  try {
    const readers = {
      tenure: await openFile(files.tenure),
      geology: await openFile(files.geology),
    };
    return { pack: await openPack(readers), close: closeDatabases };
  } catch (error) {
    await closeDatabases();
    throw error;
  }
}

/** Makes `replacement` answer for the province, or no pack if it is null, and closes the previous one. */
export async function replaceOpenPack(
  store: AppStore,
  province: ProvinceCode,
  replacement: OpenPack | null,
): Promise<void> {
  const openPacks = store.get(openPacksAtom);
  store.set(
    openPacksAtom,
    replacement ? { ...openPacks, [province]: replacement } : omitKey(openPacks, province),
  );
  await openPacks[province]?.close();
}

function listFiles(filesByProvince: Partial<Record<ProvinceCode, PackFiles>>): PackFileInfo[] {
  return Object.values(filesByProvince).flatMap(({ tenure, geology }) => [tenure, geology]);
}

/**
 * Deletes the SQLite files and parts that belong to no installed pack and no unfinished download.
 * The download of `cancelledProvince` does not count.
 */
export async function deleteUnusedPackFiles(
  store: AppStore,
  cancelledProvince?: ProvinceCode,
): Promise<void> {
  const { packStorage } = store.get(servicesAtom);
  const fileNames = await packStorage.listFileNames();
  const pendingFiles = listFiles(omitKey(store.get(pendingPacksAtom), cancelledProvince ?? ''));
  const usedNames = [
    ...[...listFiles(store.get(installedPacksAtom)), ...pendingFiles].map(getPackFileName),
    ...pendingFiles.flatMap(listParts).map(({ fileName }) => fileName),
  ];
  for (const fileName of fileNames)
    if (/\.(sqlite|part)$/.test(fileName) && !usedNames.includes(fileName))
      await packStorage.deleteFile(fileName);
}
