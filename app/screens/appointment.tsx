import { StackHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";

export function AppointmentScreen() {
  return (
    <Screen kind="stack">
      <StackHeader title="Appointment" isForm />
    </Screen>
  );
}
export const NewAppointmentScreen = AppointmentScreen;
