import { randomUUID } from "node:crypto";

import type { Line } from "@/core/records";
import type { LineInput } from "@/core/schemas/appointments";

import type { Shop } from "../context";
import { serviceStore } from "../services/queries";

/** For each item, the stored line that it carries on, if any. A line is carried on once, and for its own service. */
export function keptLines(items: readonly LineInput[], stored: readonly Line[]): (Line | undefined)[] {
  const lines = items.map(({ id, serviceId }) => stored.find((line) => line.id === id && line.serviceId === serviceId));
  return lines.map((line, index) => (lines.indexOf(line) === index ? line : undefined));
}

function catalogueLine(shop: Shop, serviceId: string): Line {
  const { name, priceMinor, durationMin } = serviceStore.get(shop, serviceId);
  return { id: randomUUID(), serviceId, nameSnapshot: name, priceMinor, durationMin };
}

/** What an item leaves out comes from its stored line, or else from today's catalogue. */
export function linesFor(shop: Shop, items: readonly LineInput[], stored: readonly Line[] = []): Line[] {
  const kept = keptLines(items, stored);
  return items.map(({ serviceId, priceMinor, durationMin }, index) => {
    const line = kept[index] ?? catalogueLine(shop, serviceId);
    return { ...line, priceMinor: priceMinor ?? line.priceMinor, durationMin: durationMin ?? line.durationMin };
  });
}

/** Whether the items, as far as they say anything, give the lines' services, prices and durations. */
export const describes = (items: readonly LineInput[], lines: readonly Line[]): boolean =>
  items.length === lines.length &&
  lines.every((line, index) => {
    const { serviceId, priceMinor = line.priceMinor, durationMin = line.durationMin } = items[index] ?? {};
    return serviceId === line.serviceId && priceMinor === line.priceMinor && durationMin === line.durationMin;
  });
