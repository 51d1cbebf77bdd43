import { addNetworkStateListener } from "expo-network";
import { useEffect } from "react";
import { AppState } from "react-native";

import { refresh } from "@/lib/cache/sync";
import { useConnection } from "@/lib/connection";
import { useSession } from "@/lib/session/store";

const INTERVAL_MS = 30_000;
/** A server that was down comes back without any event from the network. */
const OFFLINE_INTERVAL_MS = 5_000;

/** Refreshes the cache at sign-in, on return to the foreground, when the network changes, and by the clock. */
export function useRefreshing(): void {
  const token = useSession((session) => session.token);
  const isOffline = useConnection((connection) => connection.isOffline);

  useEffect(() => {
    if (!token) return;
    void refresh();
    const subscriptions = [
      AppState.addEventListener("change", (state) => state === "active" && void refresh()),
      // Android also tells of each change in the signal, so only news that contradicts the last call counts.
      addNetworkStateListener(
        ({ isConnected }) => isConnected === useConnection.getState().isOffline && void refresh(),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [token]);

  useEffect(() => {
    if (!token) return;
    const refreshIfVisible = () => AppState.currentState !== "background" && void refresh();
    const timer = setInterval(refreshIfVisible, isOffline ? OFFLINE_INTERVAL_MS : INTERVAL_MS);
    return () => clearInterval(timer);
  }, [token, isOffline]);
}
