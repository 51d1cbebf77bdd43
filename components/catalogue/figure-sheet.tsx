import { MoneyField } from "@/components/ui/money-field";
import { FormSheet } from "@/components/ui/sheet";
import type { Service } from "@/core/records";
import type { Priced } from "@/core/totals";
import { useAction } from "@/hooks/use-action";
import { useFormats } from "@/hooks/use-business";
import { useForm } from "@/hooks/use-form";
import { updateRecord } from "@/lib/api/writes";
import { DurationField } from "./duration-field";
import { pricedSchema, pricedValues } from "./priced-form";

interface FigureSheetProps {
  service: Service;
  figure: keyof Priced;
  onClose: () => void;
}

/** Changes one figure of a service, straight from the list. */
export function FigureSheet({ service, figure, onClose }: FigureSheetProps) {
  const { money } = useFormats();
  const form = useForm(pricedSchema(money), pricedValues(money, service));
  const { run } = useAction();

  const store = (value: number) => updateRecord("services", service.id, { [figure]: value }).then(onClose);
  const save = () => form.submit((priced) => store(priced[figure]));

  return (
    <FormSheet title={service.name} form={form} onSave={save} onClose={onClose}>
      {figure === "priceMinor" ? (
        <MoneyField label="Price" autoFocus onSubmitEditing={save} {...form.field(figure)} />
      ) : (
        <DurationField onSubmitEditing={save} onChip={(minutes) => run(() => store(minutes))} {...form.field(figure)} />
      )}
    </FormSheet>
  );
}
