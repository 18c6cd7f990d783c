import * as z from "zod";

import { zoneInQuery } from "#src/platform/calendar";

import { receiptResponse } from "./responses.js";
import { printReceipt, showReceipt } from "./show-receipt.js";

const query = z.object({
  tz: zoneInQuery.describe("Accepted from 1.0 clients. Times are in the job's own zone"),
});

export const routes = [
  {
    method: "get",
    path: "/requests/:id/receipt",
    summary: "A charged job's receipt, as a PDF",
    actors: ["trucker", "provider"],
    limit: { points: 60, seconds: 60 },
    query,
    responseType: "application/pdf",
    async handle(context, { actor, params, res }) {
      const receipt = await showReceipt(context, actor, params.id);
      const pdf = await printReceipt(receipt);
      res.attachment(`fourways-receipt-${receipt.number}.pdf`).send(pdf);
    },
  },
  {
    method: "get",
    path: "/requests/:id/receipt.json",
    summary: "The words and figures of that receipt, ready to show",
    actors: ["trucker", "provider"],
    query,
    response: receiptResponse,
    handle: (context, { actor, params }) => showReceipt(context, actor, params.id),
  },
];
