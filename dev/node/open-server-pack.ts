import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { openPack, type Pack, type SqliteReader } from '@mining-claims/core/packs/pack';
import type { PackFileKind } from '@mining-claims/core/packs/pack-format';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { Dependencies } from '@mining-claims/server/dependencies';
import { findCurrentPackFile } from '@mining-claims/server/packs/pack-file-repository';
import { getPackDirectory, getPackFileName } from '@mining-claims/server/packs/pack-paths';
import { createNodeSqlite } from './node-sqlite';

export async function openPackInDirectory(directory: string): Promise<Pack> {
  const openFile = (kind: PackFileKind): Promise<SqliteReader> =>
    createNodeSqlite(directory).openDatabase(`${kind}.sqlite`);
  return openPack({ tenure: await openFile('tenure'), geology: await openFile('geology') });
}

/** Inflates the province's current pack into a new directory under the data directory. */
export async function extractServerPack(
  { database, settings }: Pick<Dependencies, 'database' | 'settings'>,
  province: ProvinceCode,
): Promise<string> {
  const directory = await mkdtemp(path.join(settings.dataDirectory, 'extracted-'));
  const packDirectory = getPackDirectory(settings.dataDirectory, province);
  for (const kind of ['tenure', 'geology'] as const) {
    const file = await findCurrentPackFile(database, province, kind);
    if (!file) throw new Error(`${province} has no pack file of kind ${kind}`);
    await pipeline(
      createReadStream(path.join(packDirectory, getPackFileName(file.id))),
      createGunzip(),
      createWriteStream(path.join(directory, `${kind}.sqlite`)),
    );
  }
  return directory;
}
