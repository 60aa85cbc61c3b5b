import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { atom, useAtomValue } from 'jotai';
import { z } from 'zod';
import { apiAtom } from '../api/use-api';
import { connectionAtom, type AppStore } from '../state/services';
import { packDateAtom } from './pack-state';

/** A server whose `/health` takes longer than this is not waited for when a pack can answer. */
const PROBE_TIMEOUT_MS = 2000;

/** Set by a failed request or a slow probe. While it is set, a pack answers and the server is not asked. */
export const hasSlowReplyAtom = atom(false);

const isServerSlowAtom = atom((get) => get(hasSlowReplyAtom) && get(packDateAtom) !== undefined);

/** True while the current province's pack is answering for a slow or failing server. */
export function useIsServerSlow(): boolean {
  return useAtomValue(isServerSlowAtom);
}

const answeringPackDateAtom = atom((get) =>
  get(hasSlowReplyAtom) || !get(connectionAtom).isOnline ? get(packDateAtom) : undefined,
);

/** Returns the date of the pack's claims while the pack answers for the current province. */
export function useAnsweringPackDate(): CalendarDate | undefined {
  return useAtomValue(answeringPackDateAtom);
}

/** Clears `hasSlowReplyAtom` if the server answers in time, and says whether it did. */
export async function probeServer(store: AppStore): Promise<boolean> {
  const isFast = await store
    .get(apiAtom)
    .request('/health', z.unknown(), { timeoutMs: PROBE_TIMEOUT_MS, isAnonymous: true })
    .then(
      () => true,
      () => false,
    );
  if (isFast) store.set(hasSlowReplyAtom, false);
  return isFast;
}
