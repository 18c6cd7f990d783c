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
    access: "trucker",
    response: pageOf(paymentMethodResponse),
    handle: async ({ db }, { user }) => ({ items: await selectMethods(db, user.id), next: null }),
  },
  {
    method: "post",
    path: "/payment-methods/entry",
    summary: "Where to post a card's details, in exchange for a token",
    access: "trucker",
    response: z.strictObject({ url: z.string() }),
    handle: (context, { user }) => startCardEntry(context, user),
  },
  {
    method: "post",
    path: "/payment-methods",
    summary: "Save a card by its token, and select it",
    access: "trucker",
    body: newPaymentMethodSchema,
    status: 201,
    response: paymentMethodResponse,
    handle: (context, { user, body }) => savePaymentMethod(context, user, body.token),
  },
  {
    method: "post",
    path: "/payment-methods/:id/select",
    summary: "Choose the card that pays from now on",
    access: "trucker",
    response: paymentMethodResponse,
    handle: (context, { user, params }) => selectPaymentMethod(context, user, params.id),
  },
  {
    method: "delete",
    path: "/payment-methods/:id",
    summary: "Remove a card. If it was selected, the one chosen before it takes over",
    access: "trucker",
    status: 204,
    handle: (context, { user, params }) => removePaymentMethod(context, user, params.id),
  },
];
