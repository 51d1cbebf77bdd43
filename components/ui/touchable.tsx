import { Pressable, type PressableProps } from "react-native";

import { cn } from "@/lib/cn";
import { pressOnSpace } from "./press-on-space";

export interface TouchableProps extends Omit<PressableProps, "onPress" | "style"> {
  onPress: () => void;
}

/** Whatever can be tapped: it has a role, is at least 44 high, and shows that it is pressed. */
export function Touchable({ role = "button", className, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      className={cn("min-h-11 active:opacity-60", className)}
      onPress={() => onPress()}
      {...(role !== "button" && pressOnSpace(onPress))}
      {...props}
    />
  );
}
