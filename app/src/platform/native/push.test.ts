import { readFileSync } from 'node:fs';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativePushService } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelsAsync: jest.fn(async () => [
    { id: 'alerts-first-user' },
    { id: 'alerts-second-user' },
    { id: 'expo_notifications_fallback_notification_channel' },
  ]),
  deleteNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const FALLBACK_CHANNEL_ID = 'expo_notifications_fallback_notification_channel';

beforeEach(() => jest.clearAllMocks());

test('returns the raw device token with the platform', async () => {
  expect(await createNativePushService().getToken()).toEqual({
    platform: Platform.OS,
    token: 'device-token',
  });
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('reads denied with canAskAgain %s as %s', async (canAskAgain, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });

  expect(await createNativePushService().getPermission()).toBe(expected);
});

test('creates the recipient’s channel and a muted fallback channel, on Android only', async () => {
  await createNativePushService().setRecipient('first-user');

  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({
      ios: [],
      android: [
        [FALLBACK_CHANNEL_ID, { importance: 2 }],
        ['alerts-first-user', { importance: 6 }],
      ],
    }),
  );
});

test.each([
  ['first-user', ['alerts-second-user']],
  [null, ['alerts-first-user', 'alerts-second-user']],
])('with recipient %s, deletes the Android channels %j', async (userId, channelIds) => {
  await createNativePushService().setRecipient(userId);

  expect(Notifications.deleteNotificationChannelAsync.mock.calls.flat()).toEqual(
    Platform.select({ ios: [], android: channelIds }),
  );
});

// The ID is not exported, so an upgrade could change it unnoticed.
test('mutes the channel ID that the installed expo-notifications falls back to', () => {
  const builderPath =
    require.resolve('expo-notifications/android/src/main/java/expo/modules/notifications/notifications/presentation/builders/BaseNotificationBuilder.kt');

  expect(readFileSync(builderPath, 'utf8')).toContain(
    `FALLBACK_CHANNEL_ID = "${FALLBACK_CHANNEL_ID}"`,
  );
});

test('shows a push that arrives in the foreground', async () => {
  createNativePushService();

  const [handler] = Notifications.setNotificationHandler.mock.calls[0];

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('reports the tap that started the app, and clears it for the next subscriber', () => {
  const data = { target: { type: 'watches' } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data } } },
  });
  const listener = jest.fn();

  createNativePushService().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[data]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('clears the displayed notifications even when the token cannot be deleted', async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('No network'));

  await expect(createNativePushService().revokeToken()).rejects.toThrow('No network');

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
