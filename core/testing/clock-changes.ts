import fc from "fast-check";

import { addDays } from "../dates";

/** Days on which the clocks are set: by an hour or by half, at night or at midnight. Kathmandu's never are. */
const CHANGES = [
  ["Europe/Berlin", "2030-03-31"],
  ["Europe/Berlin", "2030-10-27"],
  ["America/New_York", "2030-11-03"],
  ["America/Santiago", "2030-04-06"],
  ["America/Santiago", "2030-09-08"],
  ["America/Havana", "2030-11-03"],
  ["Australia/Lord_Howe", "2030-04-07"],
  ["Australia/Lord_Howe", "2030-10-06"],
  ["Asia/Kathmandu", "2030-07-01"],
];

/** A zone, and a day on or beside one of its clock changes. */
export const dayNearClockChange = fc
  .tuple(fc.constantFrom(...CHANGES), fc.constantFrom(0, 0, -1, 1))
  .map(([[timeZone, day], offset]) => ({ timeZone, day: addDays(day, offset) }));
