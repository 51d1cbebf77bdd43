import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { spansOutside } from "@/core/spans";
import { clockChangeOn, DAY_MINUTES, extentOn, type Extent } from "@/core/time-grid";
import { useBusiness } from "@/hooks/use-business";
import { frameOf, pointsOf } from "./geometry";
import type { CalendarDay } from "./use-agendas";

const WHOLE_DAY: Extent = { start: 0, end: DAY_MINUTES };

interface BandProps {
  extent: Extent;
  label: string;
  /** The label stands here if the band reaches it, so that a whole day off is named where the grid opens. */
  labelAt?: number;
  className: string;
}

function Band({ extent, label, labelAt = 0, className }: BandProps) {
  const paddingTop = labelAt > extent.start && labelAt < extent.end ? pointsOf(labelAt - extent.start) : 0;
  return (
    <View className={className} style={{ ...frameOf(extent), paddingTop }}>
      <Text variant="tiny" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.3} className="p-0.5 text-right">
        {label}
      </Text>
    </View>
  );
}

/** What lies beneath a day's jobs: closed time, time off, and the hour that the clocks skip or repeat. */
export function DayShading({ agenda, isNarrow }: { agenda: CalendarDay; isNarrow: boolean }) {
  const { timeZone } = useBusiness();
  const open = agenda.open && extentOn(agenda.span, agenda.open, timeZone);
  const change = clockChangeOn(agenda.day, timeZone);
  const changeWords = change?.isSkipped
    ? ["Clocks go forward", "No hour"]
    : ["Clocks go back: this hour comes twice", "Twice"];

  return (
    <>
      {spansOutside(WHOLE_DAY, open && agenda.knowledge === "known" ? [open] : []).map((closed) => (
        <View key={closed.start} className="absolute inset-x-0 bg-muted/10" style={frameOf(closed)} />
      ))}
      {agenda.timeOff.map((away) => (
        <Band
          key={away.item.id}
          extent={away}
          label={away.item.label}
          labelAt={open?.start}
          className="absolute inset-x-0 overflow-hidden border-y border-caution/40 bg-caution/15"
        />
      ))}
      {change && (
        <Band
          extent={change}
          label={changeWords[isNarrow ? 1 : 0] ?? ""}
          className="absolute inset-x-0 overflow-hidden border-y border-dashed border-muted/50"
        />
      )}
    </>
  );
}
