import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { LOOK_AHEAD_DAYS, nextDaysThatFit, whyNoSlot } from "@/core/availability";
import type { Day } from "@/core/dates";
import type { FitQuery } from "@/core/slots";
import { formatDuration } from "@/core/durations";
import { minutesOf, overlaps, spanOfTimeOff } from "@/core/spans";
import { spanOfDays } from "@/core/zones";
import { useFormats } from "@/hooks/use-business";
import { useToday } from "@/hooks/use-now";
import { useCache } from "@/lib/cache/store";
import { formatDayFrom } from "@/lib/formats";

interface NoSlotNoticeProps {
  query: FitQuery;
  day: Day;
  onDay: (day: Day) => void;
  onPick: (start: number) => void;
}

/** Says why a day has no slot, and offers the next day that has. */
export function NoSlotNotice({ query, day, onDay, onPick }: NoSlotNoticeProps) {
  const { time, times } = useFormats();
  const today = useToday();
  const timeOff = useCache((cache) => cache.timeOff);
  const why = whyNoSlot(query, day);
  const [next] = nextDaysThatFit(query, 1, day);
  const gap = why.reason === "full" ? why.longestGap : undefined;

  function reason(): string {
    switch (why.reason) {
      case "closed":
        return "You are closed on this day.";
      case "over":
        return day === today ? "Today is already over for a job of this length." : "This day is already over.";
      case "too_long":
        return "Services take longer than working hours; enter a time manually.";
      case "time_off": {
        const whole = spanOfDays(day, 1, query.business.timeZone);
        const away = [...timeOff.values()].filter((entry) => overlaps(spanOfTimeOff(entry), whole));
        return `You have time off: ${away.map(({ label }) => label).join(", ")}.`;
      }
      case "full":
        return gap
          ? `This day is full. Its longest gap is ${formatDuration(minutesOf(gap))}, ${times(gap)}.`
          : "This day is full.";
    }
  }

  const nothingAhead = !next && why.reason !== "too_long" ? [`Nothing fits in the next ${LOOK_AHEAD_DAYS} days.`] : [];
  return (
    <Notice tone="caution" icon="event-busy" text={[reason(), ...nothingAhead]}>
      {/* A gap can be long enough and still hold no slot, when it starts between two steps. */}
      {gap && minutesOf(gap) >= query.durationMin && (
        <Button
          label={`Squeeze it in at ${time(gap.start)}`}
          kind="outline"
          compact
          onPress={() => onPick(gap.start)}
        />
      )}
      {next && (
        <Button
          label={`Next day that fits: ${formatDayFrom(today, next.date)}`}
          kind="outline"
          compact
          onPress={() => onDay(next.date)}
        />
      )}
    </Notice>
  );
}
