import * as z from "zod";

import { zoneInQuery } from "#src/features/earnings/calendar";

import { receiptResponse } from "./responses.js";
import { printReceipt, showReceipt } from "./show-receipt.js";

const query = z.object({ tz: zoneInQuery });

export const routes = [
  {
    method: "get",
    path: "/requests/:id/receipt",
    summary: "A charged job's receipt, as a PDF",
    access: "either_role",
    limit: { points: 60, seconds: 60 },
    query,
    responseType: "application/pdf",
    async handle(context, { user, params, query, res }) {
      const receipt = await showReceipt(context, user, params.id, query.tz);
      const pdf = await printReceipt(receipt);
      res.attachment(`fourways-receipt-${receipt.number}.pdf`).send(pdf);
    },
  },
  {
    method: "get",
    path: "/requests/:id/receipt.json",
    summary: "The words and figures of that receipt, ready to show",
    access: "either_role",
    query,
    response: receiptResponse,
    handle: (context, { user, params, query }) => showReceipt(context, user, params.id, query.tz),
  },
];
