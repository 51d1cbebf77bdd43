import { memo } from "react";

import { Box } from "@/components/ui/elements";
import { Icon } from "@/components/ui/icon";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Service } from "@/core/records";
import type { Priced } from "@/core/totals";
import { cn } from "@/lib/cn";
import { Figures } from "./figures";

interface ServiceChoiceProps {
  service: Service;
  count: number;
  /** The figures of this booking, where they may differ from the catalogue's. */
  quoted?: Priced;
  onCount: (service: Service, count: number) => void;
}

/** A service to pick, and then to count. Its size never changes, so the list stays still under a quick thumb. */
export const ServiceChoice = memo(function ServiceChoice({ service, count, quoted, onCount }: ServiceChoiceProps) {
  const isPicked = count > 0;
  return (
    <Box className="justify-center rounded-2xl bg-card">
      <Touchable
        role="checkbox"
        aria-checked={isPicked}
        className={cn(
          "justify-center gap-0.5 rounded-2xl border py-2.5 pl-3.5 pr-28",
          isPicked ? "border-brand bg-brand/10" : "border-line",
        )}
        onPress={() => onCount(service, isPicked ? 0 : 1)}
      >
        <Text variant="row">{service.name}</Text>
        <Figures of={quoted ?? service} />
        {!isPicked && (
          <Box className="absolute right-3.5">
            <Icon name="add-circle-outline" size={26} tone="brand" />
          </Box>
        )}
      </Touchable>
      {isPicked && (
        <Box className="absolute right-1">
          <Stepper
            label={service.name}
            value={count}
            onLess={() => onCount(service, count - 1)}
            onMore={() => onCount(service, count + 1)}
          />
        </Box>
      )}
    </Box>
  );
});
