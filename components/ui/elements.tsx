import type { ComponentType } from "react";
import { Pressable, Text, View } from "react-native";

import type { ElementProps, PressProps, TapAreaProps, WordsProps } from "./element-props";

/** A `View` that needs no ref, layout event or touch of its own. See the `.web` twin for why it exists. */
export const Box = View as ComponentType<ElementProps>;

export const Words = Text as ComponentType<WordsProps>;

export const Press: ComponentType<PressProps> = Pressable;

/** For a finger or a mouse alone. Keyboards and screen readers never meet it, and need another way. */
export function TapArea({ onTap, ...props }: TapAreaProps) {
  return <Pressable aria-hidden focusable={false} onPress={(event) => onTap(event.nativeEvent.locationY)} {...props} />;
}
