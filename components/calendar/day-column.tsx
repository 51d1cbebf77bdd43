import { memo } from "react";
import type { GestureResponderEvent } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { selectOverbooked } from "@/components/booking/use-overbooked";
import { Box, Press } from "@/components/ui/elements";
import type { Day } from "@/core/dates";
import type { DayLayout } from "@/core/day-layout";
import type { Appointment } from "@/core/records";
import { useFormats } from "@/hooks/use-business";
import { useCache } from "@/lib/cache/store";
import { DayShading } from "./day-shading";
import { minutesAt } from "./geometry";
import { NowLine } from "./hours";
import { CountBlock, JobBlock } from "./job-block";
import { pressedY } from "./pointer";
import type { CalendarDay } from "./use-agendas";

export interface Column {
  agenda: CalendarDay;
  layout: DayLayout;
}

export interface ColumnActions {
  onFreeTime: (day: Day, minute: number) => void;
  onJob: (id: string, step?: "time") => void;
  onCount: (day: Day, jobs: Appointment[]) => void;
}

interface DayColumnProps {
  column: Column;
  width: number;
  isToday: boolean;
  liftedId: string | undefined;
  actions: ColumnActions;
}

/** A tap that lands a hair above a line means the time of that line. */
const TAP_SLACK = 2;

export const DayColumn = memo(function DayColumn({ column, width, isToday, liftedId, actions }: DayColumnProps) {
  const { agenda, layout } = column;
  const formats = useFormats();
  const known = useCache(
    useShallow((cache) => ({
      formats,
      overbooked: selectOverbooked(cache),
      clients: cache.clients,
      vehicles: cache.vehicles,
    })),
  );

  function bookAt(event: GestureResponderEvent) {
    if (agenda.knowledge === "known") actions.onFreeTime(agenda.day, minutesAt(pressedY(event) + TAP_SLACK));
  }

  return (
    <Box style={{ width }}>
      <DayShading agenda={agenda} isNarrow={width < 120} />
      {/* Without a pointer there is no position to book at; the + button is the way then. */}
      <Press
        aria-hidden
        tabIndex={-1}
        testID={`free-${agenda.day}`}
        className="absolute inset-0 border-l border-muted/20 active:bg-brand/5"
        onPress={bookAt}
      />
      {layout.blocks.map((box) => (
        <JobBlock key={box.job.id} box={box} known={known} isLifted={box.job.id === liftedId} onOpen={actions.onJob} />
      ))}
      {layout.counts.map((box) => (
        <CountBlock key={`${box.start} ${box.left}`} box={box} onPress={() => actions.onCount(agenda.day, box.jobs)} />
      ))}
      {isToday && <NowLine />}
    </Box>
  );
});
