import { STATUSES } from "@fourways/domain/lifecycle";
import { newPayerSchema } from "@fourways/domain/schemas/payers";
import * as z from "zod";

import { configResponse } from "#src/features/accounts/responses";
import { ENTRY_MODES } from "#src/features/payments/payment-methods";

import { addPayer } from "./add-payer.js";
import { createPaymentLink, revokePaymentLink, showPaymentLink } from "./payment-links.js";

const paymentLinkResponse = z.strictObject({
  request_id: z.guid(),
  number: z.string(),
  service_label: z.string(),
  status: z.enum(STATUSES),
  has_booked: z.boolean().describe("Whether this token's own hold booked the request"),
  contact_channels: configResponse.shape.sign_in_channels,
  entry_modes: z.array(z.enum(ENTRY_MODES)),
  support_contact: configResponse.shape.support_contact,
});

export const routes = [
  {
    method: "post",
    path: "/requests/:id/payment-link",
    summary: "A link on which someone else can pay. Its fragment is the link's bearer token",
    actors: ["trucker"],
    response: z.strictObject({ url: z.string() }),
    handle: (context, { actor, params }) => createPaymentLink(context, actor, params.id),
  },
  {
    method: "delete",
    path: "/requests/:id/payment-link",
    summary: "Revoke the link of a request that is not booked",
    actors: ["trucker"],
    status: 204,
    handle: (context, { actor, params }) => revokePaymentLink(context, actor, params.id),
  },
  {
    method: "get",
    path: "/payment-link",
    summary: "Which request a link's or a payer's token is for, and its status",
    actors: ["payer", "link"],
    response: paymentLinkResponse,
    handle: (context, { actor }) => showPaymentLink(context, actor),
  },
  {
    method: "post",
    path: "/requests/:id/payers",
    summary: "Say who is paying, in exchange for a payer token",
    actors: ["link"],
    body: newPayerSchema,
    status: 201,
    response: z.strictObject({ token: z.string() }),
    handle: (context, { actor, params, body }) => addPayer(context, actor, params.id, body),
  },
];
