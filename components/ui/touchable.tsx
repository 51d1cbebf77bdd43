import { cn } from "@/lib/cn";
import type { PressProps } from "./element-props";
import { Press } from "./elements";

export type TouchableProps = PressProps;

/** Whatever can be tapped: it has a role, is at least 44 high, and shows that it is pressed. */
export function Touchable({ role = "button", className, onPress, ...props }: TouchableProps) {
  return (
    <Press role={role} className={cn("min-h-11 active:opacity-60", className)} onPress={() => onPress()} {...props} />
  );
}
