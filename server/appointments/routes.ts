import { appointmentChangeSchema, appointmentSchema } from "@/core/schemas/appointments";
import { appointmentQuery } from "@/core/schemas/queries";

import { clientStore } from "../clients/queries";
import { resourceRoutes } from "../http/resource";
import { book, changeBooking, repeatsBooking } from "./booking";
import { checkReferences } from "./checks";
import { listAppointments } from "./list-query";
import { appointmentStore } from "./queries";

export const appointmentRoutes = resourceRoutes({
  path: "/appointments",
  store: appointmentStore,
  schemas: { input: appointmentSchema, change: appointmentChangeSchema, query: appointmentQuery },

  list(shop, query) {
    if (query.clientId) clientStore.get(shop, query.clientId);
    return listAppointments(shop, query);
  },

  repeats: repeatsBooking,
  check: checkReferences,
  create: book,
  update: changeBooking,
  remove: (shop, { id }) => appointmentStore.remove(shop, id),
});
