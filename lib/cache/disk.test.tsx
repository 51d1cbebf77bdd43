import { files } from "../device/files";
import { withRecords } from "./apply";
import { readCache, writeCache } from "./disk";
import { EMPTY_CACHE } from "./store";

const OWNER = "ana at https://garage.example";

const tableOf = (...records) => withRecords(new Map(), records);

const cache = {
  ...EMPTY_CACHE,
  cursor: "first",
  business: { name: "Corner Garage" },
  appointmentsFrom: Date.parse("2030-06-01"),
  clients: tableOf({ id: "ana", name: "Ana Díaz 🚗" }),
  appointments: tableOf({ id: "june", start: "2030-06-10T08:00Z" }, { id: "july", start: "2030-07-01T08:00Z" }),
};
const moved = {
  ...cache,
  cursor: "second",
  appointments: withRecords(cache.appointments, [{ id: "july", start: "2030-07-02T08:00Z" }]),
};

const store = (held) => writeCache(OWNER, { cache: held, refreshedAt: 1 });
const fileOf = async (part) => (await files.names()).find((name) => name.includes(part));

async function damage(part, change) {
  const file = await fileOf(part);
  await files.write(file, change(await files.read(file)));
}

let write;

beforeEach(async () => {
  await store(cache);
  write = jest.spyOn(files, "write");
});
afterEach(() => write.mockRestore());

test("what was written is read back", async () => {
  expect(await readCache(OWNER)).toEqual({ cache, refreshedAt: 1 });
});

test("a cache that does not say which answers are current opens, with none current", async () => {
  await store({ ...cache, currentAnswers: undefined });
  expect((await readCache(OWNER)).cache).toEqual(cache);
});

test("only the changed month is written, and its old file goes", async () => {
  const before = await files.names();
  await store(moved);
  expect(write.mock.calls.map(([name]) => name)).toEqual([await fileOf("2030-07"), "cache-manifest"]);
  expect(await files.names()).toHaveLength(before.length);
});

test("a write that stops half way leaves the last copy whole", async () => {
  write.mockRestore();
  const writeFile = files.write;
  write = jest
    .spyOn(files, "write")
    .mockImplementation((name, text) =>
      name.includes("manifest") ? Promise.reject(new Error("Full")) : writeFile(name, text),
    );
  await expect(store(moved)).rejects.toThrow("Full");
  expect((await readCache(OWNER)).cache).toEqual(cache);
});

test.each([
  ["a cut-off manifest", () => damage("manifest", (text) => text.slice(0, 50))],
  ["an altered manifest", () => damage("manifest", (text) => text.replace("first", "third"))],
  ["a cut-off part", () => damage("clients", (text) => text.slice(0, 10))],
  ["an altered part", () => damage("clients", (text) => text.replace("Ana", "Bob"))],
  ["a missing part", async () => files.remove(await fileOf("2030-06"))],
])("a copy with %s is refused, and the next write mends it", async (_, harm) => {
  await harm();
  await expect(readCache(OWNER)).rejects.toThrow();
  await store(cache);
  expect((await readCache(OWNER)).cache).toEqual(cache);
});

test("another account's copy is refused", async () => {
  await expect(readCache("bob at https://garage.example")).rejects.toThrow("not for this account");
});
