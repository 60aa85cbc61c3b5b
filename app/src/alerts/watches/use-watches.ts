import { watchesSchema, type Watches } from '@mining-claims/core/alerts/watches';
import { useAtom, useAtomValue } from 'jotai';
import { useEffect } from 'react';
import type { SWRResponse } from 'swr';
import { z } from 'zod';
import { useUser } from '../../account/session';
import { createPersistedAtom } from '../../state/persisted-atom';
import { useAlertQuery } from '../use-alert-query';

const storedWatchesAtom = createPersistedAtom(
  'watches',
  z.object({ userId: z.string(), watches: watchesSchema }).nullable(),
  null,
);

/** Returns the user's watches, starting with those that the phone last saw. */
export function useWatches(): SWRResponse<Watches> {
  const stored = useAtomValue(storedWatchesAtom);
  const userId = useUser()?.id;
  const fallback = stored && stored.userId === userId ? stored.watches : undefined;
  return useAlertQuery('/watches', watchesSchema, fallback);
}

/** Stores each answer of the server for a start without a signal, and erases it at sign-out. */
export function useWatchPersistence(): void {
  const [stored, setStored] = useAtom(storedWatchesAtom);
  const userId = useUser()?.id;
  const watches = useWatches().data;
  useEffect(() => {
    if (watches === stored?.watches) return;
    // The server has the watches, so a copy that cannot be written loses nothing.
    setStored(userId && watches ? { userId, watches } : null).catch(console.warn);
  }, [userId, watches, stored, setStored]);
}
