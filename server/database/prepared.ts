import { eq, getTableColumns, sql, type Placeholder } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Database } from "./open";

/** A query that is built and compiled once for each connection, which costs more than running it. */
export function prepared<Statement>(build: (db: Database) => { prepare(): Statement }): (db: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? build(db).prepare();
    statements.set(db, statement);
    return statement;
  };
}

export const given = sql.placeholder;

export const inBusiness = (table: { businessId: SQLiteColumn }) => eq(table.businessId, given("businessId"));

/** A placeholder for each column of a table, under the column's name. */
export const givenRow = <Table extends SQLiteTable>(table: Table) =>
  Object.fromEntries(Object.keys(getTableColumns(table)).map((name) => [name, given(name)])) as Record<
    keyof Table["$inferInsert"],
    Placeholder
  >;
