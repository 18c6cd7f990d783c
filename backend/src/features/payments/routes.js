import {
  hostedEntrySchema,
  newPaymentMethodSchema,
  returnQuerySchema,
} from "@fourways/domain/schemas/payments";
import * as z from "zod";

import { pageOf } from "#src/platform/paging";

import {
  ENTRY_MODES,
  listPaymentMethods,
  removePaymentMethod,
  savePaymentMethod,
  selectPaymentMethod,
  startCardEntry,
} from "./payment-methods.js";
import { paymentMethodResponse } from "./responses.js";
import { renderAppReturnPage, RETURN_PATHS } from "./return-urls.js";

export const routes = [
  {
    method: "get",
    path: "/payment-methods",
    summary: "The caller's saved cards, oldest first",
    actors: ["trucker", "payer"],
    response: pageOf(paymentMethodResponse).extend({
      entry_modes: z.array(z.enum(ENTRY_MODES)).describe("How the processor takes a new card"),
    }),
    handle: (context, { actor }) => listPaymentMethods(context, actor),
  },
  {
    method: "post",
    path: "/payment-methods/entry",
    summary: "Where to post a card's details, in exchange for a token",
    actors: ["trucker", "payer"],
    response: z.strictObject({ url: z.string() }),
    handle: (context, { actor }) => startCardEntry(context, actor, "form"),
  },
  {
    method: "post",
    path: "/payment-methods/hosted-entry",
    summary: "The processor's page for a card or a wallet, which returns with `?token=`",
    actors: ["trucker", "payer"],
    body: hostedEntrySchema,
    response: z.strictObject({ url: z.string() }),
    handle: (context, { actor, body }) => startCardEntry(context, actor, "hosted", body.return_to),
  },
  {
    method: "get",
    path: RETURN_PATHS.app,
    summary: "Forwards a browser from the processor's page to the app",
    isPublic: true,
    query: returnQuerySchema,
    responseType: "text/html",
    handle: (_context, { query, res }) => void res.send(renderAppReturnPage(query)),
  },
  {
    method: "post",
    path: "/payment-methods",
    summary: "Save a card by its token, and select it",
    actors: ["trucker", "payer"],
    body: newPaymentMethodSchema,
    status: 201,
    response: paymentMethodResponse,
    handle: (context, { actor, body }) => savePaymentMethod(context, actor, body.token),
  },
  {
    method: "post",
    path: "/payment-methods/:id/select",
    summary: "Choose the card that pays from now on",
    actors: ["trucker", "payer"],
    response: paymentMethodResponse,
    handle: (context, { actor, params }) => selectPaymentMethod(context, actor, params.id),
  },
  {
    method: "delete",
    path: "/payment-methods/:id",
    summary: "Remove a card. If it was selected, the one chosen before it takes over",
    actors: ["trucker", "payer"],
    status: 204,
    handle: (context, { actor, params }) => removePaymentMethod(context, actor, params.id),
  },
];
