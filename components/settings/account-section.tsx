import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/card";
import { DeleteButton } from "@/components/ui/delete-button";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { deleteAccount, signOut } from "@/lib/session/actions";
import { useSession } from "@/lib/session/store";

export function AccountSection() {
  const account = useSession((session) => session.account);
  const { run } = useAction();
  return (
    <Section title="Account">
      <Text>
        Signed in as {account?.email}
        <Text tone="muted"> on {account?.serverUrl}</Text>
      </Text>
      <Button label="Sign out" kind="neutral" icon="logout" onPress={() => run(signOut)} />
      <DeleteButton
        label="Delete account"
        title="Delete your account?"
        message="Your business goes with it: every client, appointment, service and transaction. This can't be undone."
        action="Delete everything"
        onDelete={deleteAccount}
      />
    </Section>
  );
}
