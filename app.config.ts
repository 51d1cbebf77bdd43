import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist, type ConfigPlugin } from "expo/config-plugins";

import { version } from "./package.json";
import { colours } from "./theme.config";

const IDENTIFIER = "app.carservicescheduler";

/** What the template and the libraries ask for on behalf of features that this app doesn't use. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "android.permission.WRITE_CONTACTS",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.c2dm.permission.RECEIVE",
];

/** expo-notifications always claims push, which local notifications don't need and a free Apple account can't sign. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });

const config: ExpoConfig = {
  name: "Car Service Scheduler",
  slug: "car-service-scheduler",
  version,
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: "The app reaches your garage's server when it runs on this network.",
    },
  },
  android: {
    package: IDENTIFIER,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: colours.brand.light },
    // A backup would keep the offline copy of the clients after sign-out.
    allowBackup: false,
    // Without an exact alarm, a notification may come after its job has begun. Android 12 needs the first name.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM", "android.permission.USE_EXACT_ALARM"],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    // Android can't allow plain HTTP for a range of addresses, so `readServerAddress` keeps it to private ones.
    ["expo-build-properties", { android: { usesCleartextTraffic: true } }],
    ["expo-contacts", { contactsPermission: "Choose people from your contacts to add as clients." }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: colours.brand.light }],
  ],
  // Set for the web export alone: on a phone the prefix would break the paths of assets.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  extra: { serverUrl: process.env.SERVER_URL, sentryDsn: process.env.SENTRY_DSN },
};

export default withoutPush(config);
