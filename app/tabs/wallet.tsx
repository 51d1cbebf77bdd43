import { TabHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";

export function WalletTab() {
  return (
    <Screen kind="tab">
      <TabHeader title="Wallet" />
    </Screen>
  );
}
