import type { CSSProperties } from "react";
import { StyleSheet } from "react-native";

import type { ElementProps, PressProps, TapAreaProps, WordsProps } from "./element-props";
import { moveAmongChoices } from "./choice-keys";

/**
 * Plain DOM elements. react-native-web and NativeWind wrap each of theirs in two or three components and
 * a dozen hooks, which is most of what drawing a full week or a list costs. The base classes are in index.html.
 */

// A list hands its empty state a style of its own, as an array.
const cssOf = (style: ElementProps["style"]) =>
  (Array.isArray(style) ? StyleSheet.flatten(style) : style) as CSSProperties;

export function Box({ className = "", testID, accessible, style, ...props }: ElementProps) {
  const onKeyDown = props.role === "radiogroup" || props.role === "tablist" ? moveAmongChoices : undefined;
  return (
    <div className={`box ${className}`} data-testid={testID} style={cssOf(style)} onKeyDown={onKeyDown} {...props} />
  );
}

const CLAMPS = { 0: "", 1: "one-line", 2: "line-clamp-2", 3: "line-clamp-3" };

const TEXT_CAPS = {
  1: "[--text-cap:1]",
  1.2: "[--text-cap:1.2]",
  1.3: "[--text-cap:1.3]",
  1.4: "[--text-cap:1.4]",
  1.5: "[--text-cap:1.5]",
  2: "",
};

export function Words({
  className = "",
  testID,
  numberOfLines,
  selectable,
  maxFontSizeMultiplier = 2,
  style,
  ...props
}: WordsProps) {
  return (
    <span
      dir="auto"
      className={`words ${CLAMPS[numberOfLines ?? 0]} ${TEXT_CAPS[maxFontSizeMultiplier]} ${className}`}
      data-testid={testID}
      aria-level={props.role === "heading" ? 1 : undefined}
      style={cssOf(style)}
      {...props}
    />
  );
}

export function Press({
  className = "",
  testID,
  onPress,
  style,
  accessibilityActions,
  onAccessibilityAction,
  ...props
}: PressProps) {
  return (
    <button
      type="button"
      className={`box ${className}`}
      data-testid={testID}
      style={cssOf(style)}
      onClick={onPress}
      {...props}
    />
  );
}

export function TapArea({ className = "", testID, onTap }: TapAreaProps) {
  return (
    <div
      aria-hidden
      className={`box cursor-pointer ${className}`}
      data-testid={testID}
      onClick={(event) => onTap(event.nativeEvent.offsetY)}
    />
  );
}
