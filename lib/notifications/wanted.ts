import { DELETED_CLIENT, servicesSummary, vehicleWithPlate } from "@/core/names";
import { upcomingNotifications } from "@/core/notifications";
import type { Business } from "@/core/records";
import { minuteAt } from "@/core/zones";
import type { Tables } from "../cache/store";
import { formatClock } from "../formats";
import type { OwnerNotification } from "./notifier";

/** What the device should have pending. Each reads like "09:00 · Ana Díaz" over "VW Golf · AB12 CDE · Oil change". */
export function wantedNotifications(business: Business, tables: Tables, now: number): OwnerNotification[] {
  return upcomingNotifications(business, tables.appointments.values(), now).map(({ appointment, fireAt }) => {
    const { id, start, clientId, vehicleId, items } = appointment;
    const client = clientId ? tables.clients.get(clientId) : undefined;
    const vehicle = vehicleId ? tables.vehicles.get(vehicleId) : undefined;
    const title = `${formatClock(minuteAt(Date.parse(start), business.timeZone))} · ${client?.name ?? DELETED_CLIENT}`;
    const body = [vehicle && vehicleWithPlate(vehicle), servicesSummary(items)].filter(Boolean).join(" · ");
    return { appointmentId: id, fireAt, text: { title, body } };
  });
}
