import { and, eq, getTableColumns } from "drizzle-orm";

import type { PageQuery } from "@/core/schemas/queries";

import type { Shop } from "../context";
import { appointmentItems, services } from "../database/schema";
import { storeOf } from "../database/store";

export const serviceStore = storeOf("service", services, getTableColumns(services));

export const listServices = (shop: Shop, query: PageQuery) => serviceStore.page(shop, query, { sortBy: services.name });

export const servicesIn = (shop: Shop, categoryId: string) =>
  serviceStore.all(shop, eq(services.categoryId, categoryId));

export const isServiceBooked = ({ db, business }: Shop, serviceId: string): boolean =>
  db
    .select()
    .from(appointmentItems)
    .where(and(eq(appointmentItems.businessId, business.id), eq(appointmentItems.serviceId, serviceId)))
    .limit(1)
    .get() !== undefined;
