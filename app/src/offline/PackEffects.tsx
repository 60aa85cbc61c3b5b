import { atom, useAtomValue, useStore } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useSWRConfig } from 'swr';
import { connectionAtom, useIsOnline, useServices } from '../state/services';
import {
  abortDownloads,
  pauseForMobileData,
  progressAtom,
  runningDownloadsAtom,
} from './downloads';
import { resumeDownloads } from './resume-downloads';
import { hasSlowReplyAtom, probeServer } from './server-speed';

const RETRY_INTERVAL_MS = 20_000;

/** A transfer that waits for a connection must not keep the screen on. */
const isDownloadActiveAtom = atom((get) =>
  Object.keys(get(runningDownloadsAtom)).some(
    (id) => get(connectionAtom).isOnline || get(progressAtom)[id]?.phase === 'installing',
  ),
);

/** Calls `retry` at intervals in the foreground, and on a return to it. Returns the cleanup. */
function scheduleRetries(retry: () => void): () => void {
  const retryInForeground = (): void => {
    if (AppState.currentState !== 'background') retry();
  };
  const interval = setInterval(retryInForeground, RETRY_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') retry();
  });
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns to the server once it is fast again. */
function useServerRecovery(): void {
  const store = useStore();
  const { mutate } = useSWRConfig();
  const isOnline = useIsOnline();
  const hasSlowReply = useAtomValue(hasSlowReplyAtom);

  useEffect(() => {
    // A new connection is not assumed to be slow.
    if (!isOnline) store.set(hasSlowReplyAtom, false);
    else if (hasSlowReply) return scheduleRetries(() => void probeServer(store));
  }, [store, isOnline, hasSlowReply]);

  useEffect(
    () =>
      store.sub(hasSlowReplyAtom, () => {
        // What the pack answered in the meantime may be out of date.
        if (!store.get(hasSlowReplyAtom) && store.get(connectionAtom).isOnline)
          void mutate(() => true);
      }),
    [store, mutate],
  );
}

/** Keeps downloads off mobile data, and resumes them after an interruption. */
function useDownloadRecovery(): void {
  const store = useStore();
  const { isOnline, isMetered } = useAtomValue(connectionAtom);

  useEffect(() => {
    if (isMetered) pauseForMobileData(store);
    resumeDownloads(store);
    return scheduleRetries(() => resumeDownloads(store));
  }, [store, isOnline, isMetered]);

  useEffect(() => () => abortDownloads(store), [store]);
}

/** Android stops a download soon after the screen locks, and iOS stops its installation. */
function useScreenOnWhileDownloading(): void {
  const { system } = useServices();
  const isDownloadActive = useAtomValue(isDownloadActiveAtom);
  useEffect(() => {
    if (!isDownloadActive) return;
    system.setScreenKeptOn(true).catch(console.warn);
    return () => void system.setScreenKeptOn(false).catch(console.warn);
  }, [system, isDownloadActive]);
}

export function PackEffects(): ReactNode {
  useServerRecovery();
  useDownloadRecovery();
  useScreenOnWhileDownloading();
  return null;
}
