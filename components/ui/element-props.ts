import type { AccessibilityProps, TextStyle, ViewProps, ViewStyle } from "react-native";

type Padding = `padding${"Top" | "Right" | "Bottom" | "Left" | "Inline"}`;

type Geometry = "top" | "left" | "width" | "height" | "maxWidth" | "marginTop" | "marginInline" | Padding;

type Aria =
  `aria-${"label" | "hidden" | "live" | "busy" | "checked" | "selected" | "expanded" | `value${"min" | "max" | "now"}`}`;

/** What a phone's elements and a browser's take alike. */
export interface ElementProps extends Pick<
  ViewProps,
  "className" | "role" | "testID" | "children" | "accessible" | Aria
> {
  style?: { [Name in Geometry]?: Extract<ViewStyle[Name], number | `${number}%`> };
}

export interface WordsProps extends ElementProps {
  style?: ElementProps["style"] & Pick<TextStyle, "fontSize"> & { fontVariant?: "tabular-nums" };
  "aria-level"?: number;
  numberOfLines?: 1 | 2 | 3;
  selectable?: boolean;
  maxFontSizeMultiplier?: 1 | 1.2 | 1.3 | 1.4 | 1.5 | 2;
}

export interface PressProps
  extends ElementProps, Pick<AccessibilityProps, "accessibilityActions" | "onAccessibilityAction"> {
  disabled?: boolean;
  onPress: () => void;
}

export interface TapAreaProps extends Pick<ElementProps, "className" | "testID"> {
  /** With how far below the area's top the tap landed. */
  onTap: (y: number) => void;
}
