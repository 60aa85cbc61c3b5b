import { writeFile } from 'node:fs';
import { access, mkdir, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Tile } from '@mining-claims/core/tiles/tile-coordinates';
import writeFileAtomic from 'write-file-atomic';
import type { TileSet } from './tile-set-repository';

export type TileSetKey = Pick<TileSet, 'province' | 'layerId' | 'id'>;

/** For small files, this takes less CPU than `node:fs/promises`, which creates a `FileHandle` each. */
const writeFileAsync = promisify(writeFile);

function getTilesDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, 'tiles');
}

/** The name includes the layer, so the ID of a Pro layer's set reads nothing under a free layer. */
export function getTileSetDirectory(
  dataDirectory: string,
  { province, layerId, id }: TileSetKey,
): string {
  return path.join(getTilesDirectory(dataDirectory), `${province}.${layerId}.${id}`);
}

function getTilePath(directory: string, { z, x, y }: Tile): string {
  return path.join(directory, `${z}-${x}-${y}.pbf.gz`);
}

function returnNullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

export async function createTileSetDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
}

export function hasTileSetDirectory(directory: string): Promise<boolean> {
  return access(directory).then(
    () => true,
    () => false,
  );
}

export async function listTileSetDirectories(dataDirectory: string): Promise<string[]> {
  const tilesDirectory = getTilesDirectory(dataDirectory);
  const names = await readdir(tilesDirectory).catch(returnNullIfMissing);
  return (names ?? []).map((name) => path.join(tilesDirectory, name));
}

export function removeTileSetDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true });
}

/** Returns the gzipped tile, or null when the set has no such file. A power failure can leave it empty. */
export function readTileFile(directory: string, tile: Tile): Promise<Buffer | null> {
  return readFile(getTilePath(directory, tile)).catch(returnNullIfMissing);
}

/** Writes into a set that is not published yet, and so has no reader. */
export function writeTileFile(directory: string, tile: Tile, data: Buffer): Promise<void> {
  return writeFileAsync(getTilePath(directory, tile), data);
}

/** Writes into a set that other processes read and write. */
export async function cacheTileFile(directory: string, tile: Tile, data: Buffer): Promise<void> {
  await createTileSetDirectory(directory);
  // During an import, fsync would hold the threads that every other tile's read needs.
  await writeFileAtomic(getTilePath(directory, tile), data, { fsync: false });
}
