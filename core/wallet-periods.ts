import { addPeriods, daysBetween, HOUR, startOfPeriod, type Day, type Period } from "./dates";
import type { Span } from "./spans";
import { instantAt } from "./zones";

export interface WalletPeriod extends Span {
  /** The bars of the chart: the hours of a day, the days of a week or month, the months of a year. */
  buckets: Span[];
}

/** The period that holds `day`, on the clocks of `timeZone`. A day on which they change has 23 or 25 hours. */
export function walletPeriod(day: Day, period: Period, timeZone: string): WalletPeriod {
  const first = startOfPeriod(day, period);
  const midnightAfter = (count: number, unit: Period) => instantAt(addPeriods(first, count, unit), 0, timeZone);
  const start = midnightAfter(0, period);
  const end = midnightAfter(1, period);

  const cutInto = (length: number, edge: (index: number) => number): WalletPeriod => ({
    start,
    end,
    buckets: Array.from({ length }, (_, index) => ({ start: edge(index), end: Math.min(edge(index + 1), end) })),
  });

  if (period === "day") return cutInto(Math.ceil((end - start) / HOUR), (hour) => start + hour * HOUR);
  if (period === "year") return cutInto(12, (month) => midnightAfter(month, "month"));
  return cutInto(daysBetween(first, addPeriods(first, 1, period)), (days) => midnightAfter(days, "day"));
}
