import { memo } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { formatClock } from "@/lib/formats";
import { AXIS_WIDTH, HOUR_HEIGHT } from "./geometry";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

/** "14:00" stays, and "2:00 PM" becomes "2 PM". */
const labelOf = (hour: number) => formatClock(hour * 60).replace(":00 ", " ");

export const HourLines = memo(function HourLines() {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {HOURS.map((hour) => (
        <View
          key={hour}
          testID={`hour-${hour}`}
          className="absolute right-0 h-px bg-muted/20"
          style={{ top: hour * HOUR_HEIGHT, left: AXIS_WIDTH }}
        />
      ))}
      {HOURS.map((hour) => (
        <Text
          key={hour}
          variant="tiny"
          tone="muted"
          figures
          allowFontScaling={false}
          className="absolute left-0 pr-1 text-right font-regular text-[11px] leading-[14px]"
          style={{ top: Math.max(0, hour * HOUR_HEIGHT - 7), width: AXIS_WIDTH }}
        >
          {labelOf(hour)}
        </Text>
      ))}
    </View>
  );
});
