import { z } from "zod";

import { withAsciiDigits, type Reading } from "../text";

/** A form's text field, read into a value by one of core's readers. */
export const typed = <Value>(read: (text: string) => Reading<Value>) =>
  z.string().transform((text, context) => {
    const reading = read(text);
    if (reading.error === undefined) return reading.value;
    context.addIssue({ code: "custom", message: reading.error });
    return z.NEVER;
  });

/** A form's text field for a whole number, to be piped into that number's own rule. Blank is null. */
export const typedNumber = z.string().transform((text) => {
  const digits = withAsciiDigits(text).trim();
  if (digits === "") return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
});
