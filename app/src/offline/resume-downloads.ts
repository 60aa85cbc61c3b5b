import { PROVINCE_CODES } from '@mining-claims/core/provinces/province-config';
import { connectionAtom, type AppStore } from '../state/services';
import { progressAtom, type StopReason } from './downloads';
import { startAreaDownload } from './lidar-download';
import { lidarAreasAtom, pendingPacksAtom } from './pack-state';
import { startPackDownload } from './province-download';

/** Null is a download that was running when the app was closed. The others wait for the user. */
const TRANSIENT_STOP_REASONS: (StopReason | null)[] = [null, 'network', 'mobile-data'];

function mayResume(store: AppStore, id: string): boolean {
  const progress = store.get(progressAtom)[id];
  if (!progress || !TRANSIENT_STOP_REASONS.includes(progress.stopReason)) return false;
  const { isOnline, isMetered } = store.get(connectionAtom);
  return progress.phase === 'installing' || (isOnline && (!isMetered || progress.allowsMobileData));
}

/** Starts each interrupted download that the current connection allows. Running ones are left alone. */
export function resumeDownloads(store: AppStore): void {
  for (const province of PROVINCE_CODES) {
    const files = store.get(pendingPacksAtom)[province];
    if (files && mayResume(store, province)) startPackDownload(store, province, files);
  }
  for (const { id } of store.get(lidarAreasAtom))
    if (mayResume(store, id)) startAreaDownload(store, id);
}
