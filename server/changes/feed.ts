import { FEED_TABLES, recentAppointmentsFrom, type Changes, type FeedRecords, type FeedTable } from "@/core/changes";

import { appointmentStore, endingAfter } from "../appointments/queries";
import { businessRecord } from "../business/queries";
import { categoryStore } from "../categories/queries";
import { clientStore } from "../clients/queries";
import type { Settings } from "../config/settings";
import { isoOf, type BusinessRow, type Shop } from "../context";
import type { Readable } from "../database/store";
import { packageStore } from "../packages/queries";
import { serviceStore } from "../services/queries";
import { timeOffStore } from "../time-off/queries";
import { vehicleStore } from "../vehicles/queries";
import { touchedSince } from "./queries";

const STORES: { [Table in FeedTable]: Readable<FeedRecords[Table]> } = {
  categories: categoryStore,
  services: serviceStore,
  packages: packageStore,
  clients: clientStore,
  vehicles: vehicleStore,
  timeOff: timeOffStore,
  appointments: appointmentStore,
};

const mailMark = (settings: Settings) => (settings.mail ? "mail" : "nomail");

/** Turning mail on or off changes `emailConfigured` without a write, so the cursor holds that too. */
export const cursorOf = ({ epoch, revision }: Pick<BusinessRow, "epoch" | "revision">, settings: Settings): string =>
  [epoch, revision, mailMark(settings)].join(".");

function add<Entry>(lists: { [Table in FeedTable]?: Entry[] }, table: FeedTable, entry: Entry): void {
  (lists[table] ??= []).push(entry);
}

function snapshot(shop: Shop, settings: Settings): Changes {
  const appointmentsFrom = isoOf(recentAppointmentsFrom(Date.parse(shop.now)));
  const tables = FEED_TABLES.map(
    (table) =>
      [table, STORES[table].all(shop, table === "appointments" ? endingAfter(appointmentsFrom) : undefined)] as const,
  );
  return {
    cursor: cursorOf(shop.business, settings),
    snapshot: { appointmentsFrom },
    business: businessRecord(shop.business, settings),
    changed: Object.fromEntries(tables.filter(([, records]) => records.length > 0)),
    deleted: {},
  };
}

export function changesSince(shop: Shop, since: string, settings: Settings): Changes {
  const { business } = shop;
  const [, epoch, seen, mail] = /^(.+)\.(\d+)\.(\w+)$/.exec(since) ?? [];
  const revision = Number(seen);
  if (epoch !== business.epoch || revision > business.revision) return snapshot(shop, settings);

  const changes: Changes = { cursor: cursorOf(business, settings), changed: {}, deleted: {} };
  if (business.profileRevision > revision || mail !== mailMark(settings)) {
    changes.business = businessRecord(business, settings);
  }
  for (const { table, id } of touchedSince(shop, revision)) {
    const record = STORES[table].find(shop, id);
    if (record) add<FeedRecords[FeedTable]>(changes.changed, table, record);
    else add(changes.deleted, table, id);
  }
  return changes;
}
