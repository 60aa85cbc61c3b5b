import { atom, useAtomValue } from 'jotai';
import { z } from 'zod';
import { apiAtom } from '../api/use-api';
import { currentProvinceAtom } from '../state/province';
import type { AppStore } from '../state/services';
import { readablePacksAtom } from './pack-state';

/** A reply that takes longer than this is not waited for when a pack can answer. */
export const SLOW_REPLY_MS = 2000;

/** Set by a slow or failed request. While it is set, a pack answers without asking the server. */
export const hasSlowReplyAtom = atom(false);

const isServerSlowAtom = atom((get) => {
  const province = get(currentProvinceAtom);
  return get(hasSlowReplyAtom) && province !== null && province in get(readablePacksAtom);
});

/** True while the current province's pack is answering for a slow or failing server. */
export function useIsServerSlow(): boolean {
  return useAtomValue(isServerSlowAtom);
}

/** Clears `hasSlowReplyAtom` if the server answers in time, and says whether it did. */
export async function probeServer(store: AppStore): Promise<boolean> {
  const isFast = await store
    .get(apiAtom)
    .request('/health', z.unknown(), { timeoutMs: SLOW_REPLY_MS, isAnonymous: true })
    .then(
      () => true,
      () => false,
    );
  if (isFast) store.set(hasSlowReplyAtom, false);
  return isFast;
}
