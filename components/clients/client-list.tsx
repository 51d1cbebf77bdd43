import { memo, useCallback } from "react";
import { FlatList } from "react-native";

import { Box } from "@/components/ui/elements";
import { EmptyState } from "@/components/ui/empty-state";
import { useContentStyle } from "@/components/ui/screen";
import type { Client } from "@/core/records";
import { ClientCard } from "./client-card";
import { useFoundClients } from "./use-found-clients";

interface ClientListProps {
  search: string;
  onOpen: (client: Client) => void;
  /** With the search that found nobody. */
  onAdd: (search: string) => void;
}

export const ClientList = memo(function ClientList({ search, onOpen, onAdd }: ClientListProps) {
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
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle()}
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
