import { emailAddress, phoneNumber } from "@fourways/domain/schemas/accounts";
import * as z from "zod";

const LOG_LEVELS = ["fatal", "error", "warn", "info", "debug", "trace", "silent"];

const required = z.string("is required");

const proxyAddress = z.union([
  z.enum(["loopback", "linklocal", "uniquelocal"]),
  ...[z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
]);

const trustProxy = z.union(
  [
    z.string().regex(/^\d+$/, { abort: true }).transform(Number),
    z.stringbool(),
    z.preprocess((list) => list.split(/\s*,\s*/), z.array(proxyAddress)),
  ],
  "must be the number of proxies, or a list of their addresses",
);

const pageUrl = z.url({ protocol: /^https$/, error: "must be an https:// address" });

const numberWhere = (isGood, message) => z.coerce.number(message).refine(isGood, message);

// Each message follows the name of its setting.
const settings = z
  .object({
    DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, "must be a postgres:// address"),
    APP_SECRET: required.min(32, "needs 32 characters or more"),
    PHOTO_DIR: required,
    PROCESSOR_MODULE: required,
    SMS_MODULE: z.string().optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// address" })
      .optional(),
    MAIL_FROM: z.string().regex(/\S@\S/, "must hold an email address").optional(),
    SUPPORT_CONTACT: z
      .string()
      .transform((typed) => phoneNumber.or(emailAddress).safeParse(typed).data)
      .pipe(z.string("must be a phone number or an email address"))
      .optional(),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: "must be an https:// address" })
      .regex(/^[^?#]*$/, "must have no ? or #")
      .transform((url) => url.replace(/\/+$/, ""))
      .optional(),
    TERMS_URL: pageUrl.optional(),
    PRIVACY_URL: pageUrl.optional(),
    HOST: z.string().default("127.0.0.1"),
    PORT: numberWhere(
      (port) => Number.isInteger(port) && port >= 0 && port <= 65_535,
      "must be a whole number up to 65535",
    ).default(4000),
    TRUST_PROXY: trustProxy.default(["loopback"]),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`))
      .default("info"),
    RATE_LIMIT_FACTOR: numberWhere((factor) => factor > 0, "must be a number above 0").default(1),
  })
  .refine((read) => read.SMS_MODULE || read.SMTP_URL, {
    path: ["SMS_MODULE"],
    error: "or SMTP_URL is required, to send sign-in codes",
  })
  .refine((read) => read.MAIL_FROM || !read.SMTP_URL, {
    path: ["MAIL_FROM"],
    error: "is required with SMTP_URL",
  });

/** The server's config, or an error of one line that names each bad setting. Blank means unset. */
export function readConfig(env) {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: read, error } = settings.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(error.issues.map(({ path, message }) => `${path[0]} ${message}.`).join(" "));
  }

  return {
    database: { url: read.DATABASE_URL },
    appSecret: read.APP_SECRET,
    photoDir: read.PHOTO_DIR,
    sendsTexts: Boolean(read.SMS_MODULE),
    smtp: read.SMTP_URL && { url: read.SMTP_URL, from: read.MAIL_FROM },
    supportContact: read.SUPPORT_CONTACT ?? null,
    termsUrl: read.TERMS_URL ?? null,
    privacyUrl: read.PRIVACY_URL ?? null,
    publicUrl: read.PUBLIC_URL,
    host: read.HOST,
    port: read.PORT,
    trustProxy: read.TRUST_PROXY,
    logLevel: read.LOG_LEVEL,
    rateLimitFactor: read.RATE_LIMIT_FACTOR,
  };
}

/** Runs a step of the start. Its failure becomes one line that names the setting behind it. */
export async function blaming(setting, step) {
  try {
    return await step();
  } catch (cause) {
    const [reason] = String(cause.message || cause.code || cause).split("\n");
    throw new Error(`${setting} cannot be used: ${reason}`, { cause });
  }
}
