import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { chromium } from "playwright-core";

function chromiumPath() {
  const folders = (process.env.PATH ?? "").split(delimiter);
  const candidates = ["chromium", "chromium-browser", "google-chrome"].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!found) throw new Error("The browser tests need Chromium on the PATH, or its path in CHROMIUM_PATH.");
  return found;
}

export const launchBrowser = () =>
  chromium.launch({ executablePath: chromiumPath(), args: ["--disable-gpu", "--disable-quic"] });
