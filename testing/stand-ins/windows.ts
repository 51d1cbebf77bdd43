import { StyleSheet } from "react-native";

const hidesItsChildren = ({ props }) =>
  props["aria-hidden"] ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === "no-hide-descendants" ||
  StyleSheet.flatten(props.style)?.display === "none";

/** On a phone a modal is a window of its own, so it stays in sight when the screen that it belongs to is hidden. */
export function isHiddenFromAccessibility(element) {
  for (let at = element; at && at.type !== "Modal"; at = at.parent) if (hidesItsChildren(at)) return true;
  return !element;
}
