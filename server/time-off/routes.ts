import { timeOffFields, timeOffSchema } from "@/core/schemas/business";
import { pageQuery } from "@/core/schemas/queries";

import { resourceRoutes } from "../http/resource";
import { parse } from "../refusal";
import { listTimeOff, timeOffStore } from "./queries";

export const timeOffRoutes = resourceRoutes({
  path: "/time-off",
  store: timeOffStore,
  schemas: { input: timeOffSchema, change: timeOffFields.partial(), query: pageQuery },
  list: listTimeOff,
  create: (shop, id, input) => timeOffStore.insert(shop, { id, ...input }),
  update: (shop, stored, change) =>
    timeOffStore.update(shop, stored.id, parse(timeOffSchema, { ...stored, ...change })),
  remove: (shop, { id }) => timeOffStore.remove(shop, id),
});
