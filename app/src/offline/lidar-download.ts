import { listLidarTiles } from '@mining-claims/core/packs/lidar-area';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { Tile } from '@mining-claims/core/tiles/tile-coordinates';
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
import { listMapRegions } from './map-regions';
import { lidarAreasAtom, type LidarArea } from './pack-state';

/** The server fetches each image from its publisher, who states no limit for bulk use. */
const CONCURRENT_TILE_COUNT = 3;
/** The part of the progress bar that the images take when base maps follow. */
const TILE_PROGRESS_SHARE = 0.7;

/** Areas share their files, so that one map source draws all those of a province. */
export function getLidarFileTemplate(province: ProvinceCode): string {
  return `lidar-${province}-{z}-{x}-{y}.png`;
}

function fillTemplate(template: string, { z, x, y }: Tile): string {
  return template.replace('{z}', `${z}`).replace('{x}', `${x}`).replace('{y}', `${y}`);
}

function listFileNames({ province, bounds, tilePath }: LidarArea): string[] {
  const tiles = tilePath === null ? [] : listLidarTiles(province, bounds);
  return tiles.map((tile) => fillTemplate(getLidarFileTemplate(province), tile));
}

function updateArea(store: AppStore, id: string, change: Partial<LidarArea>): Promise<void> {
  return store.set(lidarAreasAtom, (areas) =>
    areas.map((area) => (area.id === id ? { ...area, ...change } : area)),
  );
}

/** The count is stored after each batch, so an image that was cut short is written again. */
async function downloadTiles(
  store: AppStore,
  area: LidarArea,
  tilePath: string,
  { signal, reportProgress }: DownloadTask,
): Promise<void> {
  const { packStorage } = store.get(servicesAtom);
  const tiles = listLidarTiles(area.province, area.bounds);
  let { savedTileCount, tileByteCount } = area;
  while (savedTileCount < tiles.length) {
    const images = await Promise.all(
      tiles.slice(savedTileCount, savedTileCount + CONCURRENT_TILE_COUNT).map(async (tile) => ({
        fileName: fillTemplate(getLidarFileTemplate(area.province), tile),
        bytes: await requestWithRetries(store, fillTemplate(tilePath, tile), { signal }),
      })),
    );
    for (const { fileName, bytes } of images) {
      await assertFreeSpace(store, bytes.length);
      // A tile outside the province has no content.
      if (bytes.length > 0) await packStorage.writeBytes(fileName, 0, bytes);
      tileByteCount += bytes.length;
    }
    savedTileCount += images.length;
    await updateArea(store, area.id, { savedTileCount, tileByteCount });
    reportProgress(savedTileCount / tiles.length);
  }
}

async function downloadBaseMaps(
  store: AppStore,
  area: LidarArea,
  { signal, reportProgress }: DownloadTask,
): Promise<void> {
  const { offlineMaps } = store.get(servicesAtom);
  const regions = listMapRegions(area);
  await assertFreeSpace(store, 0);
  // The regions share most of their tiles, so the largest is the best measure of them all.
  let baseMapByteCount = 0;
  for (const [index, region] of regions.entries()) {
    const byteCount = await offlineMaps
      .downloadRegion(region, (part) => reportProgress((index + part) / regions.length), signal)
      .catch((error: Error) => {
        throw new DownloadError('base-maps', error.message);
      });
    baseMapByteCount = Math.max(baseMapByteCount, byteCount);
  }
  await updateArea(store, area.id, { baseMapByteCount });
}

function limitProgress(task: DownloadTask, start: number, end: number): DownloadTask {
  return { ...task, reportProgress: (part) => task.reportProgress(start + part * (end - start)) };
}

/** Starts or resumes the download of an area that is in `lidarAreasAtom`. */
export function startAreaDownload(store: AppStore, areaId: string): void {
  const area = store.get(lidarAreasAtom).find(({ id }) => id === areaId);
  if (!area) return;
  startDownload(store, areaId, async (task) => {
    let tileShare = 0;
    if (area.tilePath !== null) {
      tileShare = area.includesBaseMaps ? TILE_PROGRESS_SHARE : 1;
      await downloadTiles(store, area, area.tilePath, limitProgress(task, 0, tileShare));
    }
    if (area.includesBaseMaps)
      await downloadBaseMaps(store, area, limitProgress(task, tileShare, 1));
    await updateArea(store, areaId, { isReady: true });
  });
}

type NewArea = Omit<LidarArea, 'savedTileCount' | 'tileByteCount' | 'baseMapByteCount' | 'isReady'>;

export async function addArea(store: AppStore, newArea: NewArea): Promise<void> {
  const area = {
    ...newArea,
    savedTileCount: 0,
    tileByteCount: 0,
    baseMapByteCount: 0,
    isReady: false,
  };
  await store.set(lidarAreasAtom, (areas) => [...areas, area]);
  startAreaDownload(store, area.id);
}

/** Keeps the images that another area also covers. The record goes last, so a failure can be retried. */
export async function deleteArea(store: AppStore, area: LidarArea): Promise<void> {
  const { packStorage, offlineMaps } = store.get(servicesAtom);
  const removeArea = (areas: LidarArea[]): LidarArea[] => areas.filter(({ id }) => id !== area.id);
  await pauseDownload(store, area.id);
  await updateArea(store, area.id, { isReady: false, savedTileCount: 0, tileByteCount: 0 });
  const sharedNames = new Set(removeArea(store.get(lidarAreasAtom)).flatMap(listFileNames));
  for (const fileName of listFileNames(area))
    if (!sharedNames.has(fileName)) await packStorage.deleteFile(fileName);
  if (area.includesBaseMaps)
    for (const { name } of listMapRegions(area)) await offlineMaps.deleteRegion(name);
  await store.set(lidarAreasAtom, removeArea);
  await clearProgress(store, area.id);
}
