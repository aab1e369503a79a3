import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../locales/i18n.js';

const CHANNEL_ID = 'nudges';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

/** Android 13 shows its permission dialog only once a channel exists. */
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('nudges.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

/** Resolves to `granted`, `denied`, or `undetermined` while the system can still ask. */
async function getPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission() {
  await createChannel();
  await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true, allowBadge: false },
  });
}

/** Replaces a scheduled nudge with the same `id`. Without permission it does nothing. */
async function schedule({ id, title, body, url, scheduledFor }) {
  if ((await getPermission()) !== 'granted') return;
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { url } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(scheduledFor),
      channelId: CHANNEL_ID,
    },
  });
}

async function listScheduledIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

/** Calls `listener` once with the URL of each tapped nudge, also of one that launched the app. */
function subscribeToOpens(listener) {
  function handleResponse(response) {
    const url = response?.notification.request.content.data?.url;
    if (!url) return;
    Notifications.clearLastNotificationResponse();
    listener(url);
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** The `NudgeSender`, on local notifications. A nudge is `{ id, title, body, url, scheduledFor }`. */
export function createNudgeSender() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  return {
    getPermission,
    requestPermission,
    schedule,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    listScheduledIds,
    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),
    subscribeToOpens,
  };
}
