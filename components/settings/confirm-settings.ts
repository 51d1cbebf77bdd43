import { confirm } from "@/components/ui/dialog";
import { currencyDecimals } from "@/core/money";
import type { Business } from "@/core/records";
import type { BusinessInput } from "@/core/schemas/business";
import { selectBusy } from "@/lib/cache/derived";
import { useCache } from "@/lib/cache/store";
import { formatsFor } from "@/lib/formats";

/** Says what a new currency or zone does to the records that exist, and resolves to whether the owner agrees. */
export async function confirmSettings(before: Business, after: BusinessInput): Promise<boolean> {
  const was = formatsFor(before.timeZone, before.currency);
  const becomes = formatsFor(after.timeZone, after.currency);
  const effects: string[] = [];

  if (after.currency !== before.currency) {
    const forty = 40 * 10 ** was.money.decimals;
    effects.push(
      currencyDecimals(after.currency) === was.money.decimals
        ? `Amounts are relabelled, not converted: ${was.money.format(forty)} will read ${becomes.money.format(forty)}.`
        : `${after.currency} has another number of decimals, so this works only while no amount is stored.`,
    );
  }
  if (after.timeZone !== before.timeZone) {
    const starts = selectBusy(useCache.getState()).flatMap(({ start, allBays }) =>
      allBays || start < Date.now() ? [] : start,
    );
    const next = starts.reduce((earliest, start) => Math.min(earliest, start), Infinity);
    if (next < Infinity) {
      effects.push(
        `No booking moves, but its clock time may. The next one, ${was.dayAndTime(next)}, will read ${becomes.dayAndTime(next)}.`,
      );
    }
  }
  return (
    effects.length === 0 ||
    confirm({ title: "Change these settings?", message: effects.join("\n\n"), action: "Change" })
  );
}
