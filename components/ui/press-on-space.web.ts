import type { KeyboardEvent } from "react";

/** react-native-web answers the space bar only on buttons, yet it is the key for switches, radios and checkboxes. */
export const pressOnSpace = (onPress: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== " ") return;
    event.preventDefault();
    onPress();
  },
});
