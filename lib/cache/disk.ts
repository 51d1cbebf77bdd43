import { FEED_TABLES, type FeedTable } from "@/core/changes";
import { groupBy } from "@/core/lists";
import { files } from "../device/files";
import { EMPTY_CACHE, type Cache } from "./store";

/**
 * On disk the cache is a manifest and its parts: one a table, and for appointments one a month.
 * A part's name ends in its checksum, so a new part never overwrites one that the last manifest needs,
 * and a damaged one is known when it is read.
 */

/** Raise this when a record's shape changes: a cache in another format is fetched again. */
const FORMAT = 1;
const PREFIX = "cache-";
const MANIFEST = `${PREFIX}manifest`;

type Collection = FeedTable | "answers";
type Entry = [id: string, value: unknown];

interface Part {
  collection: Collection;
  name: string;
  entries: Entry[];
}

interface Manifest {
  format: number;
  owner: string;
  refreshedAt: number | null;
  state: Pick<Cache, "cursor" | "business" | "appointmentsFrom" | "olderMonths" | "currentAnswers">;
  parts: { collection: Collection; file: string }[];
}

export interface StoredCache {
  cache: Cache;
  refreshedAt: number | null;
}

/** FNV-1a: it finds damage, and is not meant to find forgery. */
function checksum(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(16).padStart(8, "0");
}

function partsOf(cache: Cache): Part[] {
  return [...FEED_TABLES, "answers" as const].flatMap((collection): Part[] => {
    if (collection !== "appointments") return [{ collection, name: collection, entries: [...cache[collection]] }];
    const months = groupBy(cache.appointments, ([, { start }]) => start.slice(0, 7));
    return [...months].map(([month, entries]) => ({ collection, name: `${collection}-${month}`, entries }));
  });
}

const haveSameValues = (a: Entry[], b: Entry[]) =>
  a.length === b.length && a.every(([, value], index) => value === b[index]?.[1]);

/** What each file holds, as far as this run of the app has read or written it. */
let known = new Map<string, Entry[]>();

export async function writeCache(owner: string, { cache, refreshedAt }: StoredCache): Promise<void> {
  // Another browser tab shares these files and may have removed some.
  const present = (await files.names()).filter((file) => file.startsWith(PREFIX));
  const written = new Map<string, Entry[]>();
  const parts: Manifest["parts"] = [];

  for (const { collection, name, entries } of partsOf(cache)) {
    let file = present.find((candidate) => {
      const held = candidate.startsWith(PREFIX + name) && known.get(candidate);
      return held && haveSameValues(held, entries);
    });
    if (!file) {
      const text = JSON.stringify(entries);
      file = `${PREFIX}${name}-${checksum(text)}`;
      await files.write(file, text);
    }
    written.set(file, entries);
    parts.push({ collection, file });
  }

  const { cursor, business, appointmentsFrom, olderMonths, currentAnswers } = cache;
  const state = { cursor, business, appointmentsFrom, olderMonths, currentAnswers };
  const manifest: Manifest = { format: FORMAT, owner, refreshedAt, state, parts };
  await files.write(MANIFEST, JSON.stringify({ checksum: checksum(JSON.stringify(manifest)), manifest }));
  known = written;
  await Promise.all(present.filter((file) => file !== MANIFEST && !written.has(file)).map(files.remove));
}

/** Rejects unless the files are whole, in this format and this owner's. */
export async function readCache(owner: string): Promise<StoredCache> {
  known = new Map();
  const stored = JSON.parse((await files.read(MANIFEST)) ?? "") as { checksum: string; manifest: Manifest };
  const { manifest } = stored;
  if (stored.checksum !== checksum(JSON.stringify(manifest))) throw new Error("The cache's manifest is damaged.");
  if (manifest.format !== FORMAT || manifest.owner !== owner) throw new Error("The cache is not for this account.");

  const parts = await Promise.all(
    manifest.parts.map(async ({ collection, file }) => {
      const text = (await files.read(file)) ?? "";
      if (!file.endsWith(checksum(text))) throw new Error("A part of the cache is damaged.");
      return { collection, file, entries: JSON.parse(text) as Entry[] };
    }),
  );
  known = new Map(parts.map(({ file, entries }) => [file, entries]));

  const collections = [...groupBy(parts, ({ collection }) => collection)].map(([collection, group]) => [
    collection,
    new Map(group.flatMap(({ entries }) => entries)),
  ]);
  const cache: Cache = { ...EMPTY_CACHE, ...manifest.state, ...Object.fromEntries(collections) };
  return { cache, refreshedAt: manifest.refreshedAt };
}

export async function removeCache(): Promise<void> {
  known = new Map();
  await Promise.all((await files.names()).filter((file) => file.startsWith(PREFIX)).map(files.remove));
}
