import { groupBy } from "./lists";
import type { Line, Vehicle } from "./records";

export const DELETED_CLIENT = "Deleted client";

export const vehicleName = ({ make, model }: Pick<Vehicle, "make" | "model">): string => `${make} ${model}`;

/** "VW Golf · AB12 CDE" */
export const vehicleWithPlate = (vehicle: Pick<Vehicle, "make" | "model" | "plate">): string =>
  [vehicleName(vehicle), vehicle.plate].filter(Boolean).join(" · ");

/** "Tyre change × 4, Alignment" */
export const listOfNames = (names: readonly string[]): string =>
  [...groupBy(names, (name) => name)]
    .map(([name, { length }]) => (length > 1 ? `${name} × ${length}` : name))
    .join(", ");

export const servicesSummary = (lines: readonly Pick<Line, "nameSnapshot">[]): string =>
  listOfNames(lines.map(({ nameSnapshot }) => nameSnapshot));

export function initialsOf(name: string): string {
  const [first = "", ...others] = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return (first + (others.at(-1) ?? "")).toUpperCase();
}
