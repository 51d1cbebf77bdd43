import { expect, test } from "vitest";

import { MINUTE } from "@/core/dates";

import { aServer } from "./testing/fixtures";
import { seededRandom } from "./testing/random";
import { NOW } from "./testing/times";

const BAYS = 2;
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

/** Counts minute by minute, so as to share nothing with the rule that it checks. */
function peakLoad(jobs) {
  const load = new Map();
  for (const { start, durationMin } of jobs) {
    const first = Date.parse(start) / MINUTE;
    for (let minute = first; minute < first + durationMin; minute++) load.set(minute, (load.get(minute) ?? 0) + 1);
  }
  return Math.max(0, ...load.values());
}

/** A device's cache, which knows only what the change feed has told it. */
function aCache(api) {
  const tables = { appointments: {}, clients: {} };
  let cursor = "";
  async function refresh() {
    const changes = await api.get(`/changes?since=${cursor}`);
    cursor = changes.cursor;
    for (const [name, table] of Object.entries(tables)) {
      Object.assign(table, byId(changes.changed[name] ?? []));
      for (const id of changes.deleted[name] ?? []) delete table[id];
    }
  }
  return { ...tables, refresh };
}

test.each([1, 2, 3])("a random run of a garage's work keeps the invariants (seed %i)", async (seed) => {
  const { below, chance, pick } = seededRandom(seed);
  const garage = await (await aServer()).newGarage({ capacity: BAYS });
  const cache = aCache(garage);
  const forcedIn = new Set();
  const outcomes = new Set();

  const aStart = () => new Date(Date.parse(NOW) + (below(32) - 8) * 15 * MINUTE).toISOString();
  const aLine = () => ({ serviceId: pick([garage.oil, garage.brakes]).id, priceMinor: pick([undefined, 0, 999]) });
  const someLines = () => Array.from({ length: 1 + below(3) }, aLine);
  const aClient = () => pick(Object.keys(cache.clients)) ?? garage.client.id;

  async function save(method, path, fields) {
    const bookAnyway = chance(0.1);
    const { body } = await garage.send(method, path, { ...fields, bookAnyway });
    if (bookAnyway) forcedIn.add(body.id);
    outcomes.add(body.error?.code ?? body.status);
  }
  const book = () => save("POST", "/appointments", { clientId: aClient(), start: aStart(), items: someLines() });
  const change = ({ id, version }, fields) => save("PUT", `/appointments/${id}`, { version, ...fields });

  const steps = [
    book,
    book,
    book,
    (job) => change(job, { start: aStart() }),
    (job) => change(job, { items: someLines(), discountMinor: pick([0, 500, 99_999]) }),
    (job) => change(job, { status: pick(["completed", "cancelled", "no_show"]) }),
    (job) => change(job, { status: "completed", discountMinor: below(3000) }),
    (job) => change(job, { status: "scheduled" }),
    (job) => garage.delete(`/appointments/${job.id}`),
    () => garage.put(`/services/${garage.oil.id}`, { priceMinor: below(9000), durationMin: 5 + below(60) }),
    async () => {
      if (chance(0.3)) await garage.delete(`/clients/${aClient()}`);
      await garage.post("/clients", { name: "Another" });
    },
  ];

  for (let step = 0; step < 200; step++) {
    await cache.refresh();
    const { items: jobs } = await garage.get("/appointments");
    const { items: income } = await garage.get("/transactions");
    expect(cache.appointments).toEqual(byId(jobs));

    for (const { items, totalMinor, discountMinor, durationMin } of jobs) {
      expect(totalMinor).toBe(Math.max(0, sum(items.map((line) => line.priceMinor)) - discountMinor));
      expect(durationMin).toBe(sum(items.map((line) => line.durationMin)));
    }
    const paid = jobs.filter(({ status, totalMinor }) => status === "completed" && totalMinor > 0);
    expect(income.map((entry) => [entry.appointmentId, entry.amountMinor]).sort()).toEqual(
      paid.map((job) => [job.id, job.totalMinor]).sort(),
    );
    const { balanceMinor } = await garage.get("/wallet?period=week&date=2030-07-01");
    expect(balanceMinor).toBe(sum(paid.map((job) => job.totalMinor)));
    expect(peakLoad(jobs.filter(({ id, status }) => status === "scheduled" && !forcedIn.has(id)))).toBeLessThan(
      BAYS + 1,
    );

    const job = pick(Object.values(cache.appointments).sort((a, b) => a.start.localeCompare(b.start)));
    await (job ? pick(steps)(job) : book());
  }
  expect([...outcomes]).toEqual(expect.arrayContaining(["scheduled", "completed", "conflict", "locked"]));
  expect(outcomes).not.toContain("internal");
});
