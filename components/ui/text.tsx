import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native";

import { cn } from "@/lib/cn";
import { textCap } from "./text-cap";
import { INKS, type Tone } from "./tones";

const VARIANTS = {
  display: "font-heavy text-display",
  title: "font-heavy text-title",
  heading: "font-heavy text-heading",
  section: "font-heavy text-section",
  row: "font-strong text-row",
  body: "font-regular text-body",
  strong: "font-strong text-body",
  detail: "font-regular text-detail",
  caption: "font-regular text-caption",
  label: "font-strong text-caption",
  overline: "font-strong text-caption uppercase tracking-[0.8px]",
  tiny: "font-strong text-tiny",
} as const;

const TABULAR: TextStyle = { fontVariant: ["tabular-nums"] };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Digits of equal width, for times and amounts. */
  figures?: boolean;
}

export function Text({ variant = "body", tone = "ink", figures, className, style, ...props }: TextProps) {
  const cap = textCap(props.maxFontSizeMultiplier);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={cn(VARIANTS[variant], INKS[tone].text, className)}
      style={figures || cap ? [figures && TABULAR, cap, style] : style}
      {...props}
    />
  );
}
