import { useFormats } from "@/hooks/use-business";
import { TextField, type TextFieldProps } from "./text-field";

/** Holds what was typed; `money.read` turns it into an amount. */
export function MoneyField({ label, ...field }: TextFieldProps) {
  const { money } = useFormats();
  return (
    <TextField
      label={`${label} (${money.symbol})`}
      placeholder={money.editable(0)}
      inputMode="decimal"
      selectTextOnFocus
      {...field}
    />
  );
}
