import { billingSchema, invoiceDetailsSchema } from "@fourways/domain/schemas/invoices";
import * as z from "zod";

import { zoneInQuery } from "#src/platform/calendar";

import { selectInvoiceDetails, upsertInvoiceDetails } from "./invoice-sql.js";
import { invoiceDetailsResponse, receiptResponse } from "./responses.js";
import { getReceiptFilename, printReceipt, saveBilling, showReceipt } from "./show-receipt.js";

const query = z.object({
  tz: zoneInQuery.describe("Accepted from 1.0 clients. Times are in the job's own zone"),
});

export const routes = [
  {
    method: "get",
    path: "/requests/:id/receipt",
    summary: "A charged job's receipt, as a PDF",
    actors: ["trucker", "provider", "payer"],
    limit: { points: 60, seconds: 60 },
    query,
    responseType: "application/pdf",
    async handle(context, { actor, params, res }) {
      const receipt = await showReceipt(context, actor, params.id);
      const pdf = await printReceipt(receipt);
      res.attachment(getReceiptFilename(receipt)).send(pdf);
    },
  },
  {
    method: "get",
    path: "/requests/:id/receipt.json",
    summary: "The words and figures of that receipt, ready to show",
    actors: ["trucker", "provider", "payer"],
    query,
    response: receiptResponse,
    handle: (context, { actor, params }) => showReceipt(context, actor, params.id),
  },
  {
    method: "put",
    path: "/requests/:id/billing",
    summary: "Set the bill-to company and the references on a charged job's receipt",
    actors: ["trucker", "payer"],
    body: billingSchema,
    response: receiptResponse,
    handle: (context, { actor, params, body }) => saveBilling(context, actor, params.id, body),
  },
  {
    method: "get",
    path: "/me/invoice-details",
    summary: "The legal name, street address and tax number that the provider's receipts print",
    actors: ["provider"],
    response: invoiceDetailsResponse,
    handle: ({ db }, { actor }) => selectInvoiceDetails(db, actor.id),
  },
  {
    method: "put",
    path: "/me/invoice-details",
    summary: "Set those details, for receipts from now on",
    actors: ["provider"],
    body: invoiceDetailsSchema,
    response: invoiceDetailsResponse,
    handle: ({ db }, { actor, body }) => upsertInvoiceDetails(db, actor.id, body),
  },
];
