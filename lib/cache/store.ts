import { create } from "zustand";

import type { FeedRecords, FeedTable } from "@/core/changes";
import type { Business } from "@/core/records";

export type ById<Item> = ReadonlyMap<string, Item>;

export type Tables = { [Table in FeedTable]: ById<FeedRecords[Table]> };

/** A month in UTC, `YYYY-MM`. */
export type Month = string;

/** The device's copy of one business. Nothing in it is changed in place, so `===` tells what is new. */
export interface Cache extends Tables {
  /** Where the change feed was last read; it moves with every write to the business. */
  cursor: string | null;
  needsSetup: boolean;
  business: Business | null;
  /** Every appointment that ends after this instant is held. */
  appointmentsFrom: number;
  /** So is every one that touches these earlier months, the latest viewed last. */
  olderMonths: readonly Month[];
  /** The last answers to questions that only the server can answer, the latest last. */
  answers: ById<unknown>;
  /** The answers that were given since the last write to the business, each with how much of it was asked for. */
  currentAnswers: Readonly<Record<string, number>>;
}

export const EMPTY_CACHE: Cache = {
  cursor: null,
  needsSetup: false,
  business: null,
  appointmentsFrom: Infinity,
  olderMonths: [],
  answers: new Map(),
  currentAnswers: {},
  categories: new Map(),
  services: new Map(),
  packages: new Map(),
  clients: new Map(),
  vehicles: new Map(),
  timeOff: new Map(),
  appointments: new Map(),
};

export const useCache = create<Cache>(() => EMPTY_CACHE);
