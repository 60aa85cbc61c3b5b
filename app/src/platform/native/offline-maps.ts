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

export function createNativeOfflineMaps(): OfflineMaps {
  return {
    async downloadRegion(region, onProgress, signal) {
      let onAbort = (): void => {};
      try {
        return await new Promise<number>((resolve, reject) => {
          onAbort = () => reject(new Error(`The download of region ${region.name} was aborted`));
          startDownload(
            region,
            (_pack, { state, percentage, completedResourceSize }) => {
              if (state === OfflinePackDownloadState.Complete) resolve(completedResourceSize);
              else onProgress((percentage ?? 0) / 100);
            },
            (_pack, { message }) => reject(new Error(`Region ${region.name} failed: ${message}`)),
          ).then(() => {
            if (signal.aborted) onAbort();
            else signal.addEventListener('abort', onAbort);
          }, reject);
        });
      } finally {
        signal.removeEventListener('abort', onAbort);
        offlineManager.unsubscribe(region.name);
        if (signal.aborted) await (await offlineManager.getPack(region.name))?.pause();
      }
    },
    deleteRegion: (name) => offlineManager.deletePack(name),
  };
}
