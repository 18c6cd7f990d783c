import { MINUTE } from "@fourways/domain/time";
import { Piscina } from "piscina";

import { assertPermission } from "#src/features/requests/request-access";
import { conflict, notFound, tooMany } from "#src/platform/errors";

import { describeReceipt } from "./describe-receipt.js";
import { selectReceiptRecord } from "./receipt-sql.js";

const MAX_WAITING = 100;

// Setting type takes tens of milliseconds, which other calls should not have to wait for.
const printer = new Piscina({
  filename: import.meta.resolve("./receipt-pdf.js"),
  name: "drawReceipt",
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 5 * MINUTE,
});

export async function showReceipt({ db }, actor, requestId) {
  const record = await selectReceiptRecord(db, requestId);
  if (!record) throw notFound("request");
  assertPermission(actor, record, "view");
  if (!record.captures) throw conflict("no_receipt", "There is a receipt once the job is charged.");
  return describeReceipt(record);
}

/** Resolves to the bytes of a PDF. */
export function printReceipt(receipt) {
  if (printer.queueSize >= MAX_WAITING) throw tooMany(5, "We're busy. Try again in a moment.");
  return printer.run(receipt);
}
