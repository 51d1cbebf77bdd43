import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Button, IconButton } from "@/components/ui/button";
import { confirm } from "@/components/ui/dialog";
import { Box } from "@/components/ui/elements";
import type { Appointment, Status } from "@/core/records";
import { useAction } from "@/hooks/use-action";
import { useFormats } from "@/hooks/use-business";
import { useNow } from "@/hooks/use-now";
import { deleteRecord } from "@/lib/api/writes";
import { showToast } from "@/lib/toast";
import { JobBadges } from "./appointment-card";
import { CompleteSheet } from "./complete-sheet";
import type { Booking } from "./use-booking";

/** An appointment's status, and all that can be done with it from there. */
export function StatusActions({ booking, appointment }: { booking: Booking; appointment: Appointment }) {
  const navigation = useNavigation();
  const { money } = useFormats();
  const now = useNow();
  // The sheet is about one version. It closes when that is completed, or is overtaken by another device's.
  const [completedVersion, setCompletedVersion] = useState<number>();
  const { run } = useAction();
  const { id, status, totalMinor, clientId, version } = appointment;

  const become = (next: Status, done: string) => booking.changeStatus({ status: next }, () => showToast(done));

  async function markNoShow() {
    const message = "This is final. If they call, you can book them again.";
    if (!(await confirm({ title: "Mark as a no-show?", message, action: "Mark no-show", destructive: true }))) return;
    await become("no_show", "Marked as a no-show");
  }

  function rebook() {
    if (Date.parse(appointment.start) >= now) return become("scheduled", "Rebooked");
    booking.edit({ status: "scheduled" });
    booking.setStep("time");
  }

  async function remove() {
    const hasIncome = status === "completed" && totalMinor > 0;
    const message = `${hasIncome ? `Its income of ${money.format(totalMinor)} leaves the wallet with it. ` : ""}This can't be undone.`;
    if (!(await confirm({ title: "Delete this appointment?", message, action: "Delete", destructive: true }))) return;
    await deleteRecord("appointments", id);
    showToast("Appointment deleted");
    booking.leave(navigation.goBack);
  }

  const bookAgain = () => navigation.dispatch(StackActions.replace("NewAppointment", { repeat: id }));
  const minor = { kind: "neutral", compact: true, className: "grow px-2.5" } as const;

  return (
    <Box className="gap-2">
      <Box className="-my-1.5 flex-row items-center justify-between">
        <JobBadges appointment={appointment} />
        <IconButton icon="delete-outline" kind="round" label="Delete" className="-mr-1" onPress={() => run(remove)} />
      </Box>
      {status === "scheduled" && (
        <Box className="flex-row flex-wrap gap-2">
          <Button label="Complete" icon="check" className="grow" onPress={() => setCompletedVersion(version)} />
          <Button
            label="Move to…"
            kind="outline"
            icon="event"
            className="grow"
            onPress={() => booking.setStep("time")}
          />
        </Box>
      )}
      <Box className="flex-row flex-wrap gap-2">
        {status === "scheduled" && (
          <Button label="Cancel job" {...minor} onPress={() => become("cancelled", "Cancelled")} />
        )}
        {status === "scheduled" && <Button label="No-show" {...minor} onPress={markNoShow} />}
        {status === "completed" && (
          <Button
            label="Undo completion"
            icon="undo"
            {...minor}
            onPress={() => become("scheduled", "Scheduled again")}
          />
        )}
        {status === "cancelled" && clientId && <Button label="Rebook" icon="undo" {...minor} onPress={rebook} />}
        {clientId && <Button label="Book again" icon="repeat" {...minor} onPress={bookAgain} />}
      </Box>
      {completedVersion === version && (
        <CompleteSheet booking={booking} onClose={() => setCompletedVersion(undefined)} />
      )}
    </Box>
  );
}
