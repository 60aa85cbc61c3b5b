import { offlineManager, OfflinePackDownloadState } from '@rnmapbox/maps';
import type { MapRegion, OfflineMaps } from '../offline-maps';

type ProgressListener = Parameters<typeof offlineManager.subscribe>[1];
type ErrorListener = Parameters<typeof offlineManager.subscribe>[2];

/** `createPack` throws for a name that exists, so an earlier download is resumed instead. */
async function startDownload(
  { name, styleUrl, tilesetUrls, bounds, minZoom, maxZoom }: MapRegion,
  onProgress: ProgressListener,
  onError: ErrorListener,
): Promise<void> {
  const pack = await offlineManager.getPack(name);
  if (pack) {
    await offlineManager.subscribe(name, onProgress, onError);
    return pack.resume();
  }
  const [west, south, east, north] = bounds;
  const corners: [number[], number[]] = [
    [east, north],
    [west, south],
  ];
  return offlineManager.createPack(
    { name, styleURL: styleUrl, tilesets: tilesetUrls, bounds: corners, minZoom, maxZoom },
    onProgress,
    onError,
  );
}

function waitForDownload(
  region: MapRegion,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<number> {
  const { name } = region;
  return new Promise((resolve, reject) => {
    const onAbort = (): void => reject(new Error(`The download of region ${name} was aborted`));
    const onError: ErrorListener = (_pack, { message }) =>
      reject(new Error(`Region ${name} failed: ${message}`));
    const onStatus: ProgressListener = (_pack, status) => {
      if (status.state !== OfflinePackDownloadState.Complete)
        return onProgress((status.percentage ?? 0) / 100);
      if (status.requiredResourceCount > 0) return resolve(status.completedResourceSize);
      // Both platforms report 0 of 0 resources as complete, and the library then unsubscribes.
      Promise.resolve()
        .then(() => offlineManager.subscribe(name, onStatus, onError))
        .catch(reject);
    };
    startDownload(region, onStatus, onError).then(() => {
      if (signal.aborted) onAbort();
      else signal.addEventListener('abort', onAbort);
    }, reject);
  });
}

export function createNativeOfflineMaps(): OfflineMaps {
  return {
    async downloadRegion(region, onProgress, signal) {
      try {
        return await waitForDownload(region, onProgress, signal);
      } finally {
        offlineManager.unsubscribe(region.name);
        if (signal.aborted) await (await offlineManager.getPack(region.name))?.pause();
      }
    },
    deleteRegion: (name) => offlineManager.deletePack(name),
  };
}
