import { ActivityIndicator } from "react-native";

import { cn } from "@/lib/cn";
import { Box } from "./elements";
import { Icon, type IconName } from "./icon";
import { usePalette } from "./palette";
import { Text } from "./text";
import { INKS } from "./tones";
import { Touchable, type TouchableProps } from "./touchable";

const KINDS = {
  primary: { surface: "border-brand bg-brand", tone: "onBrand" },
  outline: { surface: "border-brand bg-card", tone: "brand" },
  neutral: { surface: "border-line bg-card", tone: "ink" },
  danger: { surface: "border-bad/50 bg-card", tone: "bad" },
  plain: { surface: "border-transparent", tone: "brand" },
} as const;

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** A pill, for headers and rows. */
  compact?: boolean;
  busy?: boolean;
}

export function Button({ label, kind = "primary", icon, compact, busy, className, ...props }: ButtonProps) {
  const { surface, tone } = KINDS[kind];
  const spinnerColour = usePalette()[INKS[tone].colour];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      className={cn(
        "max-w-full flex-row items-center justify-center gap-1.5 border px-4 py-1.5",
        compact ? "rounded-[22px]" : "min-h-12 rounded-[14px]",
        surface,
        className,
      )}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={spinnerColour} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text variant={compact ? "strong" : "row"} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

const DISCS = { plain: "", round: "border border-line bg-card", filled: "bg-brand" } as const;

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  label: string;
  kind?: keyof typeof DISCS;
}

/** A disc of 36 in a target of 44. */
export function IconButton({ icon, label, kind = "plain", className, disabled, ...props }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      className={cn("w-11 items-center justify-center", disabled && "opacity-30", className)}
      {...props}
    >
      <Box className={cn("h-9 w-9 items-center justify-center rounded-full", DISCS[kind])}>
        <Icon name={icon} size={kind === "round" ? 20 : 24} tone={kind === "filled" ? "onBrand" : "ink"} />
      </Box>
    </Touchable>
  );
}
