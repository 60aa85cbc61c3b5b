import { pushDataSchema } from '@mining-claims/core/alerts/push';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { userAtom } from '../account/session';
import { useServices } from '../state/services';
import { registerPushToken } from './push-registration';
import { useAlertPermissions } from './use-alert-permissions';
import { useRefreshAlertQueries } from './use-alert-query';
import { useOpenAlertTarget } from './use-open-alert-target';
import { usePushRegistration } from './use-push-registration';
import { useCalendarSync } from './watches/use-calendar-sync';
import { useWatchPersistence } from './watches/use-watches';

function usePushListeners(): void {
  const store = useStore();
  const { push } = useServices();
  const openTarget = useOpenAlertTarget();
  const refreshQueries = useRefreshAlertQueries();

  useEffect(
    () =>
      push.subscribeToToken((token) => {
        const user = store.get(userAtom);
        // `usePushRegistration` repeats a registration that fails here.
        if (user) void Promise.allSettled([registerPushToken(store, user.id, token)]);
      }),
    [push, store],
  );

  useEffect(() => push.subscribeToArrivals(() => void refreshQueries()), [push, refreshQueries]);

  useEffect(
    () =>
      push.subscribeToTaps((data) => {
        const pushData = pushDataSchema.safeParse(data).data;
        if (!pushData || pushData.userId !== store.get(userAtom)?.id) return;
        void refreshQueries();
        openTarget(pushData.target);
      }),
    [push, store, openTarget, refreshQueries],
  );
}

/** Keeps the push registration, the stored watches and the calendar current, and opens tapped pushes. */
export function AlertEffects(): ReactNode {
  const navigation = useNavigation();
  const { reloadPermissions } = useAlertPermissions();
  // Another screen, such as Settings, may have been granted a permission.
  useEffect(
    () => navigation.addListener('state', () => void reloadPermissions()),
    [navigation, reloadPermissions],
  );
  usePushRegistration();
  usePushListeners();
  useWatchPersistence();
  useCalendarSync();
  return null;
}
