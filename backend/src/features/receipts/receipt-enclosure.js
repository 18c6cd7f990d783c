import { buildPrivateLink } from "#src/features/payers/tokens";

import { getReceiptFilename, printReceipt, showReceipt } from "./show-receipt.js";

/** A payer's private link and, in a mail, the receipt as a PDF. */
export async function buildReceiptEnclosure(context, alert) {
  const privateLink = await buildPrivateLink(context, alert);
  if (alert.channel !== "email") return privateLink;

  const payer = { kind: "payer", id: alert.enclosure.payer_id };
  const receipt = await showReceipt(context, payer, alert.request_id);
  const attachment = {
    filename: getReceiptFilename(receipt),
    content: Buffer.from(await printReceipt(receipt)),
  };
  return { ...privateLink, attachments: [attachment] };
}
