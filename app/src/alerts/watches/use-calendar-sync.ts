import type { ClaimWatch } from '@mining-claims/core/alerts/claim-watch';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { useUser } from '../../account/session';
import { useProvince } from '../../state/province';
import { useServices } from '../../state/services';
import { useToday } from '../../state/use-today';
import { createTaskQueueAtom } from '../task-queue';
import { useAlertPermissions } from '../use-alert-permissions';
import { syncCalendar } from './calendar-events';
import { useWatches } from './use-watches';

const NO_WATCHES: ClaimWatch[] = [];
const syncQueueAtom = createTaskQueueAtom();

/** Set while the last sync has failed. `retry` runs it again. */
export const calendarFailureAtom = atom<{ retry(): void } | null>(null);

/** Keeps the phone's calendar equal to the user's claim watches, and empties it at sign-out. */
export function useCalendarSync(): void {
  const { calendar } = useServices();
  const enqueueSync = useAtomValue(syncQueueAtom);
  const setFailure = useSetAtom(calendarFailureAtom);
  const today = useToday(useProvince().code);
  const isGranted = useAlertPermissions().permissions?.calendar === 'granted';
  const userWatches = useWatches().data?.claims;
  const watches = useUser() ? userWatches : NO_WATCHES;

  useEffect(() => {
    if (!isGranted || !watches) return;
    const runSync = (): void =>
      void enqueueSync(() => syncCalendar(calendar, watches, today)).then(
        () => setFailure(null),
        () => setFailure({ retry: runSync }),
      );
    runSync();
  }, [isGranted, watches, today, calendar, enqueueSync, setFailure]);
}

export function useIsCalendarSynced(): boolean {
  const hasFailed = useAtomValue(calendarFailureAtom) !== null;
  return useAlertPermissions().permissions?.calendar === 'granted' && !hasFailed;
}
