import { useAtomValue, useStore } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useSWRConfig } from 'swr';
import { connectionAtom } from '../state/services';
import { pauseDownload, pauseForMobileData, runningDownloadsAtom } from './downloads';
import { hasSlowReplyAtom, probeServer } from './server-speed';

const PROBE_INTERVAL_MS = 20_000;

/** Returns to the server once it is fast again, and keeps downloads off mobile data. */
export function PackEffects(): ReactNode {
  const store = useStore();
  const { mutate } = useSWRConfig();
  const { isOnline, isMetered } = useAtomValue(connectionAtom);
  const hasSlowReply = useAtomValue(hasSlowReplyAtom);

  useEffect(() => {
    // The next connection is judged afresh.
    if (!isOnline) store.set(hasSlowReplyAtom, false);
    if (!isOnline || !hasSlowReply) return;
    const interval = setInterval(async () => {
      if (AppState.currentState === 'background') return;
      // What the pack answered in the meantime may be out of date.
      if (await probeServer(store)) await mutate(() => true);
    }, PROBE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [store, mutate, isOnline, hasSlowReply]);

  useEffect(() => {
    if (isMetered) pauseForMobileData(store);
  }, [store, isMetered]);

  useEffect(
    () => () => {
      for (const id of Object.keys(store.get(runningDownloadsAtom))) void pauseDownload(store, id);
    },
    [store],
  );

  return null;
}
