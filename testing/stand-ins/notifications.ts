import { Platform } from "react-native";

import { ask, reportOf, undecidedPermission } from "./permission";

const IOS_PENDING_LIMIT = 64;

const listeners = new Set<(response) => void>();

const fresh = () => ({
  permission: undecidedPermission(),
  /** The scheduled requests, and those on the lock screen, by identifier. */
  pending: new Map(),
  presented: new Map(),
  channels: new Map(),
  handler: undefined,
  lastResponse: null,
});

/** The system's side of expo-notifications. */
export const notificationCentre = {
  ...fresh(),
  reset: () => Object.assign(notificationCentre, fresh(), { handler: notificationCentre.handler }),

  /** When an appointment's notification will show, as an ISO instant, or undefined if it has none. */
  timeOf: (appointmentId) => notificationCentre.pending.get(appointmentId)?.firesAt,

  deliver(identifier) {
    notificationCentre.presented.set(identifier, notificationCentre.pending.get(identifier));
    notificationCentre.pending.delete(identifier);
  },

  tap(identifier) {
    const { request } = notificationCentre.presented.get(identifier);
    notificationCentre.presented.delete(identifier);
    notificationCentre.lastResponse = { notification: { date: Date.now(), request } };
    for (const listener of listeners) listener(notificationCentre.lastResponse);
  },
};

export const { SchedulableTriggerInputTypes } = jest.requireActual("expo-notifications/build/Notifications.types");
export const { AndroidImportance } = jest.requireActual("expo-notifications/build/NotificationChannelManager.types");

export async function getPermissionsAsync() {
  const report = reportOf(notificationCentre.permission);
  // Android 13 reports a permission that it has yet to ask for as denied.
  return Platform.OS === "android" && !report.granted ? { ...report, status: "denied" } : report;
}

export const requestPermissionsAsync = async () => ask(notificationCentre.permission);

export const setNotificationHandler = (handler) => void (notificationCentre.handler = handler);
export const setNotificationChannelAsync = async (id, channel) => void notificationCentre.channels.set(id, channel);

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  const { pending, channels } = notificationCentre;
  const seconds = (trigger.date - Date.now()) / 1000;
  if (Platform.OS === "ios" && seconds <= 0) throw new Error("time interval must be greater than 0");
  if (Platform.OS === "ios" && !pending.has(identifier) && pending.size >= IOS_PENDING_LIMIT) return identifier;

  // iOS turns a date into an interval from now, and gives only that interval back.
  const channelId = channels.has(trigger.channelId) ? trigger.channelId : null;
  const stored = Platform.select({
    ios: { type: "timeInterval", seconds, repeats: false },
    android: { type: "date", value: trigger.date, repeats: false, channelId },
  });
  const request = { identifier, content: JSON.parse(JSON.stringify(content)), trigger: stored };
  pending.set(identifier, { request, firesAt: new Date(trigger.date).toISOString() });
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () =>
  [...notificationCentre.pending.values()].map(({ request }) => request);
export const cancelScheduledNotificationAsync = async (id) => void notificationCentre.pending.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => notificationCentre.pending.clear();
export const dismissAllNotificationsAsync = async () => notificationCentre.presented.clear();

export const getLastNotificationResponse = () => notificationCentre.lastResponse;
export const clearLastNotificationResponse = () => void (notificationCentre.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
