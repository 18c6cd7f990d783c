import * as z from "zod";

import { ADDRESS_LENGTH, NAME_LENGTH, PRICE_CENTS, RADIUS_MILES } from "../limits.js";
import { normalizePhone } from "../phone.js";
import { cents, code, latitude, longitude, optionalText, text, wholeNumber } from "./fields.js";

const PHONE_EXAMPLE = "Enter a phone number, like (563) 555-0142.";
const phone = z.string(PHONE_EXAMPLE).transform(normalizePhone).pipe(z.string(PHONE_EXAMPLE));

const EMAIL_EXAMPLE = "Enter an email address, like dana@example.com.";
const email = z.string(EMAIL_EXAMPLE).trim().toLowerCase().pipe(z.email(EMAIL_EXAMPLE).max(254));

export const signInSchema = z
  .object({
    phone: phone.optional(),
    email: email.optional(),
    code: z
      .string()
      .regex(/^\d{6}$/, "Enter the six digits.")
      .optional(),
  })
  .refine((body) => Boolean(body.phone) !== Boolean(body.email), {
    path: ["phone"],
    error: "Give a phone number or an email address.",
  });

export const truckerProfileSchema = z.object({
  role: z.literal("trucker"),
  display_name: text(NAME_LENGTH, "Enter your name."),
  phone,
  truck_unit: optionalText(NAME_LENGTH),
});

export const providerProfileSchema = z.object({
  role: z.literal("provider"),
  business_name: text(NAME_LENGTH, "Enter your business name."),
  phone,
  service_types: z
    .array(code("Pick from the listed services."))
    .min(1, "Pick at least one service.")
    .max(50),
  base_lat: latitude,
  base_lng: longitude,
  base_address: text(ADDRESS_LENGTH, "Set your base location."),
  radius_miles: wholeNumber(
    RADIUS_MILES,
    `Pick a radius from ${RADIUS_MILES.min} to ${RADIUS_MILES.max} miles.`,
  ).default(RADIUS_MILES.default),
  callout_fee_cents: cents({ min: 0, max: PRICE_CENTS.max }).nullable().default(null),
  available: z.boolean().default(true),
});

export const profileSchema = z.discriminatedUnion(
  "role",
  [truckerProfileSchema, providerProfileSchema],
  "Choose trucker or provider.",
);
