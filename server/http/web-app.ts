import express, { Router } from "express";
import { existsSync } from "node:fs";
import { join } from "node:path";

import { Refusal } from "../refusal";

/** Expo names each file in these folders after its content, so a browser may keep it for good. */
const HASHED_FOLDERS = ["_expo/static", "assets"];

/** The browser build, under `/app/`. Any address there that is not a file is one of the app's screens. */
export function webApp(webDir: string): Router {
  const router = Router();
  router.get("/", (_request, response) => response.redirect("/app/"));

  for (const folder of HASHED_FOLDERS) {
    const options = { immutable: true, maxAge: "1y", fallthrough: false };
    router.use(`/app/${folder}`, express.static(join(webDir, folder), options));
  }

  router.use("/app", express.static(webDir));
  router.get("/app/{*screen}", (_request, response) => {
    if (!existsSync(join(webDir, "index.html"))) {
      throw new Refusal("not_found", "The browser build is missing. Make it with `npm run build`.");
    }
    response.sendFile("index.html", { root: webDir });
  });
  return router;
}
