import { serviceChangeSchema, serviceSchema } from "@/core/schemas/catalogue";
import { pageQuery } from "@/core/schemas/queries";

import { categoryStore } from "../categories/queries";
import { resourceRoutes } from "../http/resource";
import { dropFromPackages, resendPackagesWith } from "../packages/queries";
import { invalid } from "../refusal";
import { isServiceBooked, listServices, serviceStore } from "./queries";

export const serviceRoutes = resourceRoutes({
  path: "/services",
  store: serviceStore,
  schemas: { input: serviceSchema, change: serviceChangeSchema, query: pageQuery },
  list: listServices,

  check(shop, fields, stored) {
    const { categoryId, active } = { ...stored, ...fields };
    if (categoryId) categoryStore.get(shop, categoryId);
    else if (active || stored?.categoryId) throw invalid({ categoryId: "Choose a category." });
  },

  create: (shop, id, input) => serviceStore.insert(shop, { id, active: true, ...input }),

  update(shop, stored, change) {
    const service = { ...stored, ...change };
    serviceStore.update(shop, stored.id, service);
    if (service.active) resendPackagesWith(shop, stored.id);
    else dropFromPackages(shop, stored.id);
  },

  remove(shop, { id }) {
    dropFromPackages(shop, id);
    if (isServiceBooked(shop, id)) serviceStore.update(shop, id, { active: false });
    else serviceStore.remove(shop, id);
  },
});
