import { describe, expect, test } from "vitest";

import { aGarage, idsOf, refusal } from "../testing/fixtures";
import { at } from "../testing/times";

const addPackage = (garage, ...services) => garage.post("/packages", { name: "Bundle", serviceIds: idsOf(services) });

describe("categories", () => {
  test("a new one goes last, and the list follows `sortOrder`", async () => {
    const garage = await aGarage();
    const last = await garage.post("/categories", { name: "Brakes" });
    const first = await garage.post("/categories", { name: "Tyres", sortOrder: -1 });
    expect((await garage.get("/categories")).items).toEqual([first, garage.category, last]);
  });

  test("one with active services is in use; inactive ones lose it, and need another to be restored", async () => {
    const garage = await aGarage();
    const [category, oil] = [`/categories/${garage.category.id}`, `/services/${garage.oil.id}`];
    await garage.book(at("08:00"));
    await garage.delete(oil);
    expect(await garage.send("DELETE", category)).toMatchObject(refusal(409, "in_use"));

    const other = await garage.post("/categories", { name: "Other" });
    await garage.put(`/services/${garage.brakes.id}`, { categoryId: other.id });
    await garage.delete(category);
    expect(await garage.get(oil)).toMatchObject({ active: false, categoryId: null });

    expect((await garage.send("PUT", oil, { active: true })).body.error.fields).toHaveProperty("categoryId");
    expect(await garage.put(oil, { active: true, categoryId: other.id })).toMatchObject({ active: true });
  });
});

describe("deleting a service", () => {
  test("one that an appointment uses is deactivated, and an unused one is removed", async () => {
    const garage = await aGarage();
    const job = await garage.book(at("08:00"));
    await garage.delete(`/services/${garage.oil.id}`);
    await garage.delete(`/services/${garage.brakes.id}`);
    expect((await garage.get("/services")).items).toEqual([{ ...garage.oil, active: false }]);
    expect(await garage.get(`/appointments/${job.id}`)).toEqual(job);
  });

  test.each([
    ["DELETE", undefined],
    ["PUT", { active: false }],
  ])("by %s it leaves its packages, and a package left empty goes", async (method, body) => {
    const garage = await aGarage();
    const mixed = await addPackage(garage, garage.oil, garage.brakes, garage.oil);
    await addPackage(garage, garage.oil);
    await garage.send(method, `/services/${garage.oil.id}`, body);
    expect((await garage.get("/packages")).items).toEqual([
      { ...mixed, serviceIds: [garage.brakes.id], priceMinor: 2500, durationMin: 45 },
    ]);
  });
});

describe("packages", () => {
  test("the total counts a repeated service each time, and follows the catalogue", async () => {
    const garage = await aGarage();
    const bundle = await addPackage(garage, garage.oil, garage.oil, garage.brakes);
    expect(bundle).toMatchObject({ priceMinor: 10_500, durationMin: 105 });
    await garage.put(`/services/${garage.oil.id}`, { priceMinor: 1000 });
    expect(await garage.get(`/packages/${bundle.id}`)).toMatchObject({ priceMinor: 4500, durationMin: 105 });
  });

  test("a package needs at least one service, and only active ones", async () => {
    const garage = await aGarage();
    await garage.put(`/services/${garage.oil.id}`, { active: false });
    const fieldsFor = async (...services) =>
      Object.keys(
        (await garage.send("POST", "/packages", { name: "P", serviceIds: idsOf(services) })).body.error.fields,
      );
    expect(await fieldsFor()).toEqual(["serviceIds"]);
    expect(await fieldsFor(garage.brakes, garage.oil)).toEqual(["serviceIds.1"]);
  });
});
