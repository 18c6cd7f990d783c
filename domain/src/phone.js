import { parsePhoneNumberFromString } from "libphonenumber-js/min";

/** E.164 for a number typed any usual way, or null. A number with no country code is American. */
export function normalizePhone(typed) {
  const number = parsePhoneNumberFromString(typed, "US");
  return number?.isPossible() ? number.number : null;
}

export function formatPhone(e164) {
  const number = parsePhoneNumberFromString(e164);
  return number.countryCallingCode === "1" ? number.formatNational() : number.formatInternational();
}
