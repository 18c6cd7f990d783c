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
    access: "provider",
    body: newQuoteSchema,
    status: 201,
    response: quoteResponse,
    handle: (context, { user, params, body }) => sendQuote(context, user, params.id, body),
  },
  {
    method: "post",
    path: "/quotes/:id/withdraw",
    summary: "Withdraw a pending quote",
    access: "provider",
    response: quoteResponse,
    handle: (context, { user, params }) => withdrawQuote(context, user, params.id),
  },
  {
    method: "get",
    path: "/quote-defaults",
    summary: "The provider's last quote and last-used rates for each service",
    access: "provider",
    response: pageOf(quoteDefaultsResponse),
    handle: async ({ db }, { user }) => ({
      items: await selectQuoteDefaults(db, user.id),
      next: null,
    }),
  },
];
