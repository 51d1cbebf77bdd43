import { rangeQuery } from "@/core/schemas/queries";
import { transactionSchema } from "@/core/schemas/transactions";

import { matches, resourceRoutes } from "../http/resource";
import { Refusal } from "../refusal";
import { listTransactions, transactionStore } from "./queries";

export const transactionRoutes = resourceRoutes({
  path: "/transactions",
  store: transactionStore,
  schemas: { input: transactionSchema, change: transactionSchema.partial(), query: rangeQuery },
  list: listTransactions,

  create: (shop, id, input) => transactionStore.insert(shop, { id, appointmentId: null, note: null, ...input }),

  update(shop, stored, change) {
    const { date, note, ...rest } = change;
    if (stored.appointmentId && !matches(rest, stored)) {
      throw new Refusal("locked", "This income comes from an appointment. Only its date and note can change.");
    }
    transactionStore.update(shop, stored.id, { ...stored, ...change });
  },

  remove(shop, { id, appointmentId }) {
    if (appointmentId) throw new Refusal("locked", "This income goes when its appointment is undone or deleted.");
    transactionStore.remove(shop, id);
  },
});
