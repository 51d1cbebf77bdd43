import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useState } from "react";

import { STEPS } from "@/components/booking/draft";
import { Editor } from "@/components/booking/editor";
import { EmptyState, Loading } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { useAppointment } from "@/hooks/use-loaded";
import { failedWith, messageOf } from "@/lib/api/error";
import type { StackParams } from "@/lib/routes";

export function AppointmentScreen({ route: { params } }: NativeStackScreenProps<StackParams, "Appointment">) {
  const { appointment, error } = useAppointment(params.id);
  const isGone = failedWith(error, "not_found", "invalid");

  // The editor stays open when the appointment leaves the cache, because it may hold a draft.
  const [stored, setStored] = useState(appointment);
  if (appointment && appointment !== stored) setStored(appointment);

  if (stored) return <Editor stored={stored} isGone={isGone} firstStep={STEPS.find((step) => step === params.step)} />;
  return (
    <Screen kind="stack">
      <StackHeader title="Appointment" />
      {error ? (
        <EmptyState
          icon={isGone ? "event-busy" : "cloud-off"}
          title={isGone ? "This appointment no longer exists" : "This appointment is not on this device"}
          hint={isGone ? undefined : messageOf(error)}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
