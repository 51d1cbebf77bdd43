import { Box } from "@/components/ui/elements";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Day } from "@/core/dates";
import { formatDay } from "@/lib/formats";
import { DayNumber, LoadBar, loadWords } from "./day-load";
import { AXIS_WIDTH } from "./geometry";
import type { CalendarDay } from "./use-agendas";

/** From this width a column's heading has room to say its load in words. */
const WORDS_WIDTH = 124;

interface WeekHeadingProps {
  agendas: CalendarDay[];
  today: Day;
  columnWidth: number;
  onDay: (day: Day) => void;
}

/** Each day's date and load. A heading opens its day. */
export function WeekHeading({ agendas, today, columnWidth, onDay }: WeekHeadingProps) {
  return (
    <Box className="flex-row" style={{ paddingLeft: AXIS_WIDTH }}>
      {agendas.map((agenda, index) => (
        <Touchable
          // The headings stay mounted from week to week.
          key={index}
          aria-label={`${formatDay(agenda.day, "weekday")} ${Number(agenda.day.slice(8))}, ${loadWords(agenda)}`}
          className="flex-1 items-center gap-px pb-1.5 pt-0.5"
          onPress={() => onDay(agenda.day)}
        >
          <Text variant="tiny" tone={agenda.day === today ? "brand" : "muted"} maxFontSizeMultiplier={1.3}>
            {formatDay(agenda.day, "weekday")}
          </Text>
          <DayNumber agenda={agenda} isToday={agenda.day === today} />
          <LoadBar agenda={agenda} className="w-3/4" />
          {columnWidth >= WORDS_WIDTH && (
            <Text variant="tiny" tone="muted" numberOfLines={1} className="font-regular">
              {loadWords(agenda)}
            </Text>
          )}
        </Touchable>
      ))}
    </Box>
  );
}
