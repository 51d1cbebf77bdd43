import { Button } from "@/components/ui/button";
import { Box } from "@/components/ui/elements";
import { EmptyState, Loading } from "@/components/ui/empty-state";
import { Screen, ScrollBody } from "@/components/ui/screen";
import { useAction } from "@/hooks/use-action";
import { refresh } from "@/lib/cache/sync";
import { useConnection } from "@/lib/connection";
import { signOut } from "@/lib/session/actions";

/** Shown while a signed-in device has no copy of the business yet. */
export function FirstLoadScreen() {
  const isOffline = useConnection((connection) => connection.isOffline);
  const { run, isBusy } = useAction();
  if (!isOffline) return <Loading />;

  return (
    <Screen kind="stack">
      <ScrollBody>
        <EmptyState
          icon="cloud-off"
          title="Can't reach the server"
          hint="This device has no copy of your diary yet. It loads as soon as the connection is back."
        />
        <Box className="gap-2">
          <Button label="Try again" busy={isBusy} onPress={() => run(refresh)} />
          <Button label="Sign out" kind="plain" onPress={signOut} />
        </Box>
      </ScrollBody>
    </Screen>
  );
}
