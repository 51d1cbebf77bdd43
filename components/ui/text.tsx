import { cn } from "@/lib/cn";
import type { WordsProps } from "./element-props";
import { Words } from "./elements";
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

export interface TextProps extends WordsProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Digits of equal width, for times and amounts. */
  figures?: boolean;
}

export function Text({ variant = "body", tone = "ink", figures, className, style, ...props }: TextProps) {
  const look = `${VARIANTS[variant]} ${INKS[tone].text}`;
  return (
    <Words
      maxFontSizeMultiplier={2}
      className={className ? cn(look, className) : look}
      style={figures ? { fontVariant: "tabular-nums", ...style } : style}
      {...props}
    />
  );
}
