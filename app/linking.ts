import type { LinkingOptions } from "@react-navigation/native";
import { Platform } from "react-native";

import type { StackParams } from "@/lib/routes";

/** The browser's addresses. The API has the root, so they all stand under /app/. */
export const LINKING: LinkingOptions<StackParams> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  config: {
    path: "app",
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Calendar: "calendar",
          Appointments: "appointments",
          Clients: "clients",
          Services: "services",
          Wallet: "wallet",
        },
      },
      Settings: "settings",
      NewAppointment: "appointments/new",
      Appointment: "appointments/:id",
      ImportContacts: "clients/import",
      Client: "clients/:id",
    },
  },
};

/** Whoever signs in next starts at the calendar, and not at the address where the last account left off. */
export function forgetAddress(): void {
  if (LINKING.enabled) history.replaceState(null, "", "/app/");
}
