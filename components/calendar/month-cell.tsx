import { memo } from "react";

import { STATUS_LOOK } from "@/components/booking/status-look";
import { Box } from "@/components/ui/elements";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TINTS } from "@/components/ui/tones";
import { Touchable } from "@/components/ui/touchable";
import type { Day } from "@/core/dates";
import { STATUSES } from "@/core/statuses";
import { cn } from "@/lib/cn";
import { formatDay } from "@/lib/formats";
import { DayNumber, LoadBar, loadWords } from "./day-load";
import type { CalendarDay } from "./use-agendas";

interface MonthCellProps {
  agenda: CalendarDay;
  isToday: boolean;
  isChosen: boolean;
  isTall: boolean;
  onChoose: (day: Day) => void;
}

/** A day's number, a dot for each status on it, its count of jobs and its load. */
export const MonthCell = memo(function MonthCell({ agenda, isToday, isChosen, isTall, onChoose }: MonthCellProps) {
  const jobs = [...agenda.work, ...agenda.calledOff];
  const statuses = STATUSES.filter((status) => jobs.some(({ item }) => item.status === status));
  const count = agenda.knowledge === "known" ? agenda.work.length || "" : "?";

  return (
    <Touchable
      aria-label={`${Number(agenda.day.slice(8))}, ${loadWords(agenda)}, ${formatDay(agenda.day, "long")}${isChosen ? ", chosen" : ""}`}
      className={cn(
        "grow items-center justify-center rounded-xl border pb-1.5 pt-0.5",
        isTall && "min-h-20 gap-1",
        isChosen ? "border-brand bg-brand/10" : "border-transparent",
      )}
      onPress={() => onChoose(agenda.day)}
    >
      <DayNumber agenda={agenda} isToday={isToday} />
      <Box className="mb-0.5 min-h-3.5 flex-row flex-wrap items-center justify-center gap-x-px">
        {agenda.timeOff.length > 0 && <Icon name="beach-access" size={11} tone="caution" />}
        {statuses.map((status) => (
          <Box key={status} className={cn("h-[5px] w-[5px] rounded-full", TINTS[STATUS_LOOK[status].tone].solid)} />
        ))}
        {count !== "" && (
          <Text variant="tiny" tone="muted" maxFontSizeMultiplier={1.2} className="pl-px">
            {count}
          </Text>
        )}
      </Box>
      <LoadBar agenda={agenda} className={agenda.work.length > 0 ? "w-2/3" : "w-0"} />
    </Touchable>
  );
});
