import { create } from "zustand";

export const OFFLINE = "Offline — read only";

interface Connection {
  /** The last call got no answer. The next refresh that gets one clears it. */
  isOffline: boolean;
  refreshedAt: number | null;
}

export const useConnection = create<Connection>(() => ({ isOffline: false, refreshedAt: null }));
