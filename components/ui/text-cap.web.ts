import type { TextStyle } from "react-native";

/** react-native-web ignores `maxFontSizeMultiplier`, so the theme's font sizes read it from this variable. */
export const textCap = (multiplier: number | null | undefined): TextStyle | undefined =>
  multiplier ? ({ "--text-cap": String(multiplier) } as TextStyle) : undefined;
