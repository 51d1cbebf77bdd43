import type { NavigatorScreenParams } from "@react-navigation/native";

import type { Day } from "@/core/dates";

export type CalendarView = "day" | "week" | "month";

export type BookingStep = "client" | "services" | "time" | "summary";

export type TabParams = {
  Calendar: { view?: CalendarView; date?: Day } | undefined;
  Appointments: undefined;
  Clients: undefined;
  Services: undefined;
  Wallet: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Settings: undefined;
  /** `start` is an ISO instant; `day` only opens the suggestions there; `repeat` is the appointment to book again. */
  NewAppointment: { start?: string; day?: Day; clientId?: string; repeat?: string } | undefined;
  Appointment: { id: string; step?: BookingStep };
  Client: { id: string };
  ImportContacts: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how `useNavigation` gets its types
    interface RootParamList extends StackParams {}
  }
}
