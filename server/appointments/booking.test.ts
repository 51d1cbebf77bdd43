import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";

import { aGarage, refusal } from "../testing/fixtures";
import { at } from "../testing/times";

const tryBooking = (garage, start, more?) => garage.send("POST", "/appointments", garage.booking(start, more));
const lasting = (garage, durationMin) => ({ items: [{ serviceId: garage.oil.id, durationMin }] });

describe("lines and totals", () => {
  test("the server computes the totals, whatever is sent", async () => {
    const garage = await aGarage();
    const items = [{ serviceId: garage.oil.id }, { serviceId: garage.brakes.id }];
    const job = await garage.book("2030-07-02T10:00+02:00", { items, discountMinor: 500, totalMinor: 1 });
    expect(job).toMatchObject({ start: at("08:00"), totalMinor: 6000, durationMin: 75, status: "scheduled" });
    expect(job.items.map(({ nameSnapshot }) => nameSnapshot)).toEqual(["Oil change", "Brake check"]);
    expect((await garage.change(job, { discountMinor: 9999 })).totalMinor).toBe(0);
  });

  test("a service can stand several times, each with its own price and duration", async () => {
    const garage = await aGarage();
    const items = [{ serviceId: garage.oil.id, priceMinor: 0, durationMin: 5 }, { serviceId: garage.oil.id }];
    expect(await garage.book(at("08:00"), { items })).toMatchObject({ items, totalMinor: 4000, durationMin: 35 });
  });

  test("an edit keeps a line's snapshot, and only a new line takes today's catalogue", async () => {
    const garage = await aGarage();
    const job = await garage.book(at("08:00"));
    const [line] = job.items;
    await garage.put(`/services/${garage.oil.id}`, { name: "Premium oil", priceMinor: 9000 });

    const kept = { id: line.id, serviceId: line.serviceId, durationMin: 20 };
    const { items } = await garage.change(job, { items: [{ serviceId: garage.oil.id }, kept, kept] });
    expect(items[1]).toEqual({ ...line, durationMin: 20 });
    expect(items.map(({ nameSnapshot }) => nameSnapshot)).toEqual(["Premium oil", "Oil change", "Premium oil"]);
    expect(new Set(items.map(({ id }) => id)).size).toBe(3);
  });

  test("a deactivated service may stay on its line, but can't make a new one", async () => {
    const garage = await aGarage();
    const job = await garage.book(at("08:00"));
    await garage.delete(`/services/${garage.oil.id}`);
    const refused = await garage.tryChange(job, { items: [...job.items, { serviceId: garage.oil.id }] });
    expect(Object.keys(refused.body.error.fields)).toEqual(["items.1.serviceId"]);
    expect((await garage.change(job, { items: [{ ...job.items[0], priceMinor: 1 }] })).totalMinor).toBe(1);
  });

  test("the vehicle must be the client's, also when only the client changes", async () => {
    const garage = await aGarage();
    const ben = await garage.post("/clients", { name: "Ben" });
    const wrongVehicle = refusal(400, "invalid", { fields: { vehicleId: expect.any(String) } });
    expect(await tryBooking(garage, at("08:00"), { clientId: ben.id })).toMatchObject(wrongVehicle);
    expect(await garage.tryChange(await garage.book(at("08:00")), { clientId: ben.id })).toMatchObject(wrongVehicle);
  });
});

describe("clashes", () => {
  test("a full workshop names the jobs in the way, and yields to `bookAnyway`", async () => {
    const garage = await aGarage();
    const { id } = await garage.book(at("08:00"));
    const inTheWay = { appointmentIds: [id], timeOffIds: [] };
    expect(await tryBooking(garage, at("08:29"))).toMatchObject(refusal(409, "conflict", inTheWay));
    expect((await tryBooking(garage, at("08:29"), { bookAnyway: true })).status).toBe(201);
  });

  test("jobs that touch don't clash, and load is the peak at one moment", async () => {
    const garage = await aGarage({ capacity: 2 });
    for (const start of ["08:00", "08:30", "09:00"]) await garage.book(at(start));
    expect((await tryBooking(garage, at("08:00"), lasting(garage, 90))).status).toBe(201);
    expect((await tryBooking(garage, at("09:00"))).status).toBe(409);
    expect((await tryBooking(garage, at("09:30"))).status).toBe(201);
  });

  test("the longest job holds its bay to its last minute, 50 days on", async () => {
    const garage = await aGarage();
    await garage.book(at("08:00"), { items: Array(50).fill({ serviceId: garage.oil.id, durationMin: 1440 }) });
    expect((await tryBooking(garage, "2030-08-21T07:59Z")).status).toBe(409);
    expect((await tryBooking(garage, "2030-08-21T08:00Z")).status).toBe(201);
  });

  test("time off takes all bays, and bookings already inside it stay", async () => {
    const garage = await aGarage({ capacity: 3 });
    const inside = await garage.book(at("08:00"));
    const { id } = await garage.post("/time-off", { start: at("00:00"), end: at("12:00"), label: "Course" });
    const inTheWay = { appointmentIds: [], timeOffIds: [id] };
    expect(await tryBooking(garage, at("11:45"))).toMatchObject(refusal(409, "conflict", inTheWay));
    expect(await garage.get(`/appointments/${inside.id}`)).toEqual(inside);
    expect(await garage.send("PUT", `/time-off/${id}`, { start: at("12:00") })).toMatchObject(refusal(400, "invalid"));
  });

  test("a time in the past or outside hours saves", async () => {
    const garage = await aGarage();
    expect((await tryBooking(garage, "2020-01-01T02:00Z")).status).toBe(201);
  });

  test("moving and lengthening are checked, other edits and shortening are not", async () => {
    const garage = await aGarage();
    await garage.book(at("08:00"));
    const squeezed = await garage.book(at("08:00"), { bookAnyway: true });
    expect(await garage.tryChange(squeezed, { start: at("08:15") })).toMatchObject(refusal(409, "conflict"));
    expect(await garage.tryChange(squeezed, lasting(garage, 35))).toMatchObject(refusal(409, "conflict"));
    expect((await garage.tryChange(squeezed, { ...lasting(garage, 25), note: "Quick" })).status).toBe(200);
  });

  test("an appointment never clashes with itself", async () => {
    const garage = await aGarage();
    expect((await garage.tryChange(await garage.book(at("08:00")), { start: at("08:15") })).status).toBe(200);
  });

  test.each(["cancelled", "completed"])("a %s job frees its bay, and is checked when it returns", async (status) => {
    const garage = await aGarage();
    const gone = await garage.change(await garage.book(at("08:00")), { status });
    await garage.book(at("08:00"));
    expect(await garage.tryChange(gone, { status: "scheduled" })).toMatchObject(refusal(409, "conflict"));
    expect((await garage.change(gone, { status: "scheduled", bookAnyway: true })).status).toBe("scheduled");
  });
});

describe("retries and two devices", () => {
  test("a booking sent again counts once, though it has taken the last bay and the catalogue has moved on", async () => {
    const garage = await aGarage();
    const id = randomUUID();
    const doubleTap = await Promise.all([0, 1].map(() => tryBooking(garage, at("08:00"), { id })));
    expect(doubleTap.map(({ status }) => status).sort()).toEqual([200, 201]);

    await garage.put(`/services/${garage.oil.id}`, { priceMinor: 1, active: false });
    const again = await tryBooking(garage, at("08:00"), { id, bookAnyway: true });
    expect(again).toMatchObject({ status: 200, body: doubleTap[0].body });
  });

  test("the same id with other lines is stale", async () => {
    const garage = await aGarage();
    const current = await garage.book(at("08:00"));
    const other = await tryBooking(garage, at("08:00"), { id: current.id, ...lasting(garage, 60) });
    expect(other).toMatchObject(refusal(409, "stale", { current }));
  });

  test("an edit sent again counts once, and an edit of an old version is stale", async () => {
    const garage = await aGarage();
    const job = await garage.book(at("08:00"));
    const edit = { start: at("09:00"), items: [{ serviceId: garage.brakes.id }] };
    const current = await garage.change(job, edit);
    expect(await garage.change(job, edit)).toEqual(current);
    expect(await garage.tryChange(job, { note: "From the desk" })).toMatchObject(refusal(409, "stale", { current }));
  });

  test("of several faults the first is given: invalid, not_found, stale, bad_transition, locked, conflict", async () => {
    const garage = await aGarage();
    const job = await garage.change(await garage.book(at("08:00")), { status: "cancelled" });
    await garage.book(at("10:00"));
    await garage.put(`/services/${garage.brakes.id}`, { active: false });
    const faults = [
      ["conflict", { status: "scheduled", start: at("10:00") }],
      ["locked", { discountMinor: 100 }],
      ["bad_transition", { status: "completed" }],
      ["stale", { version: 1 }],
      ["not_found", { clientId: randomUUID() }],
      ["invalid", { items: [{ serviceId: garage.brakes.id }] }],
    ];
    const change = {};
    for (const [code, fault] of faults) {
      expect((await garage.tryChange(job, Object.assign(change, fault))).body.error.code).toBe(code);
    }
  });
});
