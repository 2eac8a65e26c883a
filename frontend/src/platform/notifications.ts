import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  Notifier,
  Permission,
} from './notification-types';

const channelId = 'care';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android asks for permission only once the app has a channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Family Care',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Permission {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

function summaryOf({
  identifier,
  content,
}: Notifications.NotificationRequest): Pick<LocalNotification, 'id' | 'data'> {
  const data = (content.data ?? {}) as LocalNotification['data'];
  return { id: identifier, data };
}

export const notifier: Notifier = {
  ringsWhenClosed: true,

  async permission() {
    await createChannel();
    return toPermission(await Notifications.getPermissionsAsync());
  },

  async askPermission() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async post({ id, ...content }, date) {
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    const atOnce = Platform.OS === 'android' ? { channelId } : null;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { ...content, sound: true },
      trigger: date ? { type, date, channelId } : atOnce,
    });
  },

  async pending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(summaryOf);
  },

  async shownIds() {
    const shown = await Notifications.getPresentedNotificationsAsync();
    return shown.map(({ request }) => request.identifier);
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  listen(handler) {
    function open({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      handler({ ...summaryOf(notification.request), opened: true });
    }
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(open),
      Notifications.addNotificationReceivedListener(({ request }) =>
        handler({ ...summaryOf(request), opened: false }),
      ),
    ];
    // The tap that launched the app came before any listener.
    const launch = Notifications.getLastNotificationResponse();
    if (launch) open(launch);
    return () => subscriptions.forEach((each) => each.remove());
  },
};
