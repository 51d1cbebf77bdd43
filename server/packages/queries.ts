import { getTableColumns, sql } from "drizzle-orm";

import { packagesWithout } from "@/core/packages";
import type { PageQuery } from "@/core/schemas/queries";

import type { Shop } from "../context";
import { packages } from "../database/schema";
import { storeOf } from "../database/store";

const sumOfServices = (column: "price_minor" | "duration_min") => sql<number>`(
  select sum(services.${sql.raw(column)})
  from json_each(packages.service_ids) as picked
  cross join services on services.business_id = packages.business_id and services.id = picked.value
)`;

export const packageStore = storeOf("package", packages, {
  ...getTableColumns(packages),
  priceMinor: sumOfServices("price_minor"),
  durationMin: sumOfServices("duration_min"),
});

export const listPackages = (shop: Shop, query: PageQuery) => packageStore.page(shop, query, { sortBy: packages.name });

const packagesWith = (shop: Shop, serviceId: string) =>
  packageStore.all(shop, sql`${serviceId} in (select value from json_each(${packages.serviceIds}))`);

/** Their totals are computed, so only a write of their own puts the new ones in the change feed. */
export function resendPackagesWith(shop: Shop, serviceId: string): void {
  for (const { id, name } of packagesWith(shop, serviceId)) packageStore.update(shop, id, { name });
}

export function dropFromPackages(shop: Shop, serviceId: string): void {
  const { shrunk, emptied } = packagesWithout(packagesWith(shop, serviceId), serviceId);
  for (const { id, serviceIds } of shrunk) {
    packageStore.update(shop, id, { serviceIds: serviceIds.filter((other) => other !== serviceId) });
  }
  for (const { id } of emptied) packageStore.remove(shop, id);
}
