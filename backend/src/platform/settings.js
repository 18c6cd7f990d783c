import * as z from "zod";

import { validate } from "./validate.js";

const settings = z.object({
  DATABASE_URL: z.url("DATABASE_URL must be a postgres:// address."),
  APP_SECRET: z
    .string("APP_SECRET is required.")
    .min(32, "APP_SECRET needs 32 characters or more."),
  PHOTO_DIR: z.string("PHOTO_DIR is required."),
  PROCESSOR_MODULE: z.string("PROCESSOR_MODULE is required."),
  SMS_MODULE: z.string("SMS_MODULE is required."),
  SUPPORT_CONTACT: z.string().optional(),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().default(4000),
  LOG_LEVEL: z.string().default("info"),
  RATE_LIMIT_FACTOR: z.coerce.number().default(1),
});

export function readConfig(env) {
  const read = validate(settings, env);
  return {
    database: { url: read.DATABASE_URL },
    appSecret: read.APP_SECRET,
    photoDir: read.PHOTO_DIR,
    supportContact: read.SUPPORT_CONTACT ?? null,
    host: read.HOST,
    port: read.PORT,
    trustProxy: false,
    logLevel: read.LOG_LEVEL,
    rateLimitFactor: read.RATE_LIMIT_FACTOR,
  };
}
