import { expect, test } from "vitest";

import { STATUSES } from "@/core/statuses";

import { aGarage, refusal } from "../testing/fixtures";
import { at, NOW } from "../testing/times";

const incomeOf = async (garage) => (await garage.get("/transactions")).items;
const balanceOf = async (garage) => (await garage.get("/wallet?period=day&date=2030-07-01")).balanceMinor;

test("only the spec's transitions exist", async () => {
  const garage = await aGarage({ capacity: 20 });
  const allowed = [];
  for (const from of STATUSES) {
    for (const to of STATUSES.filter((status) => status !== from)) {
      const job = await garage.change(await garage.book(at("08:00")), { status: from });
      const answer = await garage.tryChange(job, { status: to });
      if (answer.status === 200) allowed.push(`${from} → ${to}`);
      else expect(answer).toMatchObject(refusal(409, "bad_transition"));
    }
  }
  expect(allowed).toEqual([
    "scheduled → completed",
    "scheduled → cancelled",
    "scheduled → no_show",
    "completed → scheduled",
    "cancelled → scheduled",
  ]);
});

test.each(["completed", "cancelled", "no_show"])("a %s job takes a note, but no new time or price", async (status) => {
  const garage = await aGarage();
  const job = await garage.change(await garage.book(at("08:00")), { status });
  for (const change of [
    { start: at("09:00") },
    { discountMinor: 1 },
    { items: [{ ...job.items[0], priceMinor: 1 }] },
  ]) {
    expect(await garage.tryChange(job, change)).toMatchObject(refusal(409, "locked"));
  }
  expect((await garage.change(job, { ...job, note: "Paid cash" })).note).toBe("Paid cash");
});

test("a rebooking may carry a new time", async () => {
  const garage = await aGarage();
  const job = await garage.change(await garage.book(at("08:00")), { status: "cancelled" });
  const rebooking = { status: "scheduled", start: at("11:00") };
  expect(await garage.change(job, rebooking)).toMatchObject(rebooking);
});

test("Complete takes the final price, and writes one income dated now however often it is sent", async () => {
  const garage = await aGarage();
  const job = await garage.book(at("08:00"));
  const complete = { status: "completed", items: [{ ...job.items[0], priceMinor: 6500 }], discountMinor: 500 };
  const [done] = await Promise.all([garage.change(job, complete), garage.change(job, complete)]);
  await garage.change(done, { ...complete, note: "Paid cash" });

  expect(await incomeOf(garage)).toMatchObject([
    { type: "income", amountMinor: 6000, date: NOW, appointmentId: job.id },
  ]);
  expect(await balanceOf(garage)).toBe(6000);
});

test.each([
  ["undoing", (garage, job) => garage.change(job, { status: "scheduled" })],
  ["deleting", (garage, job) => garage.delete(`/appointments/${job.id}`)],
])("%s a completed job takes its income back", async (_case, takeBack) => {
  const garage = await aGarage();
  await takeBack(garage, await garage.change(await garage.book(at("08:00")), { status: "completed" }));
  expect(await incomeOf(garage)).toEqual([]);
  expect(await balanceOf(garage)).toBe(0);
});

test("a total of 0 completes without a transaction", async () => {
  const garage = await aGarage();
  const job = await garage.book(at("08:00"), { discountMinor: 4000 });
  expect((await garage.change(job, { status: "completed" })).status).toBe("completed");
  expect(await incomeOf(garage)).toEqual([]);
});

test("of an appointment's income only the date and the note can change", async () => {
  const garage = await aGarage();
  await garage.change(await garage.book(at("08:00")), { status: "completed" });
  const [income] = await incomeOf(garage);
  const path = `/transactions/${income.id}`;

  for (const change of [{ amountMinor: 1 }, { type: "expense" }, { category: "Tips" }]) {
    expect(await garage.send("PUT", path, change)).toMatchObject(refusal(409, "locked"));
  }
  expect(await garage.send("DELETE", path)).toMatchObject(refusal(409, "locked"));
  const edited = { ...income, date: at("12:00"), note: "Paid late" };
  expect(await garage.put(path, edited)).toEqual(edited);
});
