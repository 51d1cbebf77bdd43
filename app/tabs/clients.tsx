import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { ClientList } from "@/components/clients/client-list";
import { NewClientSheet } from "@/components/clients/client-sheets";
import { Button, IconButton } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { TabHeader } from "@/components/ui/headers";
import { Screen, ScrollBody } from "@/components/ui/screen";
import type { Client } from "@/core/records";
import { useCache } from "@/lib/cache/store";

export function ClientsTab() {
  const navigation = useNavigation();
  const hasClients = useCache(({ clients }) => clients.size > 0);
  const [adding, setAdding] = useState<{ search?: string }>();

  const open = useCallback(({ id }: Client) => navigation.navigate("Client", { id }), [navigation]);
  const addSearched = useCallback((unfound: string) => setAdding({ search: unfound }), []);
  const importing = { label: "Import from contacts", onPress: () => navigation.navigate("ImportContacts") };

  return (
    <Screen kind="tab">
      <TabHeader title="Clients">
        {hasClients && <IconButton icon="contacts" kind="round" {...importing} />}
        <IconButton icon="add" kind="filled" label="New client" onPress={() => setAdding({})} />
      </TabHeader>
      {hasClients ? (
        <ClientList onOpen={open} onAdd={addSearched} />
      ) : (
        <ScrollBody>
          <EmptyState
            icon="people"
            title="No clients yet"
            hint="Add them one by one, or bring them over from your phone."
            action={{ label: "Add a client", icon: "add", onPress: () => setAdding({}) }}
          >
            <Button kind="plain" icon="contacts" {...importing} />
          </EmptyState>
        </ScrollBody>
      )}
      {adding && <NewClientSheet search={adding.search} onDone={open} onClose={() => setAdding(undefined)} />}
    </Screen>
  );
}
