import { cn } from "@/lib/cn";
import { Box } from "./elements";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  className?: string;
}

/** A switch whose whole row can be tapped. */
export function Toggle({ label, hint, value, onChange, className }: ToggleProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      className={cn("flex-row items-center gap-3", className)}
      onPress={() => onChange(!value)}
    >
      <Box className={cn("h-6 w-10 justify-center rounded-xl px-0.5", value ? "items-end bg-brand" : "bg-muted/70")}>
        <Box className="h-5 w-5 rounded-full bg-card" />
      </Box>
      <Box className="shrink">
        <Text variant="strong">{label}</Text>
        {hint && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </Box>
    </Touchable>
  );
}
