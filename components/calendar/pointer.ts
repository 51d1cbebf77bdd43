import type { View } from "react-native";

// On a phone a gesture that starts cancels the scroll and the press by itself. Only the `.web` twin has work to do.

export const takeOverPointer = (): void => {};

export const yieldToGestures = (_view: View | null): (() => void) | undefined => undefined;
