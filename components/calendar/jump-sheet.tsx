import { useState } from "react";

import { Box } from "@/components/ui/elements";
import { MonthGrid } from "@/components/ui/month-grid";
import { PeriodBar } from "@/components/ui/period-bar";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { addPeriods, type Day, type Period } from "@/core/dates";
import { cn } from "@/lib/cn";
import { formatDay } from "@/lib/formats";
import { isBookableDay } from "./use-calendar-place";

interface JumpSheetProps {
  date: Day;
  today: Day;
  onPick: (day: Day) => void;
  onClose: () => void;
}

export function JumpSheet({ date, today, onPick, onClose }: JumpSheetProps) {
  const [month, setMonth] = useState(date);
  const stepBy = (period: Period) => (count: number) => {
    const next = addPeriods(month, count, period);
    if (isBookableDay(next)) setMonth(next);
  };

  return (
    <Sheet title="Go to a date" onClose={onClose}>
      <Box className="-mx-2.5 flex-row flex-wrap justify-between">
        <Box className="min-w-[156px] grow">
          <PeriodBar period="month" title={formatDay(month, "month").slice(0, 3)} onStep={stepBy("month")} />
        </Box>
        <Box className="grow">
          <PeriodBar period="year" title={month.slice(0, 4)} onStep={stepBy("year")} />
        </Box>
      </Box>
      {/* Room for six weeks, so that the arrows stay under the thumb from month to month. */}
      <Box className="min-h-[284px]">
        <MonthGrid
          month={month}
          renderDay={(day) => (
            <Touchable
              aria-label={formatDay(day, "full")}
              className={cn(
                "items-center justify-center rounded-xl",
                day === today && "border border-brand",
                day === date && "bg-brand",
              )}
              onPress={() => {
                onClose();
                onPick(day);
              }}
            >
              <Text variant="strong" tone={day === date ? "onBrand" : "ink"}>
                {Number(day.slice(8))}
              </Text>
            </Touchable>
          )}
        />
      </Box>
    </Sheet>
  );
}
