const defaultTheme = require("tailwindcss/defaultTheme");
const plugin = require("tailwindcss/plugin");

const { colours, fonts, typeScale } = require("./theme.config");

/** Unused, and yet they would give a browser some fifty variables to work out for every element. */
const VARIABLE_MAKERS = [
  ...["backgroundOpacity", "borderOpacity", "textOpacity", "borderSpacing", "transform", "touchAction", "contain"],
  ...["scrollSnapType", "gradientColorStops", "fontVariantNumeric", "ringWidth", "filter", "backdropFilter"],
];

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value, name)]));

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(" ");

const variablesOf = (scheme) =>
  Object.fromEntries(Object.entries(colours).map(([name, shades]) => [`--${name}`, channels(shades[scheme])]));

const inPixels = (scale) => mapValues(scale, (size) => (size.endsWith("rem") ? `${parseFloat(size) * 16}px` : size));

// A browser's large text acts like a phone's: only the text grows, and no further than its `maxFontSizeMultiplier`.
const textLength = (points) =>
  process.env.NATIVEWIND_OS === "web" ? `min(${points / 16}rem, ${points}px * var(--text-cap, 2))` : `${points}px`;

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./{app,components}/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  corePlugins: Object.fromEntries(VARIABLE_MAKERS.map((name) => [name, false])),
  theme: {
    colors: {
      transparent: "transparent",
      ...mapValues(colours, (_, name) => `rgb(var(--${name}) / <alpha-value>)`),
    },
    fontSize: mapValues(typeScale, (lengths) => lengths.map(textLength)),
    spacing: { ...inPixels(defaultTheme.spacing), gutter: "18px" },
    borderRadius: inPixels(defaultTheme.borderRadius),
    extend: { fontFamily: mapValues(fonts, (family) => [family, "system-ui", "sans-serif"]) },
  },
  plugins: [
    // On the root, so that modals, which stand outside the app's tree, have them too.
    plugin(({ addBase }) =>
      addBase({
        ":root": variablesOf("light"),
        "@media (prefers-color-scheme: dark)": { ":root": variablesOf("dark") },
      }),
    ),
  ],
};
