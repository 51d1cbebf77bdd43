import { LIMITS } from "./limits";
import { withAsciiDigits, type Reading } from "./text";

export const DURATION_RULE = `Use whole minutes, ${LIMITS.minDurationMin} to ${LIMITS.maxDurationMin}.`;

const HOURS = "(?:h|hrs?|hours?)";
const MINUTES = "(?:m|mins?|minutes?)?";
const MINUTES_ALONE = new RegExp(`^(\\d+(?:\\.\\d+)?)${MINUTES}$`);
const HOURS_AND_MINUTES = new RegExp(`^(\\d+)(?:${HOURS}([0-5]?\\d)${MINUTES}|:([0-5]\\d)${HOURS}?)$`);
const HOURS_ALONE = new RegExp(`^(\\d*)(?:\\.(\\d+))?${HOURS}$`);

function minutesIn(text: string): number | undefined {
  const alone = MINUTES_ALONE.exec(text);
  if (alone) return Number(alone[1]);

  const both = HOURS_AND_MINUTES.exec(text);
  if (both) return Number(both[1]) * 60 + Number(both[2] ?? both[3]);

  const hours = HOURS_ALONE.exec(text);
  if (!hours) return undefined;
  // Multiplying first keeps it exact: 4.1 * 60 is 245.99999999999997.
  const [, whole = "", fraction = ""] = hours;
  return (Number(whole + fraction) * 60) / 10 ** fraction.length;
}

/** Reads "90", "90 min", "1h30", "1:30" and "1,5 h" as minutes. */
export function readDuration(typed: string): Reading<number> {
  const text = withAsciiDigits(typed)
    .toLowerCase()
    .replace(",", ".")
    .replace(/(\d)\s+(?=\d)/g, "$1?") // "1 30" must not pass as 130.
    .replace(/\s|\.$/g, "");
  const value = minutesIn(text);
  if (value === undefined) return { error: "Enter a duration, such as 45 or 1h30." };
  const isAllowed = Number.isInteger(value) && value >= LIMITS.minDurationMin && value <= LIMITS.maxDurationMin;
  return isAllowed ? { value } : { error: DURATION_RULE };
}

/** "75 min" up to two hours, as the trade quotes them, then "2 h 30 min". */
export function formatDuration(minutes: number): string {
  if (minutes < 120) return `${minutes} min`;
  const rest = minutes % 60;
  return `${Math.floor(minutes / 60)} h${rest === 0 ? "" : ` ${rest} min`}`;
}
