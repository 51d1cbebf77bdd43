import type { Vehicle } from "./records";
import { fold } from "./search";

/** Enough to tell subscribers apart, and short enough that "+44 7700 900123" and "07700 900123" agree. */
const SIGNIFICANT_DIGITS = 9;

export interface Person {
  name?: string | null;
  phone?: string | null;
  email?: string | null;
  plate?: string | null;
}

/** The forms in which two entries are compared. A detail that is missing is "". */
export const identityOf = ({ name, phone, email, plate }: Person): Record<keyof Person, string> => ({
  phone: fold(phone ?? "")
    .replace(/\D/g, "")
    .replace(/^0+/, "")
    .slice(-SIGNIFICANT_DIGITS),
  email: (email ?? "").trim().toLowerCase(),
  plate: fold(plate ?? ""),
  name: fold(name ?? ""),
});

type Identity = ReturnType<typeof identityOf>;

/** The most telling detail that two entries share. */
export const sharedDetail = (a: Identity, b: Identity): keyof Person | undefined =>
  (["phone", "email", "plate", "name"] as const).find((detail) => a[detail] !== "" && a[detail] === b[detail]);

type Car = Pick<Vehicle, "make" | "model" | "plate">;

/** By plate where both have one, else by make and model. */
export const isSameVehicle = (a: Car, b: Car): boolean =>
  a.plate?.trim() && b.plate?.trim()
    ? fold(a.plate) === fold(b.plate)
    : fold(a.make + a.model) === fold(b.make + b.model);
