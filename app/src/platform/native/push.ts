import {
  ALERT_CHANNEL_ID_PREFIX,
  getAlertChannelId,
  type PushToken,
} from '@mining-claims/core/alerts/push';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushService } from '../push';

/** expo-notifications posts a push to this channel when the channel that it names does not exist. */
const FALLBACK_CHANNEL_ID = 'expo_notifications_fallback_notification_channel';

function toPushToken({ data }: Notifications.DevicePushToken): PushToken {
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(data) };
}

/** Leaves only the channel of `userId`, so that any other push goes to the muted fallback channel. */
async function updateChannels(userId: string | null): Promise<void> {
  await Notifications.setNotificationChannelAsync(FALLBACK_CHANNEL_ID, {
    name: 'Signed-out accounts',
    importance: Notifications.AndroidImportance.NONE,
  });
  const userChannelId = userId === null ? null : getAlertChannelId(userId);
  if (userChannelId !== null)
    await Notifications.setNotificationChannelAsync(userChannelId, {
      name: 'Claim and open ground alerts',
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  for (const { id } of await Notifications.getNotificationChannelsAsync())
    if (id.startsWith(ALERT_CHANNEL_ID_PREFIX) && id !== userChannelId)
      await Notifications.deleteNotificationChannelAsync(id);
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

    requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,

    async setRecipient(userId) {
      if (Platform.OS === 'android') await updateChannels(userId);
    },

    getToken: async () => toPushToken(await Notifications.getDevicePushTokenAsync()),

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
