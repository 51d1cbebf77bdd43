import { useParties } from "@/components/booking/use-parties";
import { Box } from "@/components/ui/elements";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { vehicleName } from "@/core/names";
import type { Appointment } from "@/core/records";
import { useFormats } from "@/hooks/use-business";
import { useNow } from "@/hooks/use-now";
import { spanOf } from "@/lib/cache/derived";
import { LoadBar, loadWords, NO_APPOINTMENTS } from "./day-load";
import type { CalendarDay } from "./use-agendas";

function NextJob({ job, onPress }: { job: Appointment; onPress: () => void }) {
  const { time } = useFormats();
  const { clientName, vehicle } = useParties(job);
  return (
    <Touchable className="flex-1 items-end justify-center" onPress={onPress}>
      <Text variant="tiny" tone="muted" figures maxFontSizeMultiplier={1.3}>
        Up next, {time(spanOf(job).start)}
      </Text>
      <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3} className="max-w-full">
        {vehicle ? vehicleName(vehicle) : clientName}
      </Text>
    </Touchable>
  );
}

interface DayHeadingProps {
  agenda: CalendarDay;
  onBook: () => void;
  onJob: (id: string) => void;
}

/** How full the day is and, if it is today, what comes next. */
export function DayHeading({ agenda, onBook, onJob }: DayHeadingProps) {
  const now = useNow();

  if (agenda.knowledge === "known" && agenda.work.length === 0) {
    return (
      <Touchable className="flex-row flex-wrap items-center justify-center gap-x-1.5 px-3 py-3" onPress={onBook}>
        <Icon name="add-circle-outline" size={18} tone="brand" />
        <Text variant="strong" tone="brand" className="shrink">
          {NO_APPOINTMENTS}
        </Text>
        {agenda.load === null && (
          <Text variant="label" tone="muted">
            ({loadWords(agenda)})
          </Text>
        )}
      </Touchable>
    );
  }

  const next = agenda.work.find(({ item, span }) => item.status === "scheduled" && span.start >= now)?.item;
  return (
    <Box className="min-h-11 flex-row items-center gap-4 px-gutter">
      <Box className="shrink gap-1 py-1">
        <Text variant="label" figures maxFontSizeMultiplier={1.3}>
          {loadWords(agenda)}
        </Text>
        <LoadBar agenda={agenda} className="w-32" />
      </Box>
      {next && agenda.span.start <= now && <NextJob job={next} onPress={() => onJob(next.id)} />}
    </Box>
  );
}
