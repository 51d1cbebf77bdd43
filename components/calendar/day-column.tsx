import { memo } from "react";

import { Box, TapArea } from "@/components/ui/elements";
import type { Day } from "@/core/dates";
import { DayShading } from "./day-shading";
import { minutesAt } from "./geometry";
import type { CalendarDay } from "./use-agendas";

interface DayColumnProps {
  agenda: CalendarDay;
  width: number;
  onFreeTime: (day: Day, minute: number) => void;
}

/** A tap that lands a hair above a line means the time of that line. */
const TAP_SLACK = 2;

/** A day's time, which lies beneath its jobs. */
export const DayColumn = memo(function DayColumn({ agenda, width, onFreeTime }: DayColumnProps) {
  function bookAt(y: number) {
    if (agenda.knowledge === "known") onFreeTime(agenda.day, minutesAt(y + TAP_SLACK));
  }

  return (
    <Box style={{ width }}>
      <DayShading agenda={agenda} isNarrow={width < 120} />
      {/* Without a pointer there is no position to book at; the + button is the way then. */}
      <TapArea
        testID={`free-${agenda.day}`}
        className="absolute inset-0 border-l border-muted/20 active:bg-brand/5"
        onTap={bookAt}
      />
    </Box>
  );
});
