import { StackHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";

export function SettingsScreen() {
  return (
    <Screen kind="stack">
      <StackHeader title="Settings" isForm />
    </Screen>
  );
}
