import { useEffect } from "react";

import { Box } from "@/components/ui/elements";
import { StackHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { Day } from "@/core/dates";
import { hideToast } from "@/lib/toast";
import { ClientStep } from "./client-step";
import { EditorFooter, TimeWarnings } from "./editor-footer";
import { ServicesStep } from "./services-step";
import { StepBar } from "./step-bar";
import { SummaryStep } from "./summary-step";
import { TimeStep } from "./time-step";
import { useBooking, type BookingOptions } from "./use-booking";

type EditorProps = BookingOptions & { firstDay?: Day };

export function Editor(props: EditorProps) {
  // News of the last booking would cover this one's warnings.
  useEffect(() => hideToast("done"), []);
  return (
    <Screen kind="stack">
      <Steps {...props} />
    </Screen>
  );
}

function Steps({ firstDay, ...options }: EditorProps) {
  const booking = useBooking(options);
  const { steps, step, draft, edit, canMove } = booking;
  return (
    <>
      <StackHeader title={options.stored ? "Appointment" : "New appointment"} isForm>
        {canMove && (
          <Text variant="detail" tone="muted" maxFontSizeMultiplier={1.2}>
            Step {steps.indexOf(step) + 1}/{steps.length}
          </Text>
        )}
      </StackHeader>
      {canMove && <StepBar booking={booking} />}
      <Box className="flex-1">
        {step === "client" && <ClientStep booking={booking} />}
        {step === "services" && <ServicesStep items={draft.items} edit={edit} />}
        {step === "time" && <TimeStep booking={booking} firstDay={firstDay} />}
        {step === "summary" && <SummaryStep booking={booking} />}
      </Box>
      {(step === "time" || step === "summary") && <TimeWarnings booking={booking} />}
      <EditorFooter booking={booking} />
    </>
  );
}
