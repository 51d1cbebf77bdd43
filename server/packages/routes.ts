import { packageSchema } from "@/core/schemas/catalogue";
import { pageQuery } from "@/core/schemas/queries";

import { resourceRoutes } from "../http/resource";
import { checkOffered } from "../services/offered";
import { listPackages, packageStore } from "./queries";

export const packageRoutes = resourceRoutes({
  path: "/packages",
  store: packageStore,
  schemas: { input: packageSchema, change: packageSchema.partial(), query: pageQuery },
  list: listPackages,

  check(shop, { serviceIds = [] }) {
    const picks = serviceIds.map((id, index) => [`serviceIds.${index}`, id] as const);
    checkOffered(shop, picks);
  },

  create: (shop, id, input) => packageStore.insert(shop, { id, ...input }),
  update: (shop, { id, name, serviceIds }, change) => packageStore.update(shop, id, { name, serviceIds, ...change }),
  remove: (shop, { id }) => packageStore.remove(shop, id),
});
