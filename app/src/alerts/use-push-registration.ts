import { useStore } from 'jotai';
import useSWR, { type SWRResponse } from 'swr';
import { useUser } from '../account/session';
import { useServices } from '../state/services';
import { registerPushToken, removeStalePushRegistration } from './push-registration';
import { useAlertPermissions } from './use-alert-permissions';

/** Keeps the phone and the server's registration in step with the user, at each start, return and reconnection. */
export function usePushRegistration(): SWRResponse<void> {
  const store = useStore();
  const { push } = useServices();
  const userId = useUser()?.id ?? null;
  const isGranted = useAlertPermissions().permissions?.push === 'granted';
  return useSWR(
    ['push-registration', userId, isGranted],
    async () => {
      // First, since it needs no network. Android 13 also needs a channel to show its prompt.
      await push.setRecipient(userId);
      await removeStalePushRegistration(store, userId);
      if (userId !== null && isGranted)
        await registerPushToken(store, userId, await push.getToken());
    },
    { dedupingInterval: 0 },
  );
}
