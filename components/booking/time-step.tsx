import { useMemo, useState } from "react";

import { Button } from "@/components/ui/button";
import { Overline } from "@/components/ui/card";
import { Box } from "@/components/ui/elements";
import { Notice } from "@/components/ui/notice";
import { ScrollBody } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { nextDaysThatFit } from "@/core/availability";
import type { Day } from "@/core/dates";
import { suggestSlots } from "@/core/slots";
import { dayAt } from "@/core/zones";
import { useBusiness, useFormats } from "@/hooks/use-business";
import { useToday } from "@/hooks/use-now";
import { formatDay, formatDayFrom } from "@/lib/formats";
import { DayPicker } from "./day-picker";
import { ManualTime } from "./manual-time";
import { NoSlotNotice } from "./no-slot-notice";
import { SlotGrid, SlotPill } from "./slot-grid";
import type { Booking } from "./use-booking";
import { useFitQuery } from "./use-fit-query";

const SOONEST_SHOWN = 3;

export function TimeStep({ booking, firstDay }: { booking: Booking; firstDay?: Day }) {
  const { id, base, draft, totals, edit } = booking;
  const { timeZone, slotStepMin } = useBusiness();
  const { time } = useFormats();
  const today = useToday();
  const query = useFitQuery(id, totals.durationMin || slotStepMin);
  const soonest = useMemo(() => nextDaysThatFit(query, SOONEST_SHOWN), [query]);

  // The day on show follows the chosen time, until the owner looks at another.
  const [browsed, setBrowsed] = useState<{ day: Day; whileAt: number | null }>();
  const startDay = draft.start === null ? undefined : dayAt(draft.start, timeZone);
  // A job that is to be moved out of the past has nothing to pick on its own day.
  const isLeftBehind = base && Date.parse(base.start) === draft.start && (startDay ?? today) < today;
  const chosenDay = isLeftBehind ? undefined : startDay;
  const browsedDay = browsed?.whileAt === draft.start ? browsed.day : undefined;
  const day = browsedDay ?? chosenDay ?? firstDay ?? soonest[0]?.date ?? today;
  const showDay = (shown: Day) => setBrowsed({ day: shown, whileAt: draft.start });

  const [isManual, setManual] = useState(false);
  const [slots] = suggestSlots({ ...query, from: day, days: 1 });
  function pick(start: number | null) {
    setBrowsed(start === null ? { day, whileAt: null } : undefined);
    edit({ start });
  }

  return (
    <ScrollBody>
      {totals.durationMin === 0 && (
        <Notice text="No services are picked yet, so these are all the free times. Yours is checked again when you pick them." />
      )}
      {soonest.length > 0 && (
        <Box className="gap-2">
          <Overline>Soonest</Overline>
          <Box role="radiogroup" aria-label="Soonest" className="flex-row gap-2">
            {soonest.flatMap(({ date, starts }) =>
              starts
                .slice(0, 1)
                .map((start) => (
                  <SlotPill
                    key={date}
                    above={formatDayFrom(today, date)}
                    time={time(start)}
                    isChosen={start === draft.start}
                    onPress={() => pick(start)}
                  />
                )),
            )}
          </Box>
        </Box>
      )}

      <DayPicker query={query} day={day} onChange={showDay} />

      <Box className="-my-1 flex-row flex-wrap items-center justify-between">
        <Text variant="section" role="heading" aria-level={2}>
          {formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? "long" : "withYear")}
        </Text>
        <Button
          label="Enter a time"
          kind="plain"
          icon="edit"
          compact
          aria-expanded={isManual}
          className="-mr-2 px-2"
          onPress={() => setManual(!isManual)}
        />
      </Box>
      {isManual && <ManualTime day={day} start={draft.start} onPick={pick} />}

      {slots && slots.starts.length > 0 ? (
        <SlotGrid slots={slots} durationMin={totals.durationMin} chosen={draft.start} onPick={pick} />
      ) : (
        <NoSlotNotice query={query} day={day} onDay={showDay} onPick={pick} />
      )}
    </ScrollBody>
  );
}
