import type { Notifier, OwnerNotification, Permission } from "./notifier";

/** A notifier that keeps what is scheduled and never shows it. */
export function createMemoryNotifier(permission: Permission = "granted") {
  const pending = new Map<string, OwnerNotification>();
  const notifier: Notifier = {
    schedule: async (appointmentId, fireAt, text) => void pending.set(appointmentId, { appointmentId, fireAt, text }),
    cancel: async (appointmentId) => void pending.delete(appointmentId),
    pendingIds: async () => [...pending.keys()],
    clear: async () => pending.clear(),
    permission: async () => permission,
    askPermission: async () => undefined,
    onTap: () => () => undefined,
  };
  return { ...notifier, pending };
}
