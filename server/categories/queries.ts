import { getTableColumns } from "drizzle-orm";

import type { PageQuery } from "@/core/schemas/queries";

import type { Shop } from "../context";
import { categories } from "../database/schema";
import { storeOf } from "../database/store";

export const categoryStore = storeOf("category", categories, getTableColumns(categories));

export const listCategories = (shop: Shop, query: PageQuery) =>
  categoryStore.page(shop, query, { sortBy: categories.sortOrder });

export function nextSortOrder(shop: Shop): number {
  const [last] = categoryStore.page(shop, { limit: 1 }, { sortBy: categories.sortOrder, order: "desc" }).items;
  return last ? last.sortOrder + 1 : 0;
}
