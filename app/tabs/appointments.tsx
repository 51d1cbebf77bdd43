import { TabHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";

export function AppointmentsTab() {
  return (
    <Screen kind="tab">
      <TabHeader title="Appointments" />
    </Screen>
  );
}
