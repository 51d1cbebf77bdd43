import { useState } from "react";

import { addPeriods, startOfPeriod, type Day, type Period } from "@/core/dates";
import { day as daySchema } from "@/core/schemas/fields";
import { useToday } from "@/hooks/use-now";

/** The period in view, and a day inside it. Left on today, it follows the clock over midnight. */
export function usePeriod() {
  const today = useToday();
  const [period, setPeriod] = useState<Period>("day");
  const [otherDay, setOtherDay] = useState<Day>();
  const day = otherDay ?? today;
  const isWithToday = (other: Day) => startOfPeriod(other, period) === startOfPeriod(today, period);

  function show(next: Day) {
    if (daySchema.safeParse(next).success) setOtherDay(isWithToday(next) ? undefined : next);
  }

  const step = (count: number) => show(addPeriods(day, count, period));

  return { period, day, today, holdsToday: isWithToday(day), setPeriod, show, step };
}
