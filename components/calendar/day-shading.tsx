import { Box } from "@/components/ui/elements";
import { Text } from "@/components/ui/text";
import { SHORTEST_BLOCK_MIN } from "@/core/day-layout";
import { spansOutside } from "@/core/spans";
import { clockChangeOn, DAY_MINUTES, extentOn, type Extent } from "@/core/time-grid";
import { useBusiness } from "@/hooks/use-business";
import { frameOf, pointsOf } from "./geometry";
import type { CalendarDay } from "./use-agendas";

const WHOLE_DAY: Extent = { start: 0, end: DAY_MINUTES };

const CLOCK_CHANGES = {
  skipped: { short: "None", long: "Skipped: clocks go forward" },
  repeated: { short: "Twice", long: "Twice: clocks go back" },
};

interface BandProps {
  extent: Extent;
  label: string;
  /** Where the label would be hidden, or out of sight when the grid opens. */
  avoid: Extent[];
  className: string;
}

function Band({ extent, label, avoid, className }: BandProps) {
  const gaps = spansOutside(
    extent,
    [...avoid].sort((a, b) => a.start - b.start),
  );
  const labelAt = gaps.find(({ start, end }) => end - start >= SHORTEST_BLOCK_MIN) ?? extent;
  const paddingTop = pointsOf(labelAt.start - extent.start);
  return (
    <Box className={className} style={{ ...frameOf(extent), paddingTop }}>
      <Text
        variant="tiny"
        tone="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="px-0.5 py-px text-right"
      >
        {label}
      </Text>
    </Box>
  );
}

/** What lies beneath a day's jobs: closed time, time off, and the hour that the clocks skip or repeat. */
export function DayShading({ agenda, isNarrow }: { agenda: CalendarDay; isNarrow: boolean }) {
  const { timeZone } = useBusiness();
  const open = agenda.open && extentOn(agenda.span, agenda.open, timeZone);
  const jobs = [...agenda.work, ...agenda.calledOff];
  const change = clockChangeOn(agenda.day, timeZone);

  return (
    <>
      {spansOutside(WHOLE_DAY, open && agenda.knowledge === "known" ? [open] : []).map((closed) => (
        <Box key={closed.start} className="absolute inset-x-0 bg-muted/10" style={frameOf(closed)} />
      ))}
      {agenda.timeOff.map((away) => (
        <Band
          key={away.item.id}
          extent={away}
          label={away.item.label}
          avoid={[...jobs, { start: 0, end: open?.start ?? 0 }]}
          className="absolute inset-x-0 overflow-hidden border-y border-caution/40 bg-caution/15"
        />
      ))}
      {change && (
        <Band
          extent={change}
          avoid={jobs}
          label={CLOCK_CHANGES[change.isSkipped ? "skipped" : "repeated"][isNarrow ? "short" : "long"]}
          className="absolute inset-x-0 overflow-hidden border-y border-dashed border-muted/50"
        />
      )}
    </>
  );
}
