import { Button } from "@/components/ui/button";
import { Card, Overline } from "@/components/ui/card";
import { Box } from "@/components/ui/elements";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { vehicleName } from "@/core/names";
import type { Vehicle } from "@/core/records";
import { vehiclesOf } from "@/lib/cache/derived";
import { useCache } from "@/lib/cache/store";

interface ClientVehiclesProps {
  clientId: string;
  /** Without a vehicle, to add one. */
  onEdit: (vehicle?: Vehicle) => void;
}

export function ClientVehicles({ clientId, onEdit }: ClientVehiclesProps) {
  const vehicles = useCache((cache) => vehiclesOf(cache.vehicles, clientId));
  return (
    <Box className="gap-2 pb-2 pt-6">
      <Overline>Vehicles</Overline>
      {vehicles.map((vehicle) => (
        <Card key={vehicle.id} className="flex-row items-center gap-3 py-3" onPress={() => onEdit(vehicle)}>
          <Icon name="directions-car" tone="brand" />
          <Box className="flex-1">
            <Text variant="row" numberOfLines={2}>
              {vehicleName(vehicle)}
            </Text>
            <Text variant="detail" tone="muted" numberOfLines={1}>
              {[vehicle.plate ?? "No plate", vehicle.year].filter(Boolean).join(" · ")}
            </Text>
          </Box>
          <Icon name="chevron-right" tone="muted" />
        </Card>
      ))}
      <Button label="Add a vehicle" icon="add" kind="neutral" compact className="self-start" onPress={() => onEdit()} />
    </Box>
  );
}
