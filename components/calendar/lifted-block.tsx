import { useTimeCheck } from "@/components/booking/time-check";
import { Box } from "@/components/ui/elements";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { atLeastTappable } from "@/core/day-layout";
import { overlaps, spanFrom } from "@/core/spans";
import { extentOn } from "@/core/time-grid";
import { useFormats } from "@/hooks/use-business";
import { cn } from "@/lib/cn";
import type { Board, Move } from "./drag";
import { frameOf } from "./geometry";

function useLanding({ job, start }: Move) {
  const { clash } = useTimeCheck({ id: job.id, start, durationMin: job.durationMin });
  return { span: spanFrom(start, job.durationMin), isClash: clash !== null };
}

/** The job at its new time, above the columns of every day that it would touch. */
export function LiftedBlock({ move, board }: { move: Move; board: Board }) {
  const formats = useFormats();
  const { span, isClash } = useLanding(move);
  const { business, columns, columnWidth } = board;

  return columns.map(
    ({ agenda, left }) =>
      overlaps(agenda.span, span) && (
        <Box
          key={agenda.day}
          testID={isClash ? "lifted-clash" : "lifted"}
          className={cn(
            "pointer-events-none absolute overflow-hidden rounded-md px-1 opacity-90 shadow-md",
            isClash ? "bg-bad-ink" : "bg-info-ink",
          )}
          style={{
            ...frameOf(atLeastTappable(extentOn(agenda.span, span, business.timeZone))),
            left: left + 1,
            width: columnWidth - 1,
          }}
        >
          <Text variant="tiny" tone="onBrand" figures maxFontSizeMultiplier={1} className="leading-4">
            {columnWidth > 120 ? formats.times(span) : formats.time(span.start)}
          </Text>
        </Box>
      ),
  );
}

/** The new time again, over the grid's heading, where no finger hides it. */
export function DragReadout({ move }: { move: Move }) {
  const { dayAndTime, end } = useFormats();
  const { span, isClash } = useLanding(move);
  return (
    <Box
      role="status"
      className={cn(
        "pointer-events-none absolute inset-0 flex-row items-center justify-center gap-1.5 px-2",
        isClash ? "bg-bad-ink" : "bg-info-ink",
      )}
    >
      {isClash && <Icon name="warning" size={16} tone="onBrand" />}
      <Text variant="strong" tone="onBrand" figures numberOfLines={2} className="shrink text-center">
        {`${dayAndTime(span.start)} – ${end(span)}${isClash ? " · No bay free" : ""}`}
      </Text>
    </Box>
  );
}
