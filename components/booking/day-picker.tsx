import { useState } from "react";

import { Card } from "@/components/ui/card";
import { Box } from "@/components/ui/elements";
import { MonthGrid } from "@/components/ui/month-grid";
import { PeriodBar } from "@/components/ui/period-bar";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { addDays, addPeriods, daysBetween, startOfPeriod, type Day } from "@/core/dates";
import { openSpan } from "@/core/hours";
import { suggestSlots, type FitQuery } from "@/core/slots";
import { counted } from "@/core/text";
import { useToday } from "@/hooks/use-now";
import { cn } from "@/lib/cn";
import { formatDay } from "@/lib/formats";

interface DayPickerProps {
  query: FitQuery;
  day: Day;
  onChange: (day: Day) => void;
}

/** Seven days, or a whole month, each with its number of free slots. */
export function DayPicker({ query, day, onChange }: DayPickerProps) {
  const today = useToday();
  const [isMonth, setMonth] = useState(false);

  // The strip counts its weeks from today rather than from Monday, so that it wastes no place on the past.
  const from = isMonth ? startOfPeriod(day, "month") : addDays(today, Math.floor(daysBetween(today, day) / 7) * 7);
  const days = suggestSlots({ ...query, from, days: isMonth ? 31 : 7 });

  const cell = (date: Day) => (
    <DayCell
      key={date}
      day={date}
      slots={days[daysBetween(from, date)]?.starts.length ?? 0}
      isClosed={!openSpan(query.business, date)}
      isPast={date < today}
      isChosen={date === day}
      showsWeekday={!isMonth}
      onPress={() => {
        setMonth(false);
        onChange(date);
      }}
    />
  );

  return (
    <Card className="px-0.5 pb-1.5 pt-0">
      <PeriodBar
        period={isMonth ? "month" : "week"}
        title={formatDay(day, "month")}
        onStep={(count) => onChange(addPeriods(day, count, isMonth ? "month" : "week"))}
        onTitlePress={() => setMonth(!isMonth)}
      />
      <Box role="radiogroup" aria-label="Day" className={isMonth ? undefined : "flex-row"}>
        {isMonth ? <MonthGrid month={day} renderDay={cell} /> : days.map(({ date }) => cell(date))}
      </Box>
    </Card>
  );
}

interface DayCellProps {
  day: Day;
  slots: number;
  isClosed: boolean;
  isPast: boolean;
  isChosen: boolean;
  showsWeekday: boolean;
  onPress: () => void;
}

function DayCell({ day, slots, isClosed, isPast, isChosen, showsWeekday, onPress }: DayCellProps) {
  const small = { variant: "tiny", maxFontSizeMultiplier: 1.3 } as const;
  const tone = isChosen ? "onBrand" : "muted";
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={`${formatDay(day, "long")}, ${isClosed ? "closed" : counted(slots, "free slot")}`}
      className={cn("items-center gap-0.5 rounded-xl py-1.5", showsWeekday && "flex-1", isChosen && "bg-brand")}
      onPress={onPress}
    >
      {showsWeekday && (
        <Text {...small} tone={tone}>
          {formatDay(day, "weekday")}
        </Text>
      )}
      <Text
        variant="row"
        tone={isChosen || slots === 0 ? tone : "ink"}
        maxFontSizeMultiplier={1.3}
        className={isClosed ? "line-through" : undefined}
      >
        {Number(day.slice(8))}
      </Text>
      <Box className={cn("min-w-6 items-center rounded-full px-1", slots > 0 && !isChosen && "bg-good/15")}>
        <Text {...small} tone={isChosen || slots === 0 ? tone : "good"}>
          {isPast || isClosed ? "–" : slots}
        </Text>
      </Box>
    </Touchable>
  );
}
