import { newQuoteSchema } from "@fourways/domain/schemas/quotes";

import { pageOf } from "#src/platform/paging";

import { selectQuoteDefaults } from "./defaults-sql.js";
import { quoteDefaultsResponse, quoteResponse } from "./responses.js";
import { sendQuote } from "./send-quote.js";
import { withdrawQuote } from "./withdraw-quote.js";

export const routes = [
  {
    method: "post",
    path: "/requests/:id/quotes",
    summary: "Quote a firm price",
    actors: ["provider"],
    body: newQuoteSchema,
    status: 201,
    response: quoteResponse,
    handle: (context, { actor, params, body }) => sendQuote(context, actor, params.id, body),
  },
  {
    method: "post",
    path: "/quotes/:id/withdraw",
    summary: "Withdraw a pending quote",
    actors: ["provider"],
    response: quoteResponse,
    handle: (context, { actor, params }) => withdrawQuote(context, actor, params.id),
  },
  {
    method: "get",
    path: "/quote-defaults",
    summary: "The provider's last quote and last-used rates for each service",
    actors: ["provider"],
    response: pageOf(quoteDefaultsResponse),
    handle: async ({ db }, { actor }) => ({
      items: await selectQuoteDefaults(db, actor.id),
      next: null,
    }),
  },
];
