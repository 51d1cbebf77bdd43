import { vehicleSchema } from "@/core/schemas/clients";
import { vehicleQuery } from "@/core/schemas/queries";

import { isVehicleBooked } from "../appointments/queries";
import { clientStore } from "../clients/queries";
import { resourceRoutes } from "../http/resource";
import { Refusal } from "../refusal";
import { insertVehicle, listVehicles, updateVehicle, vehicleStore } from "./queries";

export const vehicleRoutes = resourceRoutes({
  path: "/vehicles",
  store: vehicleStore,
  schemas: { input: vehicleSchema, change: vehicleSchema.partial(), query: vehicleQuery },

  list(shop, query) {
    if (query.clientId) clientStore.get(shop, query.clientId);
    return listVehicles(shop, query);
  },

  check(shop, { clientId }) {
    if (clientId) clientStore.get(shop, clientId);
  },

  create: insertVehicle,

  update(shop, stored, change) {
    if (change.clientId && change.clientId !== stored.clientId && isVehicleBooked(shop, stored.id)) {
      throw new Refusal("locked", "This vehicle is part of its client's history. Add it anew for its new owner.");
    }
    updateVehicle(shop, stored, change);
  },

  remove(shop, { id }) {
    if (isVehicleBooked(shop, id)) vehicleStore.update(shop, id, { active: false });
    else vehicleStore.remove(shop, id);
  },
});
