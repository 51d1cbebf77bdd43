import { Box } from "@/components/ui/elements";
import { Icon } from "@/components/ui/icon";
import { Bar } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { cn } from "@/lib/cn";
import type { BookingStep } from "@/lib/routes";
import { missingSteps } from "./draft";
import type { Booking } from "./use-booking";

const NAMES: Record<BookingStep, string> = { client: "Client", services: "Services", time: "Time", summary: "Summary" };

/** The four steps, to be taken in any order. */
export function StepBar({ booking }: { booking: Booking }) {
  const missing = missingSteps(booking.draft);
  return (
    <Bar>
      <Box role="tablist" aria-label="Steps" className="flex-row gap-1.5">
        {booking.steps.map((step) => {
          const isOpen = step === booking.step;
          const isDone = step !== "summary" && !missing.includes(step);
          const hasClash = step === "time" && booking.clash !== null;
          const tone = hasClash ? "bad" : isOpen ? "brand" : "muted";
          return (
            <Touchable
              key={step}
              role="tab"
              aria-selected={isOpen}
              className="flex-1 gap-1.5 pt-1"
              onPress={() => booking.setStep(step)}
            >
              <Box
                className={cn(
                  "h-1 rounded-full bg-muted/20",
                  isDone && "bg-brand/45",
                  isOpen && "bg-brand",
                  hasClash && "bg-bad",
                )}
              />
              <Box className="flex-row items-center justify-center gap-0.5">
                {isDone && (
                  <Box className="hidden min-[360px]:flex">
                    <Icon name={hasClash ? "warning" : "check"} size={14} tone={tone} />
                  </Box>
                )}
                <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2} className="shrink">
                  {NAMES[step]}
                </Text>
              </Box>
            </Touchable>
          );
        })}
      </Box>
    </Bar>
  );
}
