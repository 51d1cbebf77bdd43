import type { ReactNode } from "react";

import { WEEK_FROM_MONDAY, weekdayName, weeksOfMonth, type Day } from "@/core/dates";
import { Box } from "./elements";
import { Text } from "./text";

interface MonthGridProps {
  /** Any day of the month. */
  month: Day;
  renderDay: (day: Day) => ReactNode;
}

/** A month in seven columns from Monday. The days of the months around it stay blank. */
export function MonthGrid({ month, renderDay }: MonthGridProps) {
  return (
    <Box>
      <Box aria-hidden className="flex-row pb-1">
        {WEEK_FROM_MONDAY.map((weekday) => (
          <Text key={weekday} variant="label" tone="muted" className="flex-1 text-center">
            {weekdayName(weekday).slice(0, 2)}
          </Text>
        ))}
      </Box>
      {weeksOfMonth(month).map((week) => (
        <Box key={week[0]} className="flex-row">
          {week.map((day) => (
            <Box key={day} className="flex-1">
              {day.slice(0, 7) === month.slice(0, 7) && renderDay(day)}
            </Box>
          ))}
        </Box>
      ))}
    </Box>
  );
}
