import { listLayers } from '@mining-claims/core/layers/catalog';
import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { getProvinceDate } from '@mining-claims/core/provinces/provinces';
import { createTenureProjector, type TenureArea } from '@mining-claims/core/tiles/tenure-overview';
import type { Dependencies } from '../dependencies';
import { listLayerVersions } from '../import/layer-versions';
import type { LayerVersionTable } from '../import/tables';
import { writeDenseFeatureTiles } from './feature-tiles';
import { streamHeldTitles } from './tenure-tile-repository';
import { writeTenureTiles } from './tenure-tiles';
import { createTileSetDirectory, getTileSetDirectory, hasTileSetDirectory } from './tile-files';
import { getTileOrigin, hashLayerDefinition, type TileOrigin } from './tile-origin';
import {
  completeTileSet,
  findCurrentTileSet,
  insertTileSet,
  readLayerSnapshot,
  type TileSet,
} from './tile-set-repository';

type BuildDependencies = Pick<Dependencies, 'database' | 'clock' | 'settings'>;

async function hasUpToDateTileSet(
  { database, settings }: BuildDependencies,
  layer: LayerDefinition,
  version: LayerVersionTable,
): Promise<boolean> {
  const tileSet = await findCurrentTileSet(database, version.province, layer.id);
  return (
    tileSet !== undefined &&
    tileSet.dataVersion >= version.dataVersion &&
    tileSet.definitionHash === hashLayerDefinition(layer) &&
    hasTileSetDirectory(getTileSetDirectory(settings.dataDirectory, tileSet))
  );
}

/** Each build has a directory of its own, whose ID is published only after `writeTiles` ends. */
async function publishTileSet(
  { database, clock, settings }: BuildDependencies,
  layer: LayerDefinition,
  version: LayerVersionTable,
  writeTiles: (tileSet: TileSet, directory: string) => Promise<void>,
): Promise<void> {
  const tileSet = await insertTileSet(
    database,
    version,
    hashLayerDefinition(layer),
    clock.getNow(),
  );
  const directory = getTileSetDirectory(settings.dataDirectory, tileSet);
  await createTileSetDirectory(directory);
  await writeTiles(tileSet, directory);
  await completeTileSet(database, tileSet.id, clock.getNow());
}

async function buildTenureTileSet(
  dependencies: BuildDependencies,
  province: ProvinceCode,
  layer: LayerDefinition,
): Promise<void> {
  const { database, clock } = dependencies;
  const projectTitle = createTenureProjector(getProvinceDate(province, clock.getNow()));
  const areas: TenureArea[] = [];
  const { version } = await readLayerSnapshot(database, province, layer.id, async (snapshot) => {
    for await (const title of streamHeldTitles(snapshot, province, layer.id))
      areas.push(projectTitle(title));
  });
  await publishTileSet(dependencies, layer, version, (_tileSet, directory) =>
    writeTenureTiles(directory, layer, areas),
  );
}

async function buildLayerTiles(
  dependencies: BuildDependencies,
  layer: LayerDefinition,
  version: LayerVersionTable,
): Promise<void> {
  if (await hasUpToDateTileSet(dependencies, layer, version)) return;
  if (getTileOrigin(layer) === 'claims')
    return buildTenureTileSet(dependencies, version.province, layer);
  return publishTileSet(dependencies, layer, version, (tileSet) =>
    writeDenseFeatureTiles(dependencies, layer, tileSet),
  );
}

/** A layer that fails keeps its previous set and does not stop the others. */
async function buildTileSets(
  dependencies: BuildDependencies,
  province: ProvinceCode,
  origins: TileOrigin[],
): Promise<void> {
  const versions = await listLayerVersions(dependencies.database, province);
  const layers = origins.flatMap((origin) =>
    listLayers(province).filter((layer) => getTileOrigin(layer) === origin),
  );
  const failures: Error[] = [];
  for (const layer of layers) {
    const version = versions.find(({ layerId }) => layerId === layer.id);
    if (!version) continue;
    await buildLayerTiles(dependencies, layer, version).catch((cause: Error) =>
      failures.push(new Error(`${layer.id}: ${cause.message}`, { cause })),
    );
  }
  if (failures.length > 0) {
    const causes = failures.map(({ message }) => message).join('; ');
    throw new AggregateError(failures, `The tile build failed in ${province} for ${causes}`);
  }
}

/** Builds a tile set for each tenure layer of `province` whose tiles are behind its data. */
export function buildTenureTiles(
  dependencies: BuildDependencies,
  province: ProvinceCode,
): Promise<void> {
  return buildTileSets(dependencies, province, ['claims']);
}

/** Builds a tile set for each layer of `province` whose tiles are behind its data, tenure first. */
export function buildTiles(dependencies: BuildDependencies, province: ProvinceCode): Promise<void> {
  return buildTileSets(dependencies, province, ['claims', 'features']);
}
