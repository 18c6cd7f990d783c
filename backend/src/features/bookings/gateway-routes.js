import {
  authorizeSchema,
  captureSchema,
  requestPaymentSchema,
} from "@fourways/domain/schemas/payments";

import { paymentOutcomeResponse } from "#src/features/payments/responses";
import { showRequest } from "#src/features/request-views/views";

import { acceptQuote } from "./accept-quote.js";
import { voidBooking } from "./cancel-request.js";
import { collectPayments } from "./collect-payments.js";

const outcomeOf = ({ status, processor_txn_id }) => ({ status, processor_txn_id });

/** What the phone's PaymentGateway calls. */
export const gatewayRoutes = [
  {
    method: "post",
    path: "/payments/authorize",
    summary: "The same as accepting the quote",
    actors: ["trucker", "payer"],
    body: authorizeSchema,
    response: paymentOutcomeResponse,
    async handle(context, { actor, body }) {
      await acceptQuote(context, actor, body.request_id, body.quote_id, body);
      return outcomeOf((await showRequest(context, actor, body.request_id)).payment);
    },
  },
  {
    method: "post",
    path: "/payments/capture",
    summary: "Retry a capture. From the trucker or the payer, pay again for one that failed",
    actors: ["trucker", "provider", "payer"],
    body: captureSchema,
    response: paymentOutcomeResponse,
    handle: async (context, { actor, body }) =>
      outcomeOf(await collectPayments(context, actor, body.request_id, body)),
  },
  {
    method: "post",
    path: "/payments/void",
    summary: "Cancel an assigned job at no charge",
    actors: ["trucker"],
    body: requestPaymentSchema,
    response: paymentOutcomeResponse,
    async handle(context, { actor, body }) {
      await voidBooking(context, actor, body.request_id);
      return outcomeOf((await showRequest(context, actor, body.request_id)).payment);
    },
  },
];
