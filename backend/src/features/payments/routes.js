import { newPaymentMethodSchema } from "@fourways/domain/schemas/payments";
import * as z from "zod";

import { pageOf } from "#src/platform/paging";

import { selectMethods } from "./method-sql.js";
import {
  removePaymentMethod,
  savePaymentMethod,
  selectPaymentMethod,
  startCardEntry,
} from "./payment-methods.js";
import { paymentMethodResponse } from "./responses.js";

export const routes = [
  {
    method: "get",
    path: "/payment-methods",
    summary: "The trucker's saved cards, oldest first",
    actors: ["trucker"],
    response: pageOf(paymentMethodResponse),
    handle: async ({ db }, { actor }) => ({ items: await selectMethods(db, actor.id), next: null }),
  },
  {
    method: "post",
    path: "/payment-methods/entry",
    summary: "Where to post a card's details, in exchange for a token",
    actors: ["trucker"],
    response: z.strictObject({ url: z.string() }),
    handle: (context, { actor }) => startCardEntry(context, actor),
  },
  {
    method: "post",
    path: "/payment-methods",
    summary: "Save a card by its token, and select it",
    actors: ["trucker"],
    body: newPaymentMethodSchema,
    status: 201,
    response: paymentMethodResponse,
    handle: (context, { actor, body }) => savePaymentMethod(context, actor, body.token),
  },
  {
    method: "post",
    path: "/payment-methods/:id/select",
    summary: "Choose the card that pays from now on",
    actors: ["trucker"],
    response: paymentMethodResponse,
    handle: (context, { actor, params }) => selectPaymentMethod(context, actor, params.id),
  },
  {
    method: "delete",
    path: "/payment-methods/:id",
    summary: "Remove a card. If it was selected, the one chosen before it takes over",
    actors: ["trucker"],
    status: 204,
    handle: (context, { actor, params }) => removePaymentMethod(context, actor, params.id),
  },
];
