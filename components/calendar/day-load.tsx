import { Box } from "@/components/ui/elements";
import { Text } from "@/components/ui/text";
import { counted } from "@/core/text";
import { cn } from "@/lib/cn";
import type { CalendarDay } from "./use-agendas";

export const NO_APPOINTMENTS = "No appointments — tap to book";

/** "Full" and "0%" are said only when they are exactly true. */
const bookedWords = (load: number) =>
  load === 1 ? "Full" : `${load === 0 ? 0 : Math.min(Math.max(Math.round(load * 100), 1), 99)}% booked`;

/** "3 jobs · 40% booked", "Closed", "Not loaded" */
export function loadWords({ knowledge, work, open, load }: CalendarDay): string {
  if (knowledge !== "known") return knowledge === "loading" ? "Loading…" : "Not loaded";
  const state = load === null ? (open ? "Time off" : "Closed") : bookedWords(load);
  if (work.length > 0) return `${counted(work.length, "job")} · ${state}`;
  return load === null ? state : "Free";
}

const NEARLY_FULL = 0.85;

/** How much of a day is booked. A day with no working time, or one that is not loaded, leaves its place blank. */
export function LoadBar({ agenda, className }: { agenda: CalendarDay; className: string }) {
  const load = agenda.knowledge === "known" ? agenda.load : null;
  return (
    <Box className={cn("h-1 overflow-hidden rounded-full", load !== null && "bg-muted/20", className)}>
      {load !== null && load > 0 && (
        <Box className={load < NEARLY_FULL ? "h-1 bg-brand" : "h-1 bg-caution"} style={{ width: `${load * 100}%` }} />
      )}
    </Box>
  );
}

/** The day of the month: on a disc today, and struck through when there is no working time. */
export function DayNumber({ agenda, isToday }: { agenda: CalendarDay; isToday: boolean }) {
  const isOff = agenda.load === null;
  return (
    <Box className={cn("min-h-[26px] min-w-[26px] items-center justify-center rounded-full", isToday && "bg-brand")}>
      <Text
        variant="strong"
        tone={isToday ? "onBrand" : isOff ? "muted" : "ink"}
        maxFontSizeMultiplier={1.3}
        className={isOff ? "font-regular line-through" : undefined}
      >
        {Number(agenda.day.slice(8))}
      </Text>
    </Box>
  );
}
