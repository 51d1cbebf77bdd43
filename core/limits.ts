export const LIMITS = {
  amountMinor: 10 ** 11,
  lines: 50,
  clientName: 80,
  /** Clients in one request of an import. At their longest they still fit the body limit. */
  importBatch: 250,
  note: 2000,
  text: 254,
  firstYear: 2000,
  lastYear: 2100,
  minDurationMin: 5,
  maxDurationMin: 1440,
  maxBays: 20,
} as const;

export const SLOT_STEPS = [5, 10, 15, 30] as const;

/** No job is longer, which gives a search for overlapping jobs its lower bound. */
export const LONGEST_JOB_MIN = LIMITS.lines * LIMITS.maxDurationMin;
