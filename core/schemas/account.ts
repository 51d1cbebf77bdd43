import { z } from "zod";

import { email, flag } from "./fields";

const PASSWORD_RULE = "Use 8 to 200 characters.";

/** Not trimmed: a space may be part of it. */
export const password = z.string(PASSWORD_RULE).min(8, PASSWORD_RULE).max(200, PASSWORD_RULE);

export const signInSchema = z.object({ email, password, create: flag.optional() });

export type SignInInput = z.output<typeof signInSchema>;
