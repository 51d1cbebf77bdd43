import { minuteOfClock } from "@/core/dates";
import { instantAt } from "@/core/zones";
import { newBusiness } from "@/server/testing/api";

export { PASSWORD } from "@/server/testing/api";

/** The browser's clock starts on this Monday, at 07:00 in Berlin, unless a test says otherwise. */
export const MONDAY = "2030-07-01";
export const TUESDAY = "2030-07-02";

export const at = (day, clock, timeZone = "Europe/Berlin") =>
  new Date(instantAt(day, minuteOfClock(clock), timeZone)).toISOString();

/** Open from Monday to Friday. */
export const weekdayHours = (start, end) =>
  [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, isOpen: weekday >= 1 && weekday <= 5, start, end }));

/** An account with a business, made and filled through the API. */
export async function createShop(serverUrl, business = {}) {
  const fields = { name: "Corner Garage", senderName: "Corner Garage", workingHours: weekdayHours("08:00", "18:00") };
  const api = await newBusiness(serverUrl, { ...fields, ...business });
  const call = (method, path, body?) => api[method.toLowerCase()](path, body);

  const categories = new Map();
  return {
    serverUrl,
    email: api.email,
    call,
    list: async (path) => (await call("GET", path)).items,

    async addService(name, priceMinor, durationMin, category = "Maintenance") {
      if (!categories.has(category)) categories.set(category, await call("POST", "/categories", { name: category }));
      return call("POST", "/services", { name, priceMinor, durationMin, categoryId: categories.get(category).id });
    },

    /** With one vehicle, unless `vehicle` is null. */
    async addClient(name, fields = {}, vehicle = { make: "VW", model: "Golf", plate: "AB12 CDE" }) {
      const client = await call("POST", "/clients", { name, ...fields });
      return { ...client, vehicle: vehicle && (await call("POST", "/vehicles", { clientId: client.id, ...vehicle })) };
    },

    async book(client, services, start, { status, ...fields } = {}) {
      const items = services.map(({ id }) => ({ serviceId: id }));
      const booking = { clientId: client.id, vehicleId: client.vehicle?.id, start, items, ...fields };
      const booked = await call("POST", "/appointments", booking);
      return status ? call("PUT", `/appointments/${booked.id}`, { version: booked.version, status }) : booked;
    },
  };
}
