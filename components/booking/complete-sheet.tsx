import { z } from "zod";

import { Box } from "@/components/ui/elements";
import { MoneyField } from "@/components/ui/money-field";
import { FormSheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { servicesSummary } from "@/core/names";
import { typed } from "@/core/schemas/typed";
import { repricedTo, sumOf } from "@/core/totals";
import { useFormats } from "@/hooks/use-business";
import { useForm } from "@/hooks/use-form";
import { showToast } from "@/lib/toast";
import { discountText, type Draft } from "./draft";
import type { Booking } from "./use-booking";

/** Shows the total before it goes into the wallet, and lets the final price differ from it. */
export function CompleteSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { draft, totals } = booking;
  const { money } = useFormats();
  const form = useForm(z.object({ total: typed(money.read) }), { total: money.editable(totals.totalMinor) });

  function pricedAt(total: number): Partial<Draft> {
    if (total === totals.totalMinor) return {};
    const { items, discountMinor } = repricedTo(draft.items, total);
    return { items, discount: discountText(discountMinor, money) };
  }

  function explanation(total: number | undefined): string | undefined {
    if (total === undefined) return undefined;
    if (total === totals.totalMinor) return total > 0 ? "It goes into the wallet as income." : undefined;
    const extra = total - sumOf(draft.items).priceMinor;
    if (extra > 0) return `${money.format(extra)} is added to ${draft.items.at(-1)?.nameSnapshot}.`;
    return `The discount becomes ${money.format(-extra)}.`;
  }

  const complete = () =>
    form.submit(({ total }) =>
      booking.changeStatus({ ...pricedAt(total), status: "completed" }, ({ totalMinor }) => {
        showToast(totalMinor > 0 ? `${money.format(totalMinor)} added to the wallet` : "Done, with nothing to pay");
      }),
    );

  return (
    <FormSheet title="Complete the job" form={form} saveLabel="Complete" onSave={complete} onClose={onClose}>
      <Box className="items-center gap-1 rounded-2xl bg-tint p-4">
        <Text variant="display" tone="brand" figures>
          {money.format(totals.totalMinor)}
        </Text>
        <Text tone="muted" className="text-center">
          {servicesSummary(draft.items)}
        </Text>
      </Box>
      <MoneyField
        label="Final price"
        hint={explanation(money.read(form.values.total).value)}
        onSubmitEditing={complete}
        {...form.field("total")}
      />
    </FormSheet>
  );
}
