import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { Notifier } from "../notifications/notifier";

const CHANNEL = "appointments";

// Without a handler, one that comes while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows a notification, and asks for permission, only once the app has a channel. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  const channel = { name: "Upcoming appointments", importance: Notifications.AndroidImportance.HIGH };
  await Notifications.setNotificationChannelAsync(CHANNEL, channel);
}

/** A notification's identifier is its appointment's id. */
export const notifier: Notifier = {
  async schedule(appointmentId, fireAt, text) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: appointmentId,
      content: { ...text, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL },
    });
  },

  cancel: (appointmentId) => Notifications.cancelScheduledNotificationAsync(appointmentId),

  pendingIds: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  async clear() {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  async permission() {
    // Android 13 says "denied" before it has ever asked, and `granted` while notifications are switched off.
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === "granted") return "granted";
    return canAskAgain && !granted ? "askable" : "denied";
  },

  async askPermission() {
    await openChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  onTap(listener) {
    function open(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    open(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
