import { Notice } from "@/components/ui/notice";
import { ScrollBody } from "@/components/ui/screen";
import { Extras } from "./extras";
import { OvertakenNotice } from "./overtaken-notice";
import { StatusActions } from "./status-actions";
import { SummaryCard } from "./summary-card";
import type { Booking } from "./use-booking";

export function SummaryStep({ booking }: { booking: Booking }) {
  const { base, isGone } = booking;
  return (
    <ScrollBody>
      {isGone && (
        <Notice tone="caution" title="Deleted on another device" text="Save books it again as a new appointment." />
      )}
      <OvertakenNotice booking={booking} />
      {base && <StatusActions booking={booking} appointment={base} />}
      {base && <SummaryCard booking={booking} />}
      <Extras booking={booking} />
      {!base && <SummaryCard booking={booking} />}
    </ScrollBody>
  );
}
