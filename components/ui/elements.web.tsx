import type { CSSProperties } from "react";

import type { ElementProps, PressProps, WordsProps } from "./element-props";

/**
 * Plain DOM elements. react-native-web and NativeWind wrap each of theirs in two or three components and
 * a dozen hooks, which is most of what drawing a full week or a list costs. The base classes are in index.html.
 */

export function Box({ className = "", testID, accessible, ...props }: ElementProps) {
  return <div className={`box ${className}`} data-testid={testID} {...props} />;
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
      style={{ ...variables, ...style } as CSSProperties}
      {...props}
    />
  );
}

export function Press({
  className = "",
  testID,
  onPress,
  accessibilityActions,
  onAccessibilityAction,
  ...props
}: PressProps) {
  return <button type="button" className={`box ${className}`} data-testid={testID} onClick={onPress} {...props} />;
}
