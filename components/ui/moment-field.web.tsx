import { LIMITS } from "@/core/limits";
import { cn } from "@/lib/cn";
import { Field, fieldBox } from "./field";
import type { MomentFieldProps } from "./moment-field-props";
import { usePalette } from "./palette";

const YEARS = { min: `${LIMITS.firstYear}-01-01`, max: `${LIMITS.lastYear}-12-31` };

export function MomentField({ mode, value, onChange, ...field }: MomentFieldProps) {
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        aria-invalid={field.error !== undefined}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className={cn(fieldBox(field.error), "w-full min-w-0 border-solid px-2.5 py-2 font-regular text-row text-ink")}
        style={{ colorScheme: usePalette().scheme }}
        {...(mode === "date" && YEARS)}
      />
    </Field>
  );
}
