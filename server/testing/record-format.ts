// Run once after adding a migration: `npx tsx server/testing/record-format.ts`, then `npm run format`.
// It keeps a filled database of the new format with the API's answers, which every later release must give again.
import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { copyDatabase } from "../database/copy";
import { formatOf } from "../database/migrate";
import { aFullGarage, resourcePathsOf } from "./routes";
import { MAIL_ON, startTestServer } from "./test-server";
import { at, NOW } from "./times";

async function record() {
  const server = await startTestServer({ now: NOW, env: MAIL_ON });
  const garage = await aFullGarage(server);
  const items = [{ serviceId: garage.oil.id }, { serviceId: garage.brakes.id, priceMinor: 1999 }];
  for (const [index, status] of ["completed", "cancelled", "no_show"].entries()) {
    await garage.change(await garage.book(at("08:00", 3 + index), { items, discountMinor: 500 }), { status });
  }
  const gone = await garage.post("/clients", { name: "Łukasz" });
  await garage.book(at("03:00", 1), { clientId: gone.id, vehicleId: null });
  await garage.delete(`/clients/${gone.id}`);
  await garage.delete(`/services/${garage.brakes.id}`);
  await server.runReminders();

  const { emailConfigured, ...business } = garage.business;
  const answers = { "/business": business };
  for (const path of [...resourcePathsOf(server.app), "/appointments?q=diaz", "/wallet?period=week&date=2030-07-01"]) {
    answers[path] = await garage.get(path);
  }

  const sqlite = server.context.db.$client;
  const name = join(import.meta.dirname, "formats", String(formatOf(sqlite)));
  copyDatabase(sqlite, `${name}.sqlite`);
  writeFileSync(`${name}.json`, JSON.stringify({ email: garage.email, answers }));
  await server.close();
}

void record();
