import type { Appointment, Business, Category, Client, Package, Service, TimeOff, Vehicle } from "./records";

/** The kinds of record that devices cache, and so the ones that the change feed carries. */
export interface FeedRecords {
  categories: Category;
  services: Service;
  packages: Package;
  clients: Client;
  vehicles: Vehicle;
  timeOff: TimeOff;
  appointments: Appointment;
}

export type FeedTable = keyof FeedRecords;

export const FEED_TABLES = [
  "categories",
  "services",
  "packages",
  "clients",
  "vehicles",
  "timeOff",
  "appointments",
] as const satisfies readonly FeedTable[];

/** The answer to `GET /changes`. Tables without a change are left out. */
export interface Changes {
  /** The next call's `since`. It differs from this call's exactly when something was written. */
  cursor: string;
  /**
   * Present when `since` was missing or from another database. The answer then replaces the cache:
   * it holds every record, but of the appointments only those that end after `appointmentsFrom`.
   */
  snapshot?: { appointmentsFrom: string };
  business?: Business;
  changed: { [Table in FeedTable]?: FeedRecords[Table][] };
  /** Never names a record that is also in `changed`. */
  deleted: { [Table in FeedTable]?: string[] };
}

/** Devices always hold appointments from the first of last month. In UTC, so a change of zone leaves no hole. */
export function recentAppointmentsFrom(now: number): number {
  const today = new Date(now);
  return Date.UTC(today.getUTCFullYear(), today.getUTCMonth() - 1);
}
