import { parsePhoneNumberFromString } from "libphonenumber-js/min";

// The Caribbean shares +1, and texts to it are a favorite of toll fraud. So are 900 numbers.
const TEXTABLE_REGIONS = ["US", "PR", "CA"];
const PREMIUM_RATE = /^\+1900/;
// Neither an area code nor an exchange starts with 0 or 1.
const NORTH_AMERICAN_NUMBER = /^[2-9]\d\d[2-9]\d{6}$/;

/** E.164 for a number typed any usual way, or null. A number with no country code is American. */
export function normalizePhone(typed) {
  // A number copied from a phone's contacts comes wrapped in invisible direction marks.
  const visible = typed.replace(/[\s\u200e\u200f\u202a-\u202e\u2066-\u2069]+/g, " ").trim();
  const number = parsePhoneNumberFromString(visible, { defaultCountry: "US", extract: false });
  if (!number?.isPossible() || number.ext) return null;

  const isDialable =
    number.countryCallingCode !== "1" || NORTH_AMERICAN_NUMBER.test(number.nationalNumber);
  return isDialable ? number.number : null;
}

export function canBeTexted(e164) {
  const number = parsePhoneNumberFromString(e164);
  return number.isValid() && TEXTABLE_REGIONS.includes(number.country) && !PREMIUM_RATE.test(e164);
}

export function formatPhone(e164) {
  const number = parsePhoneNumberFromString(e164);
  return number.countryCallingCode === "1" ? number.formatNational() : number.formatInternational();
}

export const isEmail = (contact) => contact.includes("@");

/** A stored phone number or email address, as people read it. */
export const formatContact = (contact) => (isEmail(contact) ? contact : formatPhone(contact));
