import { memo } from "react";

import { Box } from "@/components/ui/elements";
import { Text } from "@/components/ui/text";
import { minuteAt } from "@/core/zones";
import { useBusiness } from "@/hooks/use-business";
import { useNow } from "@/hooks/use-now";
import { formatClock } from "@/lib/formats";
import { AXIS_WIDTH, HOUR_HEIGHT, pointsOf } from "./geometry";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

const LABEL_HEIGHT = 14;
/** The axis has a fixed width, so its text has a fixed size. */
const LABEL_TEXT = "text-[11px] leading-[14px]";

const labelTop = (minute: number) => Math.max(0, pointsOf(minute) - LABEL_HEIGHT / 2);

const useMinuteNow = () => minuteAt(useNow(), useBusiness().timeZone);

export const HourLines = memo(function HourLines() {
  return HOURS.map((hour) => (
    <Box
      key={hour}
      testID={`hour-${hour}`}
      className="absolute right-0 h-px bg-muted/20"
      style={{ top: hour * HOUR_HEIGHT, left: AXIS_WIDTH }}
    />
  ));
});

const HourLabel = memo(function HourLabel({ hour }: { hour: number }) {
  return (
    <Text
      tone="muted"
      figures
      maxFontSizeMultiplier={1}
      className={`absolute inset-x-0 pr-1 text-right ${LABEL_TEXT}`}
      style={{ top: labelTop(hour * 60) }}
    >
      {formatClock(hour * 60).replace(":00 ", " ")}
    </Text>
  );
});

/** The hours down the left, and among them the time now, which takes the place of an hour that it would touch. */
export const HourLabels = memo(function HourLabels({ showsNow }: { showsNow: boolean }) {
  const minute = useMinuteNow();
  const isClear = (hour: number) => !showsNow || Math.abs(labelTop(hour * 60) - labelTop(minute)) >= LABEL_HEIGHT;
  return (
    <Box aria-hidden className="absolute inset-y-0 left-0" style={{ width: AXIS_WIDTH }}>
      {HOURS.filter(isClear).map((hour) => (
        <HourLabel key={hour} hour={hour} />
      ))}
      {showsNow && (
        <Box
          className="absolute left-0.5 right-0 items-center rounded-full bg-bad-ink"
          style={{ top: labelTop(minute) }}
        >
          <Text variant="tiny" tone="onBrand" figures maxFontSizeMultiplier={1} className={LABEL_TEXT}>
            {formatClock(minute).split(" ")[0]}
          </Text>
        </Box>
      )}
    </Box>
  );
});

/** Crosses today's column and its blocks, whose text shows through it. */
export function NowLine({ left, width }: { left: number; width: number }) {
  const top = pointsOf(useMinuteNow()) - 1;
  return <Box className="pointer-events-none absolute h-0.5 bg-bad/50" style={{ top, left, width }} />;
}
