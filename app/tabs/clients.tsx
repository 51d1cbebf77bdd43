import { TabHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";

export function ClientsTab() {
  return (
    <Screen kind="tab">
      <TabHeader title="Clients" />
    </Screen>
  );
}
