/**
 * Every colour of the app. A name ending in `-ink` is the shade for text, which keeps 4.5:1 on its own tint.
 * One ending in `-fill` is a tint that nothing shows through.
 */
const colours = {
  brand: { light: "#4A7C59", dark: "#6AAF80" },
  "brand-ink": { light: "#3B6648", dark: "#7DBD91" },
  "on-brand": { light: "#FFFFFF", dark: "#0D1B2A" },
  lime: { light: "#8FBF6A", dark: "#A8D485" },
  page: { light: "#F8FAF7", dark: "#0D1B2A" },
  card: { light: "#FFFFFF", dark: "#152233" },
  raised: { light: "#FFFFFF", dark: "#1C2E42" },
  tint: { light: "#EEF5E8", dark: "#162030" },
  ink: { light: "#111827", dark: "#EEF2F0" },
  muted: { light: "#5B6270", dark: "#9BAEAB" },
  line: { light: "#E5EDE8", dark: "#243547" },
  good: { light: "#22C55E", dark: "#4ADE80" },
  "good-ink": { light: "#166534", dark: "#4ADE80" },
  "good-fill": { light: "#D3F3DF", dark: "#204842" },
  caution: { light: "#F59E0B", dark: "#FBBF24" },
  "caution-ink": { light: "#92400E", dark: "#FBBF24" },
  bad: { light: "#EF4444", dark: "#F87171" },
  "bad-ink": { light: "#B91C1C", dark: "#FA8A8A" },
  info: { light: "#60A5FA", dark: "#60A5FA" },
  "info-ink": { light: "#1D4ED8", dark: "#74B1FB" },
  "info-fill": { light: "#DFEDFE", dark: "#243C5B" },
  toast: { light: "#1F2937", dark: "#2B4059" },
  "on-dark": { light: "#FFFFFF", dark: "#FFFFFF" },
  "on-dark-accent": { light: "#BFE3A1", dark: "#BFE3A1" },
  scrim: { light: "#000000", dark: "#000000" },
};

/** @type {[string, string, string]} */
const welcomeGradient = ["#1A3A28", "#2D5A3D", "#4A7C59"];

/** Size and line height in points. */
const typeScale = {
  display: [30, 36],
  title: [24, 30],
  heading: [18, 24],
  section: [16, 22],
  row: [15, 20],
  body: [14, 20],
  detail: [13, 18],
  caption: [12, 16],
  tiny: [11, 14],
};

const fonts = { regular: "Inter_400Regular", strong: "Inter_600SemiBold", heavy: "Inter_700Bold", icons: "material" };

module.exports = { colours, fonts, typeScale, welcomeGradient };
