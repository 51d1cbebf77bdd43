import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Box } from "@/components/ui/elements";
import { PeriodBar } from "@/components/ui/period-bar";
import { Bar } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { useWidth } from "@/hooks/use-width";
import { formatDayInFull, formatPeriod } from "@/lib/formats";
import { JumpSheet } from "./jump-sheet";
import { VIEWS, type CalendarPlace } from "./use-calendar-place";

const titleOf = ({ view, date, today }: CalendarPlace): string =>
  view === "day" ? formatDayInFull(today, date) : formatPeriod(date, view);

/** The view switch, Today, and the period's name between its arrows. The name opens a jump to any date. */
export function CalendarControls({ place }: { place: CalendarPlace }) {
  const { view, date, today, show, step } = place;
  const { isWide } = useWidth();
  const [isJumping, setJumping] = useState(false);

  return (
    <Bar className={isWide ? "flex-row items-center justify-between gap-4 pb-2" : undefined}>
      <Box className={isWide ? "w-96 flex-row gap-2" : "flex-row gap-2"}>
        <Box className="flex-1">
          <Segmented label="View" options={VIEWS} value={view} onChange={(chosen) => show(chosen, date)} />
        </Box>
        <Button label="Today" kind="neutral" compact className="rounded-xl px-3" onPress={() => show(view, today)} />
      </Box>
      <Box className={isWide ? "max-w-96 flex-1" : "-mx-2.5"}>
        <PeriodBar period={view} title={titleOf(place)} onStep={step} onTitlePress={() => setJumping(true)} />
      </Box>
      {isJumping && (
        <JumpSheet date={date} today={today} onPick={(day) => show(view, day)} onClose={() => setJumping(false)} />
      )}
    </Bar>
  );
}
