import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativePushService } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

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

test('creates the channel for the prompt on Android only', async () => {
  await createNativePushService().requestPermission();

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ ios: [], android: ['alerts'] }));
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
