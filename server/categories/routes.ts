import { categorySchema } from "@/core/schemas/catalogue";
import { pageQuery } from "@/core/schemas/queries";

import { resourceRoutes } from "../http/resource";
import { Refusal } from "../refusal";
import { servicesIn, serviceStore } from "../services/queries";
import { categoryStore, listCategories, nextSortOrder } from "./queries";

export const categoryRoutes = resourceRoutes({
  path: "/categories",
  store: categoryStore,
  schemas: { input: categorySchema, change: categorySchema.partial(), query: pageQuery },
  list: listCategories,

  create: (shop, id, { name, sortOrder = nextSortOrder(shop) }) => categoryStore.insert(shop, { id, name, sortOrder }),

  update: (shop, stored, change) => categoryStore.update(shop, stored.id, { ...stored, ...change }),

  remove(shop, { id }) {
    const services = servicesIn(shop, id);
    if (services.some(({ active }) => active)) {
      throw new Refusal("in_use", "This category still holds services. Move or delete them first.");
    }
    for (const service of services) serviceStore.update(shop, service.id, { categoryId: null });
    categoryStore.remove(shop, id);
  },
});
