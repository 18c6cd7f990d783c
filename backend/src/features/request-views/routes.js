import { id } from "@fourways/domain/schemas/fields";
import { urgency } from "@fourways/domain/schemas/requests";
import * as z from "zod";

import { paymentActionResponse } from "#src/features/payments/responses";
import { pageOf, pageQuery, timeAndId } from "#src/platform/paging";

import { leadResponse, requestResponse, requestRowResponse } from "./responses.js";
import { listLeads, listOwnRequests, showRequest } from "./views.js";

export const routes = [
  {
    method: "get",
    path: "/requests",
    summary: "A trucker's requests or a provider's jobs, newest first",
    actors: ["trucker", "provider"],
    query: pageQuery(timeAndId)
      .extend({
        group: z.enum(["active", "past"], "Choose active or past.").optional(),
        order: z.enum(["newest", "due"], "Choose newest or due.").optional(),
      })
      .refine(({ group, order }) => order !== "due" || group === "active", {
        path: ["order"],
        error: "Only the active group can be ordered by due time.",
      }),
    response: pageOf(requestRowResponse.extend({ payment_action: paymentActionResponse })),
    handle: (context, { actor, query }) => listOwnRequests(context, actor, query),
  },
  {
    method: "get",
    path: "/requests/:id",
    summary: "One request, with its timeline, photos, quotes and money",
    actors: ["trucker", "provider", "payer", "link"],
    response: requestResponse,
    handle: (context, { actor, params }) => showRequest(context, actor, params.id),
  },
  {
    method: "get",
    path: "/leads",
    summary: "Open requests that the provider matches: emergencies first, then the nearest",
    actors: ["provider"],
    query: pageQuery(z.tuple([urgency, z.number(), id])),
    response: pageOf(leadResponse).extend({ total: z.int() }),
    handle: (context, { actor, query }) => listLeads(context, actor, query),
  },
];
