import { useMemo } from "react";
import { ScrollView } from "react-native";

import { Figures } from "@/components/catalogue/figures";
import { Button } from "@/components/ui/button";
import { Box } from "@/components/ui/elements";
import { Notice } from "@/components/ui/notice";
import { Bar } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { LOOK_AHEAD_DAYS, nextDaysThatFit } from "@/core/availability";
import { dayAt } from "@/core/zones";
import { useFormats } from "@/hooks/use-business";
import { useToday } from "@/hooks/use-now";
import { formatDayFrom } from "@/lib/formats";
import { missingSteps, STEPS } from "./draft";
import { ClashNotice, TimeNotices } from "./time-check";
import type { Booking } from "./use-booking";
import { useFitQuery } from "./use-fit-query";

/** What the customer on the line is waiting to hear: how long, how much, and when. */
export function EditorFooter({ booking }: { booking: Booking }) {
  const { draft, totals, step } = booking;
  const nextStep = STEPS[STEPS.indexOf(step) + 1];
  const isReady = !nextStep || missingSteps(draft).length === 0;
  return (
    <Bar className="flex-row flex-wrap items-center justify-end gap-2 border-t border-line bg-card py-2.5 md:rounded-t-2xl">
      <Box className="min-w-[8rem] flex-1">
        <Figures of={{ durationMin: totals.durationMin, priceMinor: totals.totalMinor }} large testID="totals" />
        <When booking={booking} />
      </Box>
      <Box className="flex-row gap-1.5">
        {nextStep && (
          <Button
            label="Next"
            kind={isReady ? "outline" : "primary"}
            className="px-3.5"
            onPress={() => booking.setStep(nextStep)}
          />
        )}
        <Button
          label="Save"
          kind={isReady ? "primary" : "neutral"}
          className={nextStep ? "px-3.5" : "px-10"}
          busy={booking.isBusy}
          onPress={booking.save}
        />
      </Box>
    </Bar>
  );
}

function When({ booking: { id, draft, totals, clash } }: { booking: Booking }) {
  const { time } = useFormats();
  const today = useToday();
  const query = useFitQuery(id, totals.durationMin);
  const isQuoting = draft.start === null && totals.durationMin > 0;
  const earliest = useMemo(() => (isQuoting ? nextDaysThatFit(query, 1)[0]?.starts[0] : undefined), [isQuoting, query]);
  const when = (start: number) => `${formatDayFrom(today, dayAt(start, query.business.timeZone))}, ${time(start)}`;

  function text() {
    if (draft.start !== null) return clash ? `Conflict: ${when(draft.start)}` : when(draft.start);
    if (!isQuoting) return "No services yet";
    return earliest === undefined ? `No slot in ${LOOK_AHEAD_DAYS} days` : `Earliest: ${when(earliest)}`;
  }

  return (
    <Text variant="caption" tone={clash ? "bad" : "muted"} testID="when">
      {text()}
    </Text>
  );
}

/** What is wrong with the chosen time. It stands by the footer, where it moves nothing under the thumb. */
export function TimeWarnings({ booking }: { booking: Booking }) {
  const { job, clash, notices, knowledge, isClashAccepted, canMove } = booking;
  if (!job || (!clash && notices.length === 0 && knowledge !== "unavailable")) return null;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="max-h-[45%] shrink-0 grow-0 border-t border-line bg-card"
    >
      <Bar className="gap-2 py-2">
        {clash && isClashAccepted && <Notice tone="caution" text="This will be booked in spite of the conflict." />}
        {clash && !isClashAccepted && (
          <ClashNotice
            job={job}
            clash={clash}
            onPick={canMove ? (start) => booking.edit({ start }) : undefined}
            onBookAnyway={booking.bookAnyway}
          />
        )}
        <TimeNotices notices={notices} />
        {knowledge === "unavailable" && (
          <Notice text="That day is not on this device, so it can't be checked for conflicts." />
        )}
      </Bar>
    </ScrollView>
  );
}
