import { memo, useCallback, useDeferredValue, useState } from "react";
import { FlatList } from "react-native";

import { Box } from "@/components/ui/elements";
import { EmptyState } from "@/components/ui/empty-state";
import { Bar } from "@/components/ui/screen";
import { useScrollProps } from "@/components/ui/scroll-props";
import { SearchField } from "@/components/ui/text-field";
import type { Client } from "@/core/records";
import { ClientCard } from "./client-card";
import { useFoundClients } from "./use-found-clients";

interface ClientListProps {
  onOpen: (client: Client) => void;
  /** With the search that found nobody. */
  onAdd: (search: string) => void;
}

/** Every client, under the search that narrows them down. */
export function ClientList(props: ClientListProps) {
  const [search, setSearch] = useState("");
  return (
    <>
      <Bar className="pb-2">
        <SearchField label="Search clients" placeholder="Name, phone or plate" value={search} onChange={setSearch} />
      </Bar>
      <FoundClients search={useDeferredValue(search)} {...props} />
    </>
  );
}

const FoundClients = memo(function FoundClients({ search, onOpen, onAdd }: ClientListProps & { search: string }) {
  const found = useFoundClients(search);

  const renderItem = useCallback(
    ({ item }: { item: Client }) => (
      <Box className="pb-2">
        <ClientCard client={item} onPress={onOpen} />
      </Box>
    ),
    [onOpen],
  );

  return (
    <FlatList
      // A new list starts at its top, and draws only a screenful before it is shown.
      key={search}
      data={found}
      renderItem={renderItem}
      initialNumToRender={8}
      windowSize={3}
      {...useScrollProps()}
      ListEmptyComponent={
        <EmptyState
          icon="search-off"
          title="No client found"
          hint="Try another part of the name, phone or plate."
          action={{ label: "Add as a new client", icon: "add", onPress: () => onAdd(search) }}
        />
      }
    />
  );
});
