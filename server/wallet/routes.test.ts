import { expect, test } from "vitest";

import { aServer } from "../testing/fixtures";

async function aWallet(timeZone = "Europe/Berlin") {
  const api = await (await aServer()).newBusiness({ timeZone });
  return {
    api,
    add: (type, amountMinor, date) => api.post("/transactions", { type, amountMinor, date, category: "Other" }),
    report: (period, date) => api.get(`/wallet?period=${period}&date=${date}`),
  };
}

test("a week runs from Monday in the business's zone, and the balance over all time", async () => {
  const { add, report } = await aWallet();
  await add("income", 1, "2030-06-30T23:59:59.999+02:00");
  await add("income", 6000, "2030-07-01T00:00+02:00");
  await add("expense", 2500, "2030-07-07T23:59+02:00");
  await add("expense", 10, "2030-07-08T00:00+02:00");

  const { buckets, ...totals } = await report("week", "2030-07-07");
  expect(totals).toEqual({
    from: "2030-06-30T22:00:00.000Z",
    to: "2030-07-07T22:00:00.000Z",
    incomeMinor: 6000,
    expenseMinor: 2500,
    netMinor: 3500,
    balanceMinor: 3491,
  });
  expect(buckets.map((day) => day.incomeMinor - day.expenseMinor)).toEqual([6000, 0, 0, 0, 0, 0, -2500]);
});

test.each([
  ["Europe/Berlin", "day", "2030-07-01", 24, "2030-06-30T22:00"],
  ["Europe/Berlin", "day", "2030-03-31", 23, "2030-03-30T23:00"],
  ["Europe/Berlin", "day", "2030-10-27", 25, "2030-10-26T22:00"],
  ["Australia/Lord_Howe", "day", "2030-10-06", 24, "2030-10-05T13:30"],
  ["America/Santiago", "day", "2030-09-08", 23, "2030-09-08T04:00"],
  ["Asia/Kolkata", "month", "2028-02-10", 29, "2028-01-31T18:30"],
  ["Europe/Berlin", "year", "2100-12-31", 12, "2099-12-31T23:00"],
])("in %s the %s of %s has %i buckets, which end with it", async (timeZone, period, date, count, from) => {
  const { add, report } = await aWallet(timeZone);
  const empty = await report(period, date);
  expect(empty).toMatchObject({ from: `${from}:00.000Z`, incomeMinor: 0, expenseMinor: 0, netMinor: 0 });
  expect(empty.buckets).toHaveLength(count);

  await add("income", 5, new Date(Date.parse(empty.to) - 1));
  await add("income", 70, empty.to);
  expect((await report(period, date)).buckets.at(-1).incomeMinor).toBe(5);
});

test("the balance follows edits and deletions", async () => {
  const { api, add, report } = await aWallet();
  const balance = async () => (await report("day", "2030-07-01")).balanceMinor;
  const { id } = await add("income", 1000, "2020-01-01T00:00Z");
  await api.put(`/transactions/${id}`, { type: "expense", amountMinor: 300 });
  expect(await balance()).toBe(-300);
  await api.delete(`/transactions/${id}`);
  expect(await balance()).toBe(0);
});

test("transactions are listed newest first, within a half-open range", async () => {
  const { api, add } = await aWallet();
  for (const day of [2, 4, 1, 3]) await add("income", day, `2030-07-0${day}T00:00Z`);
  const { items } = await api.get("/transactions?from=2030-07-02T00:00Z&to=2030-07-04T00:00Z");
  expect(items.map(({ amountMinor }) => amountMinor)).toEqual([3, 2]);
});
