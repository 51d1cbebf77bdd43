import { Router } from "express";

import type { Changes } from "@/core/changes";

import { sessionOf } from "../accounts/sessions";
import { readShop } from "../business/shop";
import type { Context } from "../context";
import { changesSince, cursorOf } from "./feed";

export const changeRoutes = (context: Context): Router =>
  Router().get("/changes", (request, response) => {
    const since = String(request.query.since);
    const { feed } = sessionOf(response);
    const changes: Changes =
      feed && since === cursorOf(feed, context.settings)
        ? { cursor: since, changed: {}, deleted: {} }
        : readShop(context, response, (shop) => changesSince(shop, since, context.settings));
    response.json(changes);
  });
