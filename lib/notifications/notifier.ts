export interface NotificationText {
  title: string;
  body: string;
}

export interface OwnerNotification {
  appointmentId: string;
  fireAt: number;
  text: NotificationText;
}

/** While it is "askable" the system will show its question. Once "denied", only its settings can change that. */
export type Permission = "granted" | "askable" | "denied" | "unavailable";

/** The device's local notifications, at most one for each appointment. */
export interface Notifier {
  /** Replaces the one that the appointment had. */
  schedule(appointmentId: string, fireAt: number, text: NotificationText): Promise<void>;
  cancel(appointmentId: string): Promise<void>;
  /** The appointments that have one waiting, from this run of the app or an earlier one. */
  pendingIds(): Promise<string[]>;
  /** Removes those that wait and those on show. */
  clear(): Promise<void>;
  permission(): Promise<Permission>;
  askPermission(): Promise<void>;
  /** Tells of each tap once, the one that started the app included, until the result is called. */
  onTap(listener: (appointmentId: string) => void): () => void;
}
