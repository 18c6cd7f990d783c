import { MINUTE } from "@fourways/domain/time";
import { Piscina } from "piscina";

import { assertPermission } from "#src/features/requests/request-access";
import { conflict, notFound, tooMany } from "#src/platform/errors";

import { describeReceipt } from "./describe-receipt.js";
import { updateBilling } from "./invoice-sql.js";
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

async function readReceiptRecord({ db }, actor, requestId, permission) {
  const record = await selectReceiptRecord(db, requestId, actor);
  if (!record) throw notFound("request");
  assertPermission(actor, record, permission);
  if (!record.captures) throw conflict("no_receipt", "There is a receipt once the job is charged.");
  return record;
}

export const showReceipt = async (context, actor, requestId) =>
  describeReceipt(await readReceiptRecord(context, actor, requestId, "view"));

/** Replaces the receipt's bill-to company and references, and resolves to the receipt. */
export async function saveBilling(context, actor, requestId, billing) {
  const record = await readReceiptRecord(context, actor, requestId, "edit_billing");
  await updateBilling(context.db, requestId, billing);
  return describeReceipt({ ...record, billing });
}

export const getReceiptFilename = (receipt) => `fourways-receipt-${receipt.number}.pdf`;

/** Resolves to the bytes of a PDF. */
export function printReceipt(receipt) {
  if (printer.queueSize >= MAX_WAITING) throw tooMany(5, "We're busy. Try again in a moment.");
  return printer.run(receipt);
}
