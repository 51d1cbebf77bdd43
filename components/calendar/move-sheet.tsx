import { useNavigation } from "@react-navigation/native";

import { ClashNotice, TimeNotices, useTimeCheck } from "@/components/booking/time-check";
import { useIsOverbooked } from "@/components/booking/use-overbooked";
import { useParties } from "@/components/booking/use-parties";
import { Button } from "@/components/ui/button";
import { Box } from "@/components/ui/elements";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { vehicleWithPlate } from "@/core/names";
import type { Appointment } from "@/core/records";
import { spanFrom, type Span } from "@/core/spans";
import { dayAt } from "@/core/zones";
import { useAction } from "@/hooks/use-action";
import { useBusiness, useFormats } from "@/hooks/use-business";
import { updateRecord } from "@/lib/api/writes";
import { spanOf } from "@/lib/cache/derived";
import { formatDay } from "@/lib/formats";
import { showError, showToast } from "@/lib/toast";
import type { Move } from "./drag";

const saveStart = ({ id, version }: Appointment, start: number, bookAnyway: boolean) =>
  updateRecord("appointments", id, { version, start: new Date(start).toISOString(), bookAnyway });

function When({ span, isNew }: { span: Span; isNew?: boolean }) {
  const { timeZone } = useBusiness();
  const { time, end } = useFormats();
  return (
    <Box className={isNew ? "flex-1 rounded-xl bg-brand/10 p-3" : "flex-1 rounded-xl border border-line p-3"}>
      <Text variant="label" tone={isNew ? "brand" : "muted"}>
        {formatDay(dayAt(span.start, timeZone))}
      </Text>
      <Text variant="heading" tone={isNew ? "ink" : "muted"} figures>
        {time(span.start)}
      </Text>
      <Text variant="caption" tone="muted" figures>
        until {end(span)}
      </Text>
    </Box>
  );
}

interface MoveSheetProps {
  move: Move;
  /** Another start, or nothing once the move is saved, refused or given up. */
  onChange: (move: Move | undefined) => void;
}

/** Asks before a dropped job is saved at its new time. */
export function MoveSheet({ move: { job, start }, onChange }: MoveSheetProps) {
  const navigation = useNavigation();
  const { dayAndTime } = useFormats();
  const { clientName, vehicle } = useParties(job);
  const wasOverbooked = useIsOverbooked(job.id);
  const placed = { id: job.id, start, durationMin: job.durationMin };
  const { clash, notices } = useTimeCheck(placed);
  const { run, isBusy } = useAction();
  const close = () => onChange(undefined);

  const save = (bookAnyway: boolean) =>
    run(async () => {
      const moved = await saveStart(job, start, bookAnyway).finally(close);
      // Undo may restore a clash that the owner had accepted, but must not make a new one.
      const undo = () => saveStart(moved, spanOf(job).start, wasOverbooked);
      showToast(`Moved to ${dayAndTime(start)}`, {
        label: "Undo",
        onPress: () => undo().then(() => showToast(`Moved back to ${dayAndTime(spanOf(job).start)}`), showError),
      });
    });

  function chooseSlot() {
    close();
    navigation.navigate("Appointment", { id: job.id, step: "time" });
  }

  return (
    <Sheet
      title="Move this appointment?"
      onClose={close}
      footer={
        <Box className="flex-row flex-wrap gap-2">
          <Button label="Move to…" kind="neutral" className="grow" onPress={chooseSlot} />
          {!clash && <Button label="Move" busy={isBusy} className="min-w-32 grow-[3]" onPress={() => save(false)} />}
        </Box>
      }
    >
      <Text tone="muted">{vehicle ? `${vehicleWithPlate(vehicle)} · ${clientName}` : clientName}</Text>
      <Box className="flex-row items-stretch gap-2">
        <When span={spanOf(job)} />
        <Box role="img" aria-label="to" className="justify-center">
          <Icon name="arrow-forward" tone="muted" />
        </Box>
        <When span={spanFrom(start, job.durationMin)} isNew />
      </Box>
      <TimeNotices notices={notices} />
      {clash && (
        <ClashNotice
          job={placed}
          clash={clash}
          busy={isBusy}
          onPick={(fit) => onChange(fit === spanOf(job).start ? undefined : { job, start: fit })}
          onBookAnyway={() => save(true)}
        />
      )}
    </Sheet>
  );
}
