import { useState } from "react";

import { ClientCard, InitialsTile } from "@/components/clients/client-card";
import { NewClientSheet } from "@/components/clients/client-sheets";
import { useFoundClients } from "@/components/clients/use-found-clients";
import { VehicleSheet } from "@/components/clients/vehicle-sheet";
import { Button } from "@/components/ui/button";
import { Card, Overline } from "@/components/ui/card";
import { Chips } from "@/components/ui/chips";
import { Box } from "@/components/ui/elements";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { ScrollBody } from "@/components/ui/screen";
import { useScrollProps } from "@/components/ui/scroll-props";
import { Text } from "@/components/ui/text";
import { vehicleWithPlate } from "@/core/names";
import type { Client, Vehicle } from "@/core/records";
import { matcherFor } from "@/core/search";
import { vehicleKey, vehiclesOf } from "@/lib/cache/derived";
import { useCache } from "@/lib/cache/store";
import { selectClientsByRecency } from "./habits";
import { SearchBar } from "./search-bar";
import type { Booking } from "./use-booking";
import { useParties } from "./use-parties";

const RECENT_SHOWN = 5;
/** Nobody scrolls further than this with a customer waiting; the search finds the rest. */
const OTHERS_SHOWN = 200;

export function ClientStep({ booking }: { booking: Booking }) {
  const { client } = useParties(booking.draft);
  const [isChanging, setChanging] = useState(false);

  /** With `vehicleId` undefined, the vehicle is still to be asked for. */
  function pick({ id: clientId }: Client, vehicleId: string | null | undefined) {
    setChanging(false);
    if (vehicleId === undefined) booking.edit({ clientId, vehicleId: null });
    else booking.advance({ clientId, vehicleId });
  }

  if (!client || isChanging) return <ClientSearch onPick={pick} />;
  return <VehicleChoice booking={booking} client={client} onChangeClient={() => setChanging(true)} />;
}

const ownVehicles = ({ id }: Client) => vehiclesOf(useCache.getState().vehicles, id);

/** A client's only vehicle, or the only one whose plate was searched for. */
function obviousVehicle(client: Client, search: string): Vehicle | undefined {
  const own = ownVehicles(client);
  const found = own.filter((vehicle) => matcherFor(search)(vehicleKey(vehicle)));
  return [own, found].find(({ length }) => length === 1)?.[0];
}

function ClientSearch({ onPick }: { onPick: (client: Client, vehicleId: string | null | undefined) => void }) {
  const [search, setSearch] = useState("");
  const [isAdding, setAdding] = useState(false);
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
    <>
      <SearchBar
        label="Search clients"
        placeholder="Name, phone, plate"
        addLabel="New client"
        value={search}
        onChange={setSearch}
        onAdd={() => setAdding(true)}
      />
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
            action={{ label: "Add a client", icon: "add", onPress: () => setAdding(true) }}
          />
        }
      />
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

interface VehicleChoiceProps {
  booking: Booking;
  client: Client;
  onChangeClient: () => void;
}

function VehicleChoice({ booking, client, onChangeClient }: VehicleChoiceProps) {
  const [isAdding, setAdding] = useState(false);
  const { vehicle: chosen } = useParties(booking.draft);
  const active = useCache((cache) => vehiclesOf(cache.vehicles, client.id));
  const offered = chosen && !chosen.active ? [chosen, ...active] : active;

  return (
    <ScrollBody>
      <Card className="flex-row items-center gap-3 p-3">
        <InitialsTile name={client.name} />
        <Text variant="row" className="flex-1">
          {client.name}
        </Text>
        <Button label="Change" aria-label="Change the client" kind="neutral" compact onPress={onChangeClient} />
      </Card>
      <Overline className="pt-1">Vehicle</Overline>
      <Box className="gap-2">
        <Chips
          label="Vehicle"
          options={[
            ...offered.map((vehicle) => ({ value: vehicle.id, label: vehicleWithPlate(vehicle) })),
            { value: "", label: "No vehicle" },
          ]}
          value={booking.draft.vehicleId ?? undefined}
          onChange={(vehicleId) => booking.advance({ vehicleId: vehicleId || null })}
        />
        <Button label="Add a vehicle" kind="outline" icon="add" onPress={() => setAdding(true)} />
      </Box>
      {isAdding && (
        <VehicleSheet
          clientId={client.id}
          onSaved={({ id }) => booking.advance({ vehicleId: id })}
          onClose={() => setAdding(false)}
        />
      )}
    </ScrollBody>
  );
}
