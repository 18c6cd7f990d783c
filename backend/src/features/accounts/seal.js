import { createHmac } from "node:crypto";

/** A plain hash would not hide a phone number or six digits: there are too few of them to try. */
export const seal = ({ appSecret }, ...parts) =>
  createHmac("sha256", appSecret).update(JSON.stringify(parts)).digest();
