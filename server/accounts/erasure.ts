import { setTimeout as sleep } from "node:timers/promises";

import { eraseRowsOf, findOwnerlessBusiness } from "../business/ownerless";
import { findBusinessOf } from "../business/queries";
import type { Context } from "../context";
import { writing, type Database } from "../database/open";
import { jobEvery, type Job } from "../job";
import { deleteAccount } from "./queries";

/** Years of history take many seconds to delete, and no other shop is served during a transaction. */
const ROWS_PER_SLICE = 200;

/** A process that waits for the write lock only looks now and then, so the lock must be free most of the time. */
const REST_PER_WORK = 2;

/** Each process looks for itself, so the work goes on after a crash, a restore or a failure. */
const LOOK_EVERY_MS = 5000;

/** Ends the account at once. What one slice leaves of its business has no owner, and falls to `erasureJob`. */
export function closeAccount(db: Database, accountId: string): void {
  writing(db, () => {
    const business = findBusinessOf(db, accountId);
    deleteAccount(db, accountId);
    if (business) eraseRowsOf(db, business.id, ROWS_PER_SLICE);
  });
}

export function erasureJob({ db, log }: Context): Job {
  async function erase(stopping: AbortSignal) {
    while (!stopping.aborted && findOwnerlessBusiness(db)) {
      const start = performance.now();
      writing(db, () => {
        // Looked up under the lock: a restore may just have given the business its owner back.
        const business = findOwnerlessBusiness(db);
        if (business) eraseRowsOf(db, business.id, ROWS_PER_SLICE);
      });
      await sleep((performance.now() - start) * REST_PER_WORK);
    }
  }
  return jobEvery(LOOK_EVERY_MS, erase, ({ stack }) => log.error({ stack }, "Erasing a deleted account failed"));
}
