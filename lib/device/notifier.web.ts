import { createMemoryNotifier } from "../notifications/memory-notifier";
import type { Notifier } from "../notifications/notifier";

/** A closed page can't show a notification without a push service. */
export const notifier: Notifier = createMemoryNotifier("unavailable");
