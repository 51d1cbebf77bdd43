import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/card";
import { confirm } from "@/components/ui/dialog";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { deleteAccount, signOut } from "@/lib/session/actions";
import { useSession } from "@/lib/session/store";

async function confirmAndDelete(): Promise<void> {
  const isSure = await confirm({
    title: "Delete your account?",
    message: "Your business goes with it: every client, appointment, service and transaction. This can't be undone.",
    action: "Delete everything",
    destructive: true,
  });
  if (isSure) await deleteAccount();
}

export function AccountSection() {
  const account = useSession((session) => session.account);
  const { run, isBusy } = useAction();
  return (
    <Section title="Account">
      <Text>
        Signed in as {account?.email}
        <Text tone="muted"> on {account?.serverUrl}</Text>
      </Text>
      <Button label="Sign out" kind="neutral" icon="logout" onPress={() => run(signOut)} />
      <Button label="Delete account" kind="danger" busy={isBusy} onPress={() => run(confirmAndDelete)} />
    </Section>
  );
}
