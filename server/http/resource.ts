import { Router, type Request } from "express";
import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { z } from "zod";

import type { Page } from "@/core/records";
import { id as idSchema } from "@/core/schemas/fields";

import { readShop, writeShop } from "../business/shop";
import type { Context, Shop } from "../context";
import type { Readable } from "../database/store";
import { parse, stale } from "../refusal";

/** What one kind of record brings to the five routes that they all have. Each call runs inside a transaction. */
export interface Resource<Item, Input, Change, Query> {
  path: string;
  store: Readable<Item>;
  schemas: { input: z.ZodType<Input>; change: z.ZodType<Change>; query: z.ZodType<Query> };
  list(shop: Shop, query: Query): Page<Item>;
  /** What `GET /x/:id` answers, where that is more than the record. */
  detail?(shop: Shop, item: Item): Item;
  /** Whether a POST for an id that exists says what the stored record says. By default, field by field. */
  repeats?(input: Input, stored: Item): boolean;
  /** Refuses fields that point at the wrong record, or at none. Runs before `create` and `update`. */
  check?(shop: Shop, fields: Input | Change, stored?: Item): void;
  create(shop: Shop, id: string, input: Input): void;
  update(shop: Shop, stored: Item, change: Change): void;
  remove(shop: Shop, stored: Item): void;
}

export const matches = (fields: object, stored: object): boolean => isDeepStrictEqual({ ...stored, ...fields }, stored);

const chosenIdSchema = z.object({ id: idSchema().nullish() });

const idIn = (request: Request) => String(request.params.id).toLowerCase();

export function resourceRoutes<Item extends object, Input extends object, Change, Query>(
  resource: Resource<Item, Input, Change, Query>,
): (context: Context) => Router {
  const { path, store, schemas, repeats = matches, detail = (_shop, item) => item } = resource;

  function post(shop: Shop, body: unknown) {
    const input = parse(schemas.input, body);
    const id = parse(chosenIdSchema, body).id ?? randomUUID();
    const stored = store.find(shop, id);
    if (stored && repeats(input, stored)) return { status: 200, item: stored };

    resource.check?.(shop, input);
    if (stored) throw stale(stored);
    resource.create(shop, id, input);
    return { status: 201, item: store.get(shop, id) };
  }

  function put(shop: Shop, id: string, body: unknown) {
    const change = parse(schemas.change, body);
    const stored = store.get(shop, id);
    resource.check?.(shop, change, stored);
    resource.update(shop, stored, change);
    return store.get(shop, id);
  }

  // Each answer is sent after its transaction has committed, so what is acknowledged is on disk.
  return (context) =>
    Router()
      .get(path, (request, response) => {
        response.json(readShop(context, response, (shop) => resource.list(shop, parse(schemas.query, request.query))));
      })
      .post(path, (request, response) => {
        const { status, item } = writeShop(context, response, (shop) => post(shop, request.body));
        response.status(status).json(item);
      })
      .get(`${path}/:id`, (request, response) => {
        response.json(readShop(context, response, (shop) => detail(shop, store.get(shop, idIn(request)))));
      })
      .put(`${path}/:id`, (request, response) => {
        response.json(writeShop(context, response, (shop) => put(shop, idIn(request), request.body)));
      })
      .delete(`${path}/:id`, (request, response) => {
        writeShop(context, response, (shop) => resource.remove(shop, store.get(shop, idIn(request))));
        response.status(204).end();
      });
}
