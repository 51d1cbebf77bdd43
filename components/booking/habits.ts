import type { Appointment } from "@/core/records";
import type { ById, Cache } from "@/lib/cache/store";
import { memoEach } from "@/lib/memo";

/** What the workshop does often and has done lately, judged by the appointments on this device. */

const ranked = (scores: Map<string, number>) => [...scores].sort(([, a], [, b]) => b - a).map(([id]) => id);

const clientsByRecency = memoEach((appointments: ById<Appointment>) => {
  const touched = new Map<string, number>();
  for (const { clientId, updatedAt } of appointments.values()) {
    if (clientId) touched.set(clientId, Math.max(touched.get(clientId) ?? 0, Date.parse(updatedAt)));
  }
  return ranked(touched);
});

/** The ids of clients, led by the one whose appointment was last booked or changed. */
export const selectClientsByRecency = (cache: Cache): string[] => clientsByRecency(cache.appointments);

const servicesByUse = memoEach((appointments: ById<Appointment>) => {
  const uses = new Map<string, number>();
  for (const { items } of appointments.values()) {
    for (const id of new Set(items.map(({ serviceId }) => serviceId))) uses.set(id, (uses.get(id) ?? 0) + 1);
  }
  return ranked(uses);
});

/** The ids of the services that have been booked, the most used first. */
export const selectServicesByUse = (cache: Cache): string[] => servicesByUse(cache.appointments);
