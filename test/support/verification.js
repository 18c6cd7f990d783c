import { SMALL_JPEG } from "./photos.js";

/** A date that stays in the future whenever the tests run. */
export const INSURANCE_EXPIRY = `${new Date().getFullYear() + 1}-03-31`;

export const createVerificationFields = (fields) => ({
  legal_name: "Exit 284 Road Service LLC",
  street_address: "410 5th St, Durant, IA 52747",
  insurance_expires_on: INSURANCE_EXPIRY,
  ...fields,
});

/** A null `photo` sends none. */
export function submitVerification(provider, { photo = SMALL_JPEG, ...fields } = {}) {
  const form = new FormData();
  for (const entry of Object.entries(createVerificationFields(fields))) form.append(...entry);
  if (photo) form.append("photo", new Blob([photo], { type: "image/jpeg" }), "photo.jpg");
  return provider.post("/me/verification", form);
}
