import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { createPush } from './push';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'es' }] }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const data = { requestId: 'r1', screen: 'Observations' };
const response = { notification: { request: { identifier: 'n1', content: { data } } } };

test('Expo Go has no push', () => {
  isRunningInExpoGo.mockReturnValueOnce(true);
  expect(createPush()).toBeNull();
});

test("the service's channel exists before permission is requested", async () => {
  let channelId;
  Notifications.setNotificationChannelAsync.mockImplementationOnce(async (id) => {
    channelId = await Promise.resolve(id);
  });
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => ({
    granted: channelId === 'default',
  }));
  expect(await createPush().requestPermission()).toBe('granted');
});

test.each([
  ['undetermined', true],
  ['denied', false],
])('a missing permission is %s when canAskAgain is %s', async (expected, canAskAgain) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain });
  expect(await createPush().getPermission()).toBe(expected);
});

test('an unreachable push service gives no token', async () => {
  Notifications.getExpoPushTokenAsync.mockRejectedValueOnce(new Error('Network error'));
  expect(await createPush().getToken()).toBeNull();
});

test('a tap that starts the app is reported once, even if it also arrives as an event', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();
  createPush().onTap(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.calls[0];
  emitResponse(response);
  expect(listener.mock.calls).toEqual([[data]]);
});

test('a reported tap is cleared, so the next start does not replay it', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  createPush().onTap(jest.fn());
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
