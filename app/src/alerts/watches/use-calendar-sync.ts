import type { ClaimWatch } from '@mining-claims/core/alerts/claim-watch';
import { atom, useAtomValue, useSetAtom, useStore } from 'jotai';
import { useEffect } from 'react';
import { z } from 'zod';
import { useUser } from '../../account/session';
import { createPersistedAtom } from '../../state/persisted-atom';
import { useProvince } from '../../state/province';
import { useServices } from '../../state/services';
import { useToday } from '../../state/use-today';
import { createTaskQueueAtom } from '../task-queue';
import { useAlertPermissions } from '../use-alert-permissions';
import { syncCalendar } from './calendar-events';
import { useWatches } from './use-watches';

const NO_WATCHES: ClaimWatch[] = [];
const syncQueueAtom = createTaskQueueAtom();

/**
 * True from a user's first sync until the events have been removed after the sign-out. iCloud
 * shares the calendar, so a signed-out device must not keep removing another device's events.
 */
const hasEventsAtom = createPersistedAtom('has-calendar-events', z.boolean(), false);

/** Set while the last sync has failed. `retry` runs it again. */
export const calendarFailureAtom = atom<{ retry(): void } | null>(null);

/** Keeps the phone's calendar equal to the user's claim watches, and empties it at sign-out. */
export function useCalendarSync(): void {
  const store = useStore();
  const { calendar } = useServices();
  const enqueueSync = useAtomValue(syncQueueAtom);
  const setFailure = useSetAtom(calendarFailureAtom);
  const today = useToday(useProvince().code);
  const isGranted = useAlertPermissions().permissions?.calendar === 'granted';
  const userWatches = useWatches().data?.claims;
  const isSignedIn = useUser() !== null;
  const watches = isSignedIn ? userWatches : NO_WATCHES;

  useEffect(() => {
    if (!isGranted || !watches) return;
    const syncEvents = async (): Promise<void> => {
      if (isSignedIn) await store.set(hasEventsAtom, true);
      if (store.get(hasEventsAtom)) await syncCalendar(calendar, watches, today);
      if (!isSignedIn) await store.set(hasEventsAtom, false);
    };
    const runSync = (): void =>
      void enqueueSync(syncEvents).then(
        () => setFailure(null),
        () => setFailure({ retry: runSync }),
      );
    runSync();
  }, [isGranted, isSignedIn, watches, today, store, calendar, enqueueSync, setFailure]);
}

export function useIsCalendarSynced(): boolean {
  const hasFailed = useAtomValue(calendarFailureAtom) !== null;
  return useAlertPermissions().permissions?.calendar === 'granted' && !hasFailed;
}
