import type { TextStyle } from "react-native";

/** A phone heeds `maxFontSizeMultiplier` by itself; see the `.web` twin. */
export const textCap = (_multiplier: number | null | undefined): TextStyle | undefined => undefined;
