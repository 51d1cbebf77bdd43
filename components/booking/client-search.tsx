import { memo, useCallback, useDeferredValue, useState } from "react";

import { ClientCard } from "@/components/clients/client-card";
import { NewClientSheet } from "@/components/clients/client-sheets";
import { useFoundClients } from "@/components/clients/use-found-clients";
import { Overline } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { useScrollProps } from "@/components/ui/scroll-props";
import { Text } from "@/components/ui/text";
import type { Client, Vehicle } from "@/core/records";
import { matcherFor } from "@/core/search";
import { vehicleKey, vehiclesOf } from "@/lib/cache/derived";
import { useCache } from "@/lib/cache/store";
import { selectClientsByRecency } from "./habits";
import { SearchBar } from "./search-bar";

const RECENT_SHOWN = 5;
/** Nobody scrolls further than this with a customer waiting; the search finds the rest. */
const OTHERS_SHOWN = 200;

const ownVehicles = ({ id }: Client) => vehiclesOf(useCache.getState().vehicles, id);

/** A client's only vehicle, or the only one whose plate was searched for. */
function obviousVehicle(client: Client, search: string): Vehicle | undefined {
  const own = ownVehicles(client);
  const found = own.filter((vehicle) => matcherFor(search)(vehicleKey(vehicle)));
  return [own, found].find(({ length }) => length === 1)?.[0];
}

interface ClientSearchProps {
  /** With `vehicleId` undefined, the vehicle is still to be asked for. */
  onPick: (client: Client, vehicleId: string | null | undefined) => void;
}

interface ClientChoicesProps extends ClientSearchProps {
  search: string;
  onAdd: () => void;
}

const ClientChoices = memo(function ClientChoices({ search, onPick, onAdd }: ClientChoicesProps) {
  const clients = useCache((cache) => cache.clients);
  const recentIds = useCache(selectClientsByRecency).slice(0, RECENT_SHOWN);

  const found = useFoundClients(search);
  const recent = recentIds.flatMap((id) => clients.get(id) ?? []).filter((client) => found.includes(client));
  const others = found.slice(0, OTHERS_SHOWN + recent.length).filter((client) => !recent.includes(client));
  const unlisted = found.length - recent.length - others.length;
  const card = (client: Client) => (
    <ClientCard key={client.id} client={client} onPress={() => onPick(client, obviousVehicle(client, search)?.id)} />
  );

  return (
    <List
      {...useScrollProps()}
      rows={[
        ...(recent.length > 0 ? [<Overline key="recent">Recent</Overline>, ...recent.map(card)] : []),
        ...(recent.length > 0 && others.length > 0
          ? [
              <Overline key="others" className="pt-2">
                Others
              </Overline>,
            ]
          : []),
        ...others.map(card),
        ...(unlisted > 0
          ? [
              <Text key="more" tone="muted">
                Search to find the other {unlisted}.
              </Text>,
            ]
          : []),
      ]}
      empty={
        <EmptyState
          icon="person-add"
          title={clients.size > 0 ? "No client matches" : "No clients yet"}
          hint="Add one here, or quote the job first and come back for the name."
          action={{ label: "Add a client", icon: "add", onPress: onAdd }}
        />
      }
    />
  );
});

export function ClientSearch({ onPick }: ClientSearchProps) {
  const [search, setSearch] = useState("");
  const [isAdding, setAdding] = useState(false);
  const add = useCallback(() => setAdding(true), []);

  return (
    <>
      <SearchBar
        label="Search clients"
        placeholder="Name, phone, plate"
        addLabel="New client"
        value={search}
        onChange={setSearch}
        onAdd={add}
      />
      <ClientChoices search={useDeferredValue(search)} onPick={onPick} onAdd={add} />
      {isAdding && (
        <NewClientSheet
          search={search}
          onDone={(client, vehicle) =>
            onPick(client, vehicle?.id ?? (ownVehicles(client).length === 0 ? null : undefined))
          }
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
