import { isRunningInExpoGo } from 'expo';
import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import type { Push, PushPermission } from './device';
import { withTimeout } from './with-timeout';

/** The service names this channel in each message. */
const CHANNEL_ID = 'default';

export function createPush(): Push | null {
  if (isRunningInExpoGo()) return null;

  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
  const channelCreation = Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    // The name shows in the system's settings, so it follows the system's language.
    name: getLocales()[0].languageCode === 'en' ? 'Request status' : 'Estado de su solicitud',
    importance: Notifications.AndroidImportance.HIGH,
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await channelCreation;
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    getToken: () =>
      withTimeout(Notifications.getExpoPushTokenAsync())
        .then((token) => token.data)
        .catch(() => null),
    async unregister() {
      await Promise.allSettled([
        Notifications.dismissAllNotificationsAsync(),
        Notifications.unregisterForNotificationsAsync(),
      ]);
    },
    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener(() => listener());
      return () => subscription.remove();
    },
    onTap: subscribeToTaps,
  };
}

function subscribeToTaps(listener: (data: unknown) => void): () => void {
  let lastIdentifier: string | undefined;

  // A tap that starts the app can arrive as the last response, as an event, or as both.
  function reportTap(response: Notifications.NotificationResponse | null): void {
    const request = response?.notification.request;
    if (!request) return;
    Notifications.clearLastNotificationResponse();
    if (request.identifier !== lastIdentifier) listener(request.content.data);
    lastIdentifier = request.identifier;
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  reportTap(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

function convertPermission(response: { granted: boolean; canAskAgain: boolean }): PushPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}
