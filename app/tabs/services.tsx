import { TabHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";

export function ServicesTab() {
  return (
    <Screen kind="tab">
      <TabHeader title="Services" />
    </Screen>
  );
}
