const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

/** Each layer may import those after it. */
const APP_LAYERS = ["app", "components", "hooks", "lib", "core"];
const SUBJECTS = ["calendar", "booking", "catalogue", "clients", "wallet", "settings"];
const SUBJECT_IMPORTS = { calendar: ["booking", "catalogue", "clients"], booking: ["catalogue", "clients"] };

const TESTS = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**"];

const importDirections = [
  ...APP_LAYERS.map((layer, index) => ({ target: layer, from: [...APP_LAYERS.slice(0, index), "server"] })),
  { target: "server", from: APP_LAYERS.slice(0, -1) },
  { target: "components/ui", from: "components", except: ["ui"] },
  ...SUBJECTS.map((subject) => ({
    target: `components/${subject}`,
    from: "components",
    except: ["ui", subject, ...(SUBJECT_IMPORTS[subject] ?? [])],
  })),
  { target: ["app/tabs", "app/screens"], from: "app", message: "No screen imports another." },
];

module.exports = defineConfig([
  globalIgnores(["dist", ".expo", "android", "ios"]),
  expo,
  {
    settings: { "import/resolver": { typescript: true }, "import/ignore": ["node_modules"] },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/order": ["error", { groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]] }],
    },
  },
  {
    ignores: TESTS,
    rules: { "import/no-restricted-paths": ["error", { basePath: __dirname, zones: importDirections }] },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: { "@typescript-eslint/no-explicit-any": "error", "@typescript-eslint/no-non-null-assertion": "error" },
  },
  {
    files: ["core/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "node:*"] }],
      "no-restricted-properties": ["error", { object: "Date", property: "now", message: "Take `now` as an argument." }],
    },
  },
  { files: ["*.js", "**/*.mjs"], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  // The factory of a jest mock runs before any import.
  { files: ["testing/stand-ins/install.ts"], rules: { "@typescript-eslint/no-require-imports": "off" } },
]);
