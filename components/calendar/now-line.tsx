import { View } from "react-native";

import { minuteAt } from "@/core/zones";
import { useBusiness } from "@/hooks/use-business";
import { useNow } from "@/hooks/use-now";
import { pointsOf } from "./geometry";

/** Crosses today's column. Nothing else in the grid is drawn again when the minute changes. */
export function NowLine() {
  const top = pointsOf(minuteAt(useNow(), useBusiness().timeZone)) - 1;
  return (
    <View testID="now-line" className="pointer-events-none absolute inset-x-0 h-0.5 bg-bad" style={{ top }}>
      <View className="absolute -left-[3px] -top-[3px] h-2 w-2 rounded-full bg-bad" />
    </View>
  );
}
