import * as z from "zod";

import { ADDRESS_LENGTH, NAME_LENGTH, PRICE_CENTS, RADIUS_MILES } from "../limits.js";
import { canBeTexted, normalizePhone } from "../phone.js";
import { cents, code, latitude, longitude, optionalText, text, wholeNumber } from "./fields.js";

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const CALLOUT_FEE_CENTS = { min: 0, max: PRICE_CENTS.max };

/** What a provider starts with, where their first profile leaves it out. */
export const NEW_PROVIDER = {
  radius_miles: RADIUS_MILES.default,
  callout_fee_cents: null,
  available: true,
};

const PHONE_EXAMPLE = "Enter a number with its area code and no extension, like (563) 555-0142.";
export const phoneNumber = z
  .string(PHONE_EXAMPLE)
  .transform(normalizePhone)
  .pipe(z.string(PHONE_EXAMPLE));

const EMAIL_EXAMPLE = "Enter an email address, like dana@example.com.";
// Zod's default refuses characters that mail allows before the @, such as the & in "j&b@example.com".
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z0-9][a-z0-9-]*\.)+[a-z]{2,}$/;
export const emailAddress = z
  .string(EMAIL_EXAMPLE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_EXAMPLE)
  .pipe(z.email({ pattern: EMAIL_PATTERN, error: EMAIL_EXAMPLE }));

/** Where a sign-in code can be sent, by channel. */
export const signInAddresses = {
  phone: phoneNumber.pipe(
    z.string().refine(canBeTexted, "We text only US and Canadian numbers. Check the area code."),
  ),
  email: emailAddress,
};

const SIX_DIGITS = "Enter the six digits.";
const signInCode = z
  .string(SIX_DIGITS)
  .overwrite((typed) => typed.replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), SIX_DIGITS);

export const signInSchema = z
  .object({
    ...signInAddresses,
    code: signInCode,
    device_name: optionalText(NAME_LENGTH).describe("With `code`: this phone's name in Settings"),
  })
  .partial()
  .refine((body) => Boolean(body.phone) !== Boolean(body.email), {
    path: ["phone"],
    error: "Give either a phone number or an email address.",
  });

const onOrOff = z.boolean("Use true or false.");

const keep_quotes = onOrOff
  .optional()
  .describe("If true, a change that would withdraw pending quotes is refused with their count");

const everyProfile = { phone: phoneNumber, alerts_enabled: onOrOff.optional() };

export const truckerProfileSchema = z.object({
  role: z.literal("trucker"),
  display_name: text(NAME_LENGTH, "Enter your name."),
  ...everyProfile,
  truck_unit: optionalText(NAME_LENGTH).nonoptional().optional(),
});

export const SET_YOUR_BASE = "Set your base location.";
const PICK_A_SERVICE = "Pick at least one service.";
const LISTED_SERVICES = "Pick from the listed services.";

export const providerProfileSchema = z.object({
  role: z.literal("provider"),
  business_name: text(NAME_LENGTH, "Enter your business name."),
  ...everyProfile,
  service_types: z
    .array(code(LISTED_SERVICES), PICK_A_SERVICE)
    .min(1, PICK_A_SERVICE)
    .max(50, LISTED_SERVICES)
    .overwrite((codes) => [...new Set(codes)]),
  base_lat: latitude,
  base_lng: longitude,
  base_address: text(ADDRESS_LENGTH, SET_YOUR_BASE),
  radius_miles: wholeNumber(
    RADIUS_MILES,
    `Pick a radius from ${RADIUS_MILES.min} to ${RADIUS_MILES.max} miles.`,
  ).optional(),
  callout_fee_cents: cents(CALLOUT_FEE_CENTS).nullish(),
  available: onOrOff.optional(),
  keep_quotes,
});

export const profileSchema = z.discriminatedUnion(
  "role",
  [truckerProfileSchema, providerProfileSchema],
  "Choose trucker or provider.",
);

export const BASE_FIELDS = ["base_lat", "base_lng", "base_address"];

function hasWholeBaseOrNone(changes) {
  const isGiven = (field) => changes[field] !== undefined;
  return BASE_FIELDS.every(isGiven) || !BASE_FIELDS.some(isGiven);
}

export const profileChangesSchema = z.discriminatedUnion(
  "role",
  [
    truckerProfileSchema.partial().extend({ role: z.literal("trucker") }),
    providerProfileSchema
      .partial()
      .extend({ role: z.literal("provider") })
      .refine(hasWholeBaseOrNone, {
        path: ["base_address"],
        error: "Send base_lat, base_lng and base_address together.",
      }),
  ],
  "Choose trucker or provider.",
);

export const availabilitySchema = z.object({ available: onOrOff, keep_quotes });

export const alertsSchema = z.object({ alerts_enabled: onOrOff });

export const pushTokenSchema = z.object({
  push_token: text({ min: 1, max: 200 }, "Give the push token.").nullable(),
});
