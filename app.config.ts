import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { colours } from "./theme.config";

const IDENTIFIER = "app.carservicescheduler";

const config: ExpoConfig = {
  name: "Car Service Scheduler",
  slug: "car-service-scheduler",
  version,
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: IDENTIFIER, supportsTablet: true },
  android: {
    package: IDENTIFIER,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: colours.brand.light },
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  // Set for the web export alone: on a phone the prefix would break the paths of assets.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  extra: { serverUrl: process.env.SERVER_URL },
};

export default config;
