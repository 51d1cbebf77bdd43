import { AppState } from "react-native";
import { create } from "zustand";

import { useCache } from "../cache/store";
import { useConnection } from "../connection";
import { reportError } from "../device/crash-reports";
import { notifier } from "../device/notifier";
import { oneAtATime } from "../one-at-a-time";
import { usePreferences } from "../preferences";
import { useSession } from "../session/store";
import type { Permission } from "./notifier";
import { reconcilerFor } from "./reconcile";
import { wantedNotifications } from "./wanted";

export const useNotifying = create<{ permission?: Permission }>(() => ({}));

const reconcile = reconcilerFor(notifier);

/** A wipe waits for the scheduling before it, so that nothing lands after it. */
const inTurn = oneAtATime();

let isSyncWaiting = false;

async function sync(): Promise<void> {
  isSyncWaiting = false;
  const permission = await notifier.permission();
  useNotifying.setState({ permission });

  const cache = useCache.getState();
  // Until the diary is loaded, what an earlier run scheduled is the best that is known.
  if (permission === "unavailable" || !useSession.getState().token || !cache.business) return;
  const wanted = wantedNotifications(cache.business, cache, Date.now());
  await reconcile(permission === "granted" ? wanted : []);

  // The question makes sense only once there is a job to be reminded of. After a no, only Settings asks again.
  if (permission === "askable" && wanted.length > 0 && !usePreferences.getState().hasAskedToNotify) askToNotify();
}

function syncSoon(): void {
  if (isSyncWaiting) return;
  isSyncWaiting = true;
  inTurn(sync).catch(reportError);
}

export function askToNotify(): void {
  usePreferences.setState({ hasAskedToNotify: true });
  notifier.askPermission().then(syncSoon, reportError);
}

/** Follows every change, refresh and return to the foreground, until the result is called. */
export function keepNotificationsInStep(): () => void {
  syncSoon();
  const foreground = AppState.addEventListener("change", (state) => state === "active" && syncSoon());
  const subscriptions = [useCache.subscribe(syncSoon), useConnection.subscribe(syncSoon), () => foreground.remove()];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export function wipeNotifications(): void {
  inTurn(notifier.clear).catch(reportError);
}
