import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { notifier } from "@/lib/device/notifier";
import { keepNotificationsInStep, wipeNotifications } from "@/lib/notifications/sync";
import { useSession } from "@/lib/session/store";

/** Call once the session is restored. Notifications name clients, so they go whenever the token does. */
export function useOwnerNotifications(): void {
  const token = useSession((session) => session.token);
  useEffect(() => (token ? keepNotificationsInStep() : wipeNotifications()), [token]);
}

/** Opens the appointment of a notification that is tapped. */
export function useNotificationTaps(): void {
  const navigation = useNavigation();
  useEffect(() => notifier.onTap((id) => navigation.navigate("Appointment", { id })), [navigation]);
}
