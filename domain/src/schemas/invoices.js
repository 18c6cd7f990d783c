import * as z from "zod";

import { ADDRESS_LENGTH, NAME_LENGTH } from "../limits.js";
import { optionalText, text } from "./fields.js";

/** Each field of `billingSchema`, as its form and the receipt name it. */
export const BILLING_LABELS = {
  company: "Bill to",
  po_number: "PO number",
  unit: "Unit",
  trailer_number: "Trailer number",
  vin: "VIN",
};

// Fleets often quote only the last six or eight characters of a VIN, so its length is not checked.
export const billingSchema = z.object(
  Object.fromEntries(Object.keys(BILLING_LABELS).map((key) => [key, optionalText(NAME_LENGTH)])),
);

export const invoiceDetailsSchema = z.object({
  legal_name: text(NAME_LENGTH, "Enter the legal name."),
  street_address: text(ADDRESS_LENGTH, "Enter the street address."),
  tax_number: optionalText(NAME_LENGTH),
});
