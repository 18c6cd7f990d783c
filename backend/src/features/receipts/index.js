import { buildReceiptEnclosure } from "./receipt-enclosure.js";
import { routes } from "./routes.js";

export const receipts = { routes, enclosures: [{ name: "receipt", build: buildReceiptEnclosure }] };
