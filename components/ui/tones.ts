import type { Colour } from "./palette";

/** Each tone's colour for text and icons. Tailwind only finds class names that are written out whole. */
export const INKS = {
  ink: { colour: "ink", text: "text-ink" },
  muted: { colour: "muted", text: "text-muted" },
  brand: { colour: "brand-ink", text: "text-brand-ink" },
  good: { colour: "good-ink", text: "text-good-ink" },
  caution: { colour: "caution-ink", text: "text-caution-ink" },
  bad: { colour: "bad-ink", text: "text-bad-ink" },
  info: { colour: "info-ink", text: "text-info-ink" },
  onBrand: { colour: "on-brand", text: "text-on-brand" },
  onDark: { colour: "on-dark", text: "text-on-dark" },
  onDarkAccent: { colour: "on-dark-accent", text: "text-on-dark-accent" },
} as const satisfies Record<string, { colour: Colour; text: string }>;

export type Tone = keyof typeof INKS;

/** The tones that also colour a surface: as a light fill, a border, or solid. */
export const TINTS = {
  muted: { fill: "bg-muted/10", border: "border-muted/25", solid: "bg-muted" },
  brand: { fill: "bg-brand/10", border: "border-brand/25", solid: "bg-brand" },
  good: { fill: "bg-good/10", border: "border-good/25", solid: "bg-good" },
  caution: { fill: "bg-caution/10", border: "border-caution/25", solid: "bg-caution" },
  bad: { fill: "bg-bad/10", border: "border-bad/25", solid: "bg-bad" },
  info: { fill: "bg-info/10", border: "border-info/25", solid: "bg-info" },
} as const;

export type Tint = keyof typeof TINTS;
