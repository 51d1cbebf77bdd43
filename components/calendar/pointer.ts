import type { GestureResponderEvent, View } from "react-native";

/** How far below the top of the pressed view the press landed. */
export const pressedY = (event: GestureResponderEvent): number => event.nativeEvent.locationY;

// On a phone a gesture that starts cancels the scroll and the press by itself. Only the `.web` twin has work to do.

export const takeOverPointer = (): void => {};

export const yieldToGestures = (_view: View | null): (() => void) | undefined => undefined;
