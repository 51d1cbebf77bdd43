import type { ReactNode } from "react";

import { cn } from "@/lib/cn";
import { Box } from "./elements";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers alone, where the row already says what the field is. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** The box that every kind of input has. */
export const fieldBox = (error: string | undefined): string =>
  cn("min-h-12 rounded-xl border bg-page px-3.5 py-3", error ? "border-bad" : "border-muted/30");

/** A label above an input, and its error or hint beneath. */
export function Field({ label, hideLabel, hint, error, className, children }: FieldProps & { children: ReactNode }) {
  return (
    <Box className={cn("gap-1.5", className)}>
      {!hideLabel && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {(error ?? hint) && (
        <Text variant="caption" tone={error ? "bad" : "muted"} role={error ? "alert" : undefined}>
          {error ?? hint}
        </Text>
      )}
    </Box>
  );
}

interface ButtonFieldProps extends FieldProps {
  shown: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field whose value is chosen elsewhere, in a picker that it opens. */
export function ButtonField({ shown, icon, onPress, ...field }: ButtonFieldProps) {
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        className={cn(fieldBox(field.error), "flex-row items-center justify-between gap-2")}
        onPress={onPress}
      >
        <Text className="shrink text-section">{shown}</Text>
        {icon && <Icon name={icon} tone="muted" />}
      </Touchable>
    </Field>
  );
}
