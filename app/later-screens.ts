/** Every screen but the calendar. In a browser they form one script, which loads after the first screen is drawn. */

// Other modules run on first use, but building the schemas is too slow to wait for the first tap.
import "@/core/schemas/appointments";

export { AppointmentScreen } from "./screens/appointment";
export { ClientScreen } from "./screens/client";
export { FirstLoadScreen } from "./screens/first-load";
export { ImportContactsScreen } from "./screens/import-contacts";
export { NewAppointmentScreen } from "./screens/new-appointment";
export { SettingsScreen } from "./screens/settings";
export { SetupScreen } from "./screens/setup";
export { WelcomeScreen } from "./screens/welcome";
export { AppointmentsTab } from "./tabs/appointments";
export { ClientsTab } from "./tabs/clients";
export { ServicesTab } from "./tabs/services";
export { WalletTab } from "./tabs/wallet";
