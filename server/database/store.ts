import { and, asc, desc, eq, sql, type SQL } from "drizzle-orm";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import type { SelectedFieldsFlat, SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Page } from "@/core/records";
import type { PageQuery } from "@/core/schemas/queries";

import type { Shop } from "../context";
import { notFound } from "../refusal";
import { cursorAt, positionOf, type Position } from "./cursor";
import { given, givenRow, inBusiness, prepared } from "./prepared";

type OwnedTable = SQLiteTable & Record<"businessId" | "id", SQLiteColumn>;

interface Listing {
  where?: SQL;
  sortBy: SQLiteColumn;
  order?: "asc" | "desc";
}

export interface Readable<Item> {
  find(shop: Shop, id: string): Item | undefined;
  /** Refuses with `not_found`. */
  get(shop: Shop, id: string): Item;
  all(shop: Shop, where?: SQL): Item[];
}

export interface Store<Item, Row> extends Readable<Item> {
  page(shop: Shop, query: PageQuery, listing: Listing): Page<Item>;
  some(shop: Shop, where?: SQL): boolean;
  insert(shop: Shop, row: Row): void;
  update(shop: Shop, id: string, change: Partial<Row>): void;
  remove(shop: Shop, id: string): void;
}

/** The queries that every kind of record needs, each confined to the shop's business. `fields` make up a record. */
export function storeOf<Table extends OwnedTable, Fields extends SelectedFieldsFlat>(
  noun: string,
  ownedTable: Table,
  fields: Fields,
): Store<SelectResultFields<Fields>, Omit<Table["$inferSelect"], "businessId">> {
  // Drizzle's builders can't follow type parameters, so inside this function the types are the general ones.
  type Item = SelectResultFields<Fields>;
  const table: OwnedTable = ownedTable;
  const record: SelectedFieldsFlat = fields;

  const byKey = and(inBusiness(table), eq(table.id, given("id")));
  const selectOne = prepared((db) => db.select(record).from(table).where(byKey));
  const insertOne = prepared((db) => db.insert(table).values(givenRow(table)));
  const deleteOne = prepared((db) => db.delete(table).where(byKey));

  const within = ({ business }: Shop, ...where: (SQL | undefined)[]) =>
    and(eq(table.businessId, business.id), ...where);
  const find = ({ db, business }: Shop, id: string) =>
    selectOne(db).get({ businessId: business.id, id }) as Item | undefined;

  function beyond([value, id]: Position, { sortBy, order }: Listing) {
    return sql`(${sortBy}, ${table.id}) ${order === "desc" ? sql`<` : sql`>`} (${value}, ${id})`;
  }

  return {
    find,

    get(shop, id) {
      const item = find(shop, id);
      if (!item) throw notFound(noun);
      return item;
    },

    all: (shop, where) => shop.db.select(record).from(table).where(within(shop, where)).all() as Item[],

    page(shop, { limit, cursor }, listing) {
      const direction = listing.order === "desc" ? desc : asc;
      const rows = shop.db
        .select({ item: record, value: listing.sortBy, id: table.id })
        .from(table)
        .where(within(shop, cursor ? beyond(positionOf(cursor), listing) : undefined, listing.where))
        .orderBy(direction(listing.sortBy), direction(table.id))
        .limit(limit + 1)
        .all() as { item: Item; value: Position[0]; id: string }[];
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      return {
        items: rows.slice(0, limit).map(({ item }) => item),
        nextCursor: last ? cursorAt([last.value, last.id]) : null,
      };
    },

    some: (shop, where) =>
      shop.db.select({ id: table.id }).from(table).where(within(shop, where)).limit(1).get() !== undefined,

    insert({ db, business }, row) {
      insertOne(db).run({ ...row, businessId: business.id });
    },

    update({ db, business }, id, change) {
      // Setting a key, even to itself, would have SQLite search every table that points at it.
      const columns = { ...change, businessId: undefined, id: undefined };
      db.update(table).set(columns).where(byKey).run({ businessId: business.id, id });
    },

    remove({ db, business }, id) {
      deleteOne(db).run({ businessId: business.id, id });
    },
  };
}
