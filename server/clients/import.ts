import { Router } from "express";
import { randomUUID } from "node:crypto";

import { contactOf, newcomersAmong } from "@/core/contacts";
import type { ImportResult } from "@/core/records";
import { clientImportSchema } from "@/core/schemas/clients";

import { writeShop } from "../business/shop";
import type { Context, Shop } from "../context";
import { parse } from "../refusal";
import { clientStore, insertClient } from "./queries";

/** Skips whoever is there already, so a batch can be sent again, from any device, without making doubles. */
function importClients(shop: Shop, body: unknown): ImportResult {
  const sent = parse(clientImportSchema, body).clients.map((input) => ({ ...contactOf(input), input }));
  const newcomers = newcomersAmong(sent, clientStore.all(shop));
  for (const { contact } of newcomers) insertClient(shop, randomUUID(), contact.input);
  return { imported: newcomers.length };
}

export const clientImportRoutes = (context: Context): Router =>
  Router().post("/clients/import", (request, response) => {
    response.json(writeShop(context, response, (shop) => importClients(shop, request.body)));
  });
