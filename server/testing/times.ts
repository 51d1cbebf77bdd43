/** A Monday, 08:00 in Berlin. */
export const NOW = "2030-07-01T06:00:00.000Z";

/** An instant in UTC on a day of July 2030, by default the day after `NOW`. */
export const at = (clock, day = 2) => `2030-07-${String(day).padStart(2, "0")}T${clock}:00.000Z`;
