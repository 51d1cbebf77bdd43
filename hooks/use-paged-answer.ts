import { useState } from "react";

import type { Page } from "@/core/records";
import { get } from "@/lib/api/request";
import { useAnswer } from "./use-loaded";

const FIRST_COUNT = 50;
const LARGEST_PAGE = 1000;

/** What there is beyond the items at hand. Only "none" lets a screen say that a list is empty. */
export type Remainder = "none" | "more" | "loading" | "unavailable";

export interface PagedAnswer<Item> {
  items: readonly Item[];
  remainder: Remainder;
  showMore: () => void;
}

async function fetchFirst<Item>(count: number, url: string, filter: object): Promise<Page<Item>> {
  const items: Item[] = [];
  let cursor: string | null | undefined;
  while (cursor !== null && items.length < count) {
    const limit = Math.min(count - items.length, LARGEST_PAGE);
    const page: Page<Item> = await get(url, { ...filter, limit, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return { items, nextCursor: cursor ?? null };
}

const NO_ITEMS: readonly never[] = [];

/**
 * The start of one of the server's lists, kept like any other answer. It is always read again from the top,
 * so that no page is older than another; `showMore` doubles its length, which keeps the total work linear.
 */
export function usePagedAnswer<Item>(url: string, filter: Record<string, string>): PagedAnswer<Item> {
  const key = `${url} ${JSON.stringify(filter)}`;
  const [extended, setExtended] = useState<{ key: string; count: number }>();
  const count = extended?.key === key ? extended.count : FIRST_COUNT;
  const { answer, error } = useAnswer(key, () => fetchFirst<Item>(count, url, filter), count);
  const items = answer?.items ?? NO_ITEMS;

  function remainder(): Remainder {
    if (error) return "unavailable";
    if (answer?.nextCursor === null) return "none";
    return items.length < count ? "loading" : "more";
  }

  return {
    items,
    remainder: remainder(),
    showMore: () => void (remainder() === "more" && setExtended({ key, count: 2 * items.length })),
  };
}
