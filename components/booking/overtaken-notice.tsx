import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { formatDuration } from "@/core/durations";
import { DELETED_CLIENT, servicesSummary, vehicleWithPlate } from "@/core/names";
import { STATUS_NAMES } from "@/core/statuses";
import { sumOf } from "@/core/totals";
import { useFormats } from "@/hooks/use-business";
import { useCache } from "@/lib/cache/store";
import type { Draft } from "./draft";
import type { Booking } from "./use-booking";

/** Shows what another device changed while this one held a draft. */
export function OvertakenNotice({
  booking: { overtaken, untouched, draft: mine, base, canEdit, reset },
}: {
  booking: Booking;
}) {
  const { money, dayAndTime } = useFormats();
  const clients = useCache((cache) => cache.clients);
  const vehicles = useCache((cache) => cache.vehicles);
  if (!overtaken) return null;

  function inWords(draft: Draft): Record<string, string> {
    const { priceMinor, durationMin } = sumOf(draft.items);
    const vehicle = vehicles.get(draft.vehicleId ?? "");
    return {
      Status: STATUS_NAMES[draft.status],
      Time: draft.start === null ? "none" : dayAndTime(draft.start),
      Client: clients.get(draft.clientId ?? "")?.name ?? DELETED_CLIENT,
      Vehicle: vehicle ? vehicleWithPlate(vehicle) : "none",
      Services: `${servicesSummary(draft.items)} (${formatDuration(durationMin)}, ${money.format(priceMinor)})`,
      Discount: draft.discount || "none",
      Note: draft.note ? `“${draft.note}”` : "none",
      Reminder: draft.emailReminder ? "on" : "off",
    };
  }

  const before = inWords(overtaken);
  const changes = Object.entries(inWords(untouched))
    .filter(([part, now]) => now !== before[part])
    .map(([part, now]) => `${part}: ${before[part]} → ${now}`);

  function advice(): string {
    if (mine.status !== untouched.status) return `Save to make it ${STATUS_NAMES[mine.status]}, as you asked.`;
    if (!canEdit) return "It is no longer scheduled, so of your changes only a note can still be saved.";
    return "Your own changes are still here. Save again to keep them.";
  }

  return (
    <Notice tone="caution" icon="devices" title="Changed on another device" text={[...changes, advice()]}>
      <Button label="Drop my changes" kind="neutral" compact onPress={() => reset(base)} />
    </Notice>
  );
}
