import { and, getTableColumns, gt, lt } from "drizzle-orm";

import type { PageQuery } from "@/core/schemas/queries";
import type { Span } from "@/core/spans";

import { isoOf, type Shop } from "../context";
import { given, inBusiness, prepared } from "../database/prepared";
import { timeOff } from "../database/schema";
import { storeOf } from "../database/store";

export const timeOffStore = storeOf("time off", timeOff, getTableColumns(timeOff));

export const listTimeOff = (shop: Shop, query: PageQuery) => timeOffStore.page(shop, query, { sortBy: timeOff.start });

const selectDuring = prepared((db) =>
  db
    .select()
    .from(timeOff)
    .where(and(inBusiness(timeOff), gt(timeOff.end, given("from")), lt(timeOff.start, given("to")))),
);

export const timeOffDuring = ({ db, business }: Shop, { start, end }: Span) =>
  selectDuring(db).all({ businessId: business.id, from: isoOf(start), to: isoOf(end) });
