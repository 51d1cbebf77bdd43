import { TabHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";

export function CalendarTab() {
  return (
    <Screen kind="tab">
      <TabHeader title="Calendar" />
    </Screen>
  );
}
