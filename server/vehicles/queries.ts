import { eq, getTableColumns } from "drizzle-orm";

import type { Vehicle } from "@/core/records";
import type { VehicleInput } from "@/core/schemas/clients";
import type { VehicleQuery } from "@/core/schemas/queries";
import { searchKey } from "@/core/search";

import type { Shop } from "../context";
import { vehicles } from "../database/schema";
import { storeOf } from "../database/store";

const { businessId, searchKey: _searchKey, ...vehicleFields } = getTableColumns(vehicles);

export const vehicleStore = storeOf("vehicle", vehicles, vehicleFields);

export const listVehicles = (shop: Shop, query: VehicleQuery) =>
  vehicleStore.page(shop, query, {
    where: query.clientId ? eq(vehicles.clientId, query.clientId) : undefined,
    sortBy: vehicles.clientId,
  });

const columnsOf = ({ clientId, make, model, year = null, plate = null }: VehicleInput) => ({
  clientId,
  make,
  model,
  year,
  plate,
  searchKey: searchKey(plate),
});

export function insertVehicle(shop: Shop, id: string, input: VehicleInput): void {
  vehicleStore.insert(shop, { id, active: true, ...columnsOf(input) });
}

export function updateVehicle(shop: Shop, stored: Vehicle, change: Partial<VehicleInput>): void {
  vehicleStore.update(shop, stored.id, columnsOf({ ...stored, ...change }));
}
