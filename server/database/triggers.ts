import type Sqlite from "better-sqlite3";
import { toSnakeCase } from "drizzle-orm/casing";

import { FEED_TABLES } from "@/core/changes";

const EVENTS = { insert: "new", update: "new", delete: "old" };

const feedTriggers = FEED_TABLES.flatMap((feedName) =>
  Object.entries(EVENTS).map(
    ([event, row]) => `
      create temp trigger feed_${feedName}_${event} after ${event} on main.${toSnakeCase(feedName)} begin
        update businesses set revision = revision + 1 where id = ${row}.business_id;
        insert into changes (business_id, table_name, id, revision)
          select id, '${feedName}', ${row}.id, revision from businesses
          where id = ${row}.business_id and owner_id is not null
          on conflict do update set revision = excluded.revision;
      end;`,
  ),
);

const signedAmount = (row: string) => `iif(${row}.type = 'income', ${row}.amount_minor, -${row}.amount_minor)`;

const BALANCE_CHANGES = {
  insert: `+ ${signedAmount("new")}`,
  update: `+ ${signedAmount("new")} - ${signedAmount("old")}`,
  delete: `- ${signedAmount("old")}`,
};

const walletTriggers = Object.entries(EVENTS).map(
  ([event, row]) => `
    create temp trigger wallet_${event} after ${event} on main.transactions begin
      update businesses
        set revision = revision + 1, balance_minor = balance_minor ${BALANCE_CHANGES[event as keyof typeof EVENTS]}
        where id = ${row}.business_id;
    end;`,
);

/**
 * Keeps the change feed and the wallet's balance in step with every write, cascades included.
 * The triggers belong to the connection and not to the file, where a migration that rebuilds a table would drop them.
 */
export function installTriggers(sqlite: Sqlite.Database): void {
  sqlite.exec([...feedTriggers, ...walletTriggers].join(""));
}
