import { FEED_TABLES, type Changes } from "@/core/changes";
import { EMPTY_CACHE, type ById, type Cache } from "./store";

export function withRecords<Item extends { id: string }>(
  table: ById<Item>,
  changed: readonly Item[] = [],
  deleted: readonly string[] = [],
): ById<Item> {
  if (changed.length === 0 && deleted.length === 0) return table;
  const next = new Map(table);
  for (const record of changed) next.set(record.id, record);
  for (const id of deleted) next.delete(id);
  return next;
}

/** The cache after an answer of the change feed. Tables that it does not touch stay the same objects. */
export function withChanges(cache: Cache, { cursor, snapshot, business, changed, deleted }: Changes): Cache {
  if (!snapshot && cursor === cache.cursor) return cache;
  const before = snapshot ? { ...EMPTY_CACHE, appointmentsFrom: Date.parse(snapshot.appointmentsFrom) } : cache;
  const tables = FEED_TABLES.map((table) => [
    table,
    withRecords<{ id: string }>(before[table], changed[table], deleted[table]),
  ]);
  return {
    ...before,
    ...Object.fromEntries(tables),
    cursor,
    business: business ?? before.business,
    currentAnswers: {},
  };
}

const ANSWERS_KEPT = 40;

export function withAnswer(cache: Cache, key: string, extent: number, answer: unknown): Cache {
  const others = [...cache.answers].filter(([other]) => other !== key);
  const answers = new Map([...others.slice(1 - ANSWERS_KEPT), [key, answer]]);
  const current = Object.entries({ ...cache.currentAnswers, [key]: extent }).filter(([kept]) => answers.has(kept));
  return { ...cache, answers, currentAnswers: Object.fromEntries(current) };
}
