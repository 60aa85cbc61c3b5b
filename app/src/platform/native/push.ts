import { ALERT_CHANNEL_ID, type PushToken } from '@mining-claims/core/alerts/push';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushService } from '../push';

function toPushToken({ data }: Notifications.DevicePushToken): PushToken {
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(data) };
}

/** Android 13 and later show the permission prompt only once a channel exists. */
async function createAlertChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: 'Claim and open ground alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createNativePushService(): PushService {
  // Without a handler, a push that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      // Android 13 and later report `denied` before the first prompt.
      return status === 'denied' && canAskAgain ? 'undetermined' : status;
    },

    async requestPermission() {
      await createAlertChannel();
      return (await Notifications.requestPermissionsAsync()).status;
    },

    async getToken() {
      await createAlertChannel();
      return toPushToken(await Notifications.getDevicePushTokenAsync());
    },

    async revokeToken() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    subscribeToToken(listener) {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(toPushToken(token)),
      );
      return () => subscription.remove();
    },

    subscribeToArrivals(listener) {
      const subscription = Notifications.addNotificationReceivedListener(() => listener());
      return () => subscription.remove();
    },

    subscribeToTaps(listener) {
      function reportTap(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}
