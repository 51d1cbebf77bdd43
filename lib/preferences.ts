import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { files } from "./device/files";
import { defaultServerUrl } from "./device/server-url";
import type { CalendarView } from "./routes";

interface Preferences {
  serverUrl: string;
  calendarView: CalendarView;
  hasAskedToNotify: boolean;
}

/** What this device remembers whoever is signed in. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ serverUrl: defaultServerUrl, calendarView: "day", hasAskedToNotify: false }), {
    name: "preferences",
    skipHydration: true,
    storage: createJSONStorage(() => ({
      getItem: async (name) => (await files.read(name)) ?? null,
      setItem: files.write,
      removeItem: files.remove,
    })),
    // An address that was never changed keeps following the app's configuration.
    partialize: ({ serverUrl, ...others }) => (serverUrl === defaultServerUrl ? others : { serverUrl, ...others }),
  }),
);
