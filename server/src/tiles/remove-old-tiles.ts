import type { Dependencies } from '../dependencies';
import { getTileSetDirectory, listTileSetDirectories, removeTileSetDirectory } from './tile-files';
import { deleteTileSetsBefore, listTileSets } from './tile-set-repository';

/** How long a superseded or unfinished set is kept. Its URLs then answer from the current set. */
const RETENTION_MS = 2 * 86_400_000;

export async function removeOldTiles({
  database,
  clock,
  settings: { dataDirectory },
}: Pick<Dependencies, 'database' | 'clock' | 'settings'>): Promise<void> {
  await deleteTileSetsBefore(database, new Date(clock.getNow().getTime() - RETENTION_MS));
  // Directories are listed before rows, so a build that starts in between is not removed.
  const directories = await listTileSetDirectories(dataDirectory);
  const tileSets = await listTileSets(database);
  const retainedDirectories = new Set(
    tileSets.map((tileSet) => getTileSetDirectory(dataDirectory, tileSet)),
  );
  for (const directory of directories)
    if (!retainedDirectories.has(directory)) await removeTileSetDirectory(directory);
}
