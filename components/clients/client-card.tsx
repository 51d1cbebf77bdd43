import { memo } from "react";

import { Card } from "@/components/ui/card";
import { Box } from "@/components/ui/elements";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { initialsOf, vehicleWithPlate } from "@/core/names";
import type { Client } from "@/core/records";
import { vehiclesOf } from "@/lib/cache/derived";
import { useCache } from "@/lib/cache/store";

export function InitialsTile({ name }: { name: string }) {
  return (
    <Box aria-hidden className="h-11 w-11 items-center justify-center rounded-[14px] bg-brand/10">
      <Text variant="strong" tone="brand" maxFontSizeMultiplier={1.3}>
        {initialsOf(name)}
      </Text>
    </Box>
  );
}

interface ClientCardProps {
  client: Client;
  onPress: (client: Client) => void;
}

export const ClientCard = memo(function ClientCard({ client, onPress }: ClientCardProps) {
  const vehicles = useCache((cache) => vehiclesOf(cache.vehicles, client.id).map(vehicleWithPlate).join(", "));
  const details = [vehicles, client.phone ?? client.email].filter(Boolean).join("\n");
  return (
    <Card className="flex-row items-center gap-3 p-3" onPress={() => onPress(client)}>
      <InitialsTile name={client.name} />
      <Box className="flex-1">
        <Text variant="row" numberOfLines={1}>
          {client.name}
        </Text>
        {details !== "" && (
          <Text variant="detail" tone="muted" numberOfLines={3}>
            {details}
          </Text>
        )}
      </Box>
      <Icon name="chevron-right" tone="muted" />
    </Card>
  );
});
