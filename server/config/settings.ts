import envPaths from "env-paths";
import parseAddresses from "nodemailer/lib/addressparser";
import { resolve } from "node:path";
import { z } from "zod";

import { isEmail, wholeNumber } from "@/core/schemas/fields";

export interface MailSettings {
  smtpUrl: string;
  /** The address alone: each business gives its own display name. */
  from: string;
  /** Without a closing slash. */
  publicUrl: string;
}

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  mail: MailSettings | undefined;
  reminderIntervalSec: number;
  rateLimitPerMin: number;
  signup: "open" | "first";
  trustProxy: number;
}

const count = (min: number, max: number) => z.string().transform(Number).pipe(wholeNumber(min, max));

const INTERVAL_RULE = "Use a number of seconds above 0, up to 86400.";

const environmentSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: count(0, 65_535).default(3000),
  DATA_DIR: z.string().default(envPaths("car-service-scheduler", { suffix: "" }).data),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: "Use smtp://host:port or smtps://host." }).optional(),
  MAIL_FROM: z
    .string()
    .transform((sender) => parseAddresses(sender)[0]?.address ?? "")
    .refine(isEmail, "Use an email address.")
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "Use an address such as https://garage.example." })
    .transform((url) => url.replace(/\/+$/, ""))
    .optional(),
  REMINDER_INTERVAL_SEC: z.coerce.number(INTERVAL_RULE).positive(INTERVAL_RULE).max(86_400, INTERVAL_RULE).default(60),
  RATE_LIMIT_PER_MIN: count(0, 1_000_000_000).default(3000),
  SIGNUP: z.enum(["open", "first"], "Use open or first.").optional(),
  TRUST_PROXY: count(0, 100).default(0),
});

type Environment = z.output<typeof environmentSchema>;

function mailSettings({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Environment): MailSettings | undefined {
  if (!SMTP_URL) return undefined;
  if (!MAIL_FROM) throw new Error("MAIL_FROM is required with SMTP_URL.");
  if (!PUBLIC_URL) throw new Error("PUBLIC_URL is required with SMTP_URL.");
  return { smtpUrl: SMTP_URL, from: MAIL_FROM, publicUrl: PUBLIC_URL };
}

const othersCanReach = ({ HOST, PUBLIC_URL }: Environment) =>
  !/^(localhost|127(\.\d+){3}|::1)$/.test(HOST) || PUBLIC_URL !== undefined;

/** A refusal names the variable but never its value, which may hold a password. A blank variable is unset. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.entries(variables).filter(([, value]) => value?.trim());
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) throw new Error(error.issues.map(({ path, message }) => `${path.join()} is wrong. ${message}`).join(" "));

  return {
    host: env.HOST,
    port: env.PORT,
    dataDir: resolve(env.DATA_DIR),
    mail: mailSettings(env),
    reminderIntervalSec: env.REMINDER_INTERVAL_SEC,
    rateLimitPerMin: env.RATE_LIMIT_PER_MIN,
    signup: env.SIGNUP ?? (othersCanReach(env) ? "first" : "open"),
    trustProxy: env.TRUST_PROXY,
  };
}
