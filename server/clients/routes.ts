import type { ClientWithSpend } from "@/core/records";
import { clientSchema } from "@/core/schemas/clients";
import { pageQuery } from "@/core/schemas/queries";

import { lifetimeSpendOf, releaseAppointmentsOf } from "../appointments/queries";
import { resourceRoutes } from "../http/resource";
import { clientStore, insertClient, listClients, updateClient } from "./queries";

export const clientRoutes = resourceRoutes({
  path: "/clients",
  store: clientStore,
  schemas: { input: clientSchema, change: clientSchema.partial(), query: pageQuery },
  list: listClients,
  detail: (shop, client): ClientWithSpend => ({ ...client, lifetimeSpendMinor: lifetimeSpendOf(shop, client.id) }),
  create: insertClient,
  update: updateClient,

  remove(shop, { id }) {
    releaseAppointmentsOf(shop, id);
    clientStore.remove(shop, id);
  },
});
