import { PROVINCE_CODES } from '@mining-claims/core/provinces/province-config';
import type { AppStore } from '../state/services';
import { openPackFiles, replaceOpenPack } from './pack-files';
import { installedPacksAtom } from './pack-state';

/** A pack that cannot be opened does not stop the app: the Offline packs screen reports it. */
export async function loadPacks(store: AppStore): Promise<void> {
  for (const province of PROVINCE_CODES) {
    const files = store.get(installedPacksAtom)[province];
    if (!files) continue;
    const openPack = await openPackFiles(store, files).catch(() => null);
    await replaceOpenPack(store, province, openPack);
  }
}
