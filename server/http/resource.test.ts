import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";

import { aGarage, idsOf, refusal } from "../testing/fixtures";
import { bodiesFor } from "../testing/routes";
import { at } from "../testing/times";

const EDITS = {
  "/categories": { name: "Edited" },
  "/services": { name: "Edited" },
  "/packages": { name: "Edited" },
  "/clients": { note: "Edited" },
  "/vehicles": { model: "Edited" },
  "/time-off": { label: "Edited" },
  "/appointments": { note: "Edited" },
  "/transactions": { note: "Edited" },
};

describe.each(Object.entries(EDITS))("%s", (path, edit) => {
  test("a POST sent again counts once, and is stale if it says something else", async () => {
    const garage = await aGarage();
    const body = { ...bodiesFor(garage)[path], id: randomUUID().toUpperCase() };
    const created = await garage.send("POST", path, body);
    expect(created).toMatchObject({ status: 201, body: { id: body.id.toLowerCase() } });
    expect(await garage.send("POST", path, body)).toMatchObject({ status: 200, body: created.body });
    expect(await garage.send("POST", path, { ...body, ...edit })).toMatchObject(
      refusal(409, "stale", { current: created.body }),
    );
  });

  test("a field left out of a PUT stays, and after a DELETE the record is gone", async () => {
    const garage = await aGarage();
    const created = await garage.post(path, bodiesFor(garage)[path]);
    const address = `${path}/${created.id}`;
    const { version } = created;

    expect(await garage.put(address, { version })).toEqual(created);
    const edited = await garage.put(address, { version, ...edit, id: randomUUID(), businessId: randomUUID() });
    expect(edited).toEqual({ ...created, ...edit, version: version && version + 1 });
    expect((await garage.get(path)).items).toContainEqual(edited);

    expect((await garage.send("DELETE", address)).status).toBe(204);
    expect(await garage.send("GET", address)).toMatchObject(refusal(404, "not_found"));
  });

  test("pages of one give the whole list", async () => {
    const garage = await aGarage();
    for (let count = 0; count < 3; count++) await garage.post(path, bodiesFor(garage)[path]);
    const paged = [];
    for (let cursor = ""; cursor !== null;) {
      const page = await garage.get(`${path}?limit=1&cursor=${cursor}`);
      paged.push(...idsOf(page.items));
      cursor = page.nextCursor;
    }
    expect(paged).toEqual(idsOf((await garage.get(path)).items));
  });
});

test("text is trimmed and otherwise kept, and what is absent or blank is null", async () => {
  const garage = await aGarage();
  const name = `<i>O'Brien"</i>; --\n🚗 \u202eمرآب`;
  const client = await garage.post("/clients", { name: `  ${name} `, phone: " " });
  expect(client).toMatchObject({ name, phone: null, email: null, note: null });

  await garage.put(`/services/${garage.oil.id}`, { name });
  expect((await garage.book(at("08:00"))).items[0].nameSnapshot).toBe(name);
});

describe.each([
  ["/appointments", "clientId", { note: "Edited" }],
  ["/services", "categoryId", { name: "Edited" }],
])("%s", (path, field, edit) => {
  test(`${field} can't be emptied, but a record that a deletion left without it is taken back whole`, async () => {
    const garage = await aGarage();
    const job = await garage.book(at("04:00", 1));
    const address = `${path}/${path === "/services" ? garage.oil.id : job.id}`;
    const putWhole = async (change) => garage.send("PUT", address, { ...(await garage.get(address)), ...change });
    expect(await putWhole({ [field]: null })).toMatchObject(
      refusal(400, "invalid", { fields: { [field]: expect.stringMatching(/^Choose a/) } }),
    );

    await garage.delete(`/clients/${garage.client.id}`);
    for (const { id } of (await garage.get("/services")).items) await garage.delete(`/services/${id}`);
    await garage.delete(`/categories/${garage.category.id}`);
    expect(await putWhole(edit)).toMatchObject({ status: 200, body: { ...edit, [field]: null } });
  });
});
