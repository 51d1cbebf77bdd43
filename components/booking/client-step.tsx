import { useState } from "react";

import { InitialsTile } from "@/components/clients/client-card";
import { VehicleSheet } from "@/components/clients/vehicle-sheet";
import { Button } from "@/components/ui/button";
import { Card, Overline } from "@/components/ui/card";
import { Chips } from "@/components/ui/chips";
import { Box } from "@/components/ui/elements";
import { ScrollBody } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { vehicleWithPlate } from "@/core/names";
import type { Client } from "@/core/records";
import { vehiclesOf } from "@/lib/cache/derived";
import { useCache } from "@/lib/cache/store";
import { ClientSearch } from "./client-search";
import type { Booking } from "./use-booking";
import { useParties } from "./use-parties";

export function ClientStep({ booking }: { booking: Booking }) {
  const { client } = useParties(booking.draft);
  const [isChanging, setChanging] = useState(false);

  function pick({ id: clientId }: Client, vehicleId: string | null | undefined) {
    setChanging(false);
    if (vehicleId === undefined) booking.edit({ clientId, vehicleId: null });
    else booking.advance({ clientId, vehicleId });
  }

  if (!client || isChanging) return <ClientSearch onPick={pick} />;
  return <VehicleChoice booking={booking} client={client} onChangeClient={() => setChanging(true)} />;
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
