import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import { afterAll, beforeAll, expect, test } from "vitest";

import { devDependencies } from "./package.json";

const MANIFEST = "src/main/AndroidManifest.xml";
const copy = mkdtempSync(join(tmpdir(), "scheduler-prebuild-"));

// Prebuild only writes files, from the template in Expo's package: it needs no SDK and no network.
beforeAll(() => {
  for (const name of ["app.config.ts", "assets", "package.json", "theme.config.js"]) {
    cpSync(name, join(copy, name), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(copy, "node_modules"), "junction");
  execFileSync(process.execPath, ["node_modules/expo/bin/cli", "prebuild", "--no-install"], {
    cwd: copy,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
}, 180_000);

afterAll(() => rmSync(copy, { recursive: true }));

const readManifest = async (path) => (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;

const readPlist = (name) => plist.parse(readFileSync(join(copy, "ios/CarServiceScheduler", name), "utf8"));

test("Android is asked only for what the app uses, counting its libraries' manifests", async () => {
  const libraries = Object.keys(devDependencies).map((name) => join("node_modules", name, "android", MANIFEST));
  const manifests = [join(copy, "android/app", MANIFEST), ...libraries.filter(existsSync)];
  const entries = (await Promise.all(manifests.map(readManifest))).flatMap((each) => each["uses-permission"] ?? []);

  const asked = new Set(entries.map(({ $ }) => $["android:name"]));
  for (const { $ } of entries) if ($["tools:node"] === "remove") asked.delete($["android:name"]);
  expect([...asked].map((name) => name.replace("android.permission.", "")).sort()).toEqual([
    "ACCESS_NETWORK_STATE",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "READ_CONTACTS",
    "RECEIVE_BOOT_COMPLETED",
    "SCHEDULE_EXACT_ALARM",
    "USE_EXACT_ALARM",
    "VIBRATE",
  ]);
});

test("Android allows plain HTTP, and backs nothing up", async () => {
  const { application } = await readManifest(join(copy, "android/app", MANIFEST));
  expect(application[0].$).toMatchObject({ "android:usesCleartextTraffic": "true", "android:allowBackup": "false" });
});

test("iOS is asked only for contacts and the local network, where alone it allows plain HTTP", () => {
  const info = readPlist("Info.plist");
  const purposes = Object.keys(info).filter((key) => key.endsWith("UsageDescription"));
  expect(purposes.sort()).toEqual(["NSContactsUsageDescription", "NSLocalNetworkUsageDescription"]);
  expect(info.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  expect(info.UIBackgroundModes).toBeUndefined();
  expect(readPlist("CarServiceScheduler.entitlements")).toEqual({});
});
