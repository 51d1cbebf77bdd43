import type { CSSProperties } from "react";
import { StyleSheet } from "react-native";

import type { ElementProps, PressProps, WordsProps } from "./element-props";

/**
 * Plain DOM elements. react-native-web and NativeWind wrap each of theirs in two or three components and
 * a dozen hooks, which is most of what drawing a full week or a list costs. The base classes are in index.html.
 */

// A list hands its empty state a style of its own, as an array.
const cssOf = (style: ElementProps["style"]) => StyleSheet.flatten(style) as CSSProperties;

export function Box({ className = "", testID, accessible, style, ...props }: ElementProps) {
  return <div className={`box ${className}`} data-testid={testID} style={style && cssOf(style)} {...props} />;
}

export function Words({
  className = "",
  testID,
  numberOfLines,
  selectable,
  maxFontSizeMultiplier,
  style,
  ...props
}: WordsProps) {
  const clamp = numberOfLines && (numberOfLines === 1 ? "one-line" : "some-lines");
  const variables = {
    "--text-cap": maxFontSizeMultiplier,
    "--lines": clamp === "some-lines" ? numberOfLines : undefined,
  };
  return (
    <span
      dir="auto"
      className={`words ${clamp ?? ""} ${className}`}
      data-testid={testID}
      aria-level={props.role === "heading" ? 1 : undefined}
      style={{ ...variables, ...cssOf(style) } as CSSProperties}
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
      style={style && cssOf(style)}
      onClick={onPress}
      {...props}
    />
  );
}
