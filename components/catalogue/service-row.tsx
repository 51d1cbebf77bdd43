import { memo } from "react";

import { Card } from "@/components/ui/card";
import { Box } from "@/components/ui/elements";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatDuration } from "@/core/durations";
import type { Service } from "@/core/records";
import type { Priced } from "@/core/totals";
import { useFormats } from "@/hooks/use-business";

interface ServiceRowProps {
  service: Service;
  /** With the figure that was tapped, if one was. */
  onEdit: (service: Service, figure?: keyof Priced) => void;
}

export const ServiceRow = memo(function ServiceRow({ service, onEdit }: ServiceRowProps) {
  const price = useFormats().money.format(service.priceMinor);
  const duration = formatDuration(service.durationMin);
  return (
    <Card edge="brand" className="flex-row flex-wrap items-center justify-end gap-x-1.5 py-1 pr-2.5">
      <Touchable className="min-w-[6rem] flex-1 justify-center py-1" onPress={() => onEdit(service)}>
        <Text variant="row">{service.name}</Text>
      </Touchable>
      <Box className="flex-row gap-1.5">
        <Touchable
          aria-label={`Duration of ${service.name}: ${duration}`}
          className="min-w-11 justify-center"
          onPress={() => onEdit(service, "durationMin")}
        >
          <Box className="rounded-[10px] bg-muted/10 px-2.5 py-1.5">
            <Text variant="detail" figures className="text-center">
              {duration}
            </Text>
          </Box>
        </Touchable>
        <Touchable
          aria-label={`Price of ${service.name}: ${price}`}
          className="min-w-[76px] justify-center"
          onPress={() => onEdit(service, "priceMinor")}
        >
          <Box className="rounded-[10px] bg-brand/10 px-2.5 py-[5px]">
            <Text variant="strong" tone="brand" figures className="text-center">
              {price}
            </Text>
          </Box>
        </Touchable>
      </Box>
    </Card>
  );
});
