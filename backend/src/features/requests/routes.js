import { MAX_COVERAGE_COUNT } from "@fourways/domain/limits";
import { id, latitude, longitude } from "@fourways/domain/schemas/fields";
import { newRequestSchema, urgency } from "@fourways/domain/schemas/requests";
import * as z from "zod";

import { pageOf, pageQuery, timeAndId } from "#src/platform/paging";
import { numberInQuery } from "#src/platform/validate";

import { countCoveringProviders } from "./matching-sql.js";
import { postRequest } from "./post-request.js";
import { leadResponse, requestResponse, requestRowResponse } from "./responses.js";
import { listLeads, listOwnRequests, showRequest } from "./views.js";

export const routes = [
  {
    method: "get",
    path: "/requests",
    summary: "A trucker's requests or a provider's jobs, newest first",
    access: "either_role",
    query: pageQuery(timeAndId).extend({
      group: z.enum(["active", "past"], "Choose active or past.").optional(),
    }),
    response: pageOf(requestRowResponse),
    handle: (context, { user, query }) => listOwnRequests(context, user, query),
  },
  {
    method: "post",
    path: "/requests",
    summary: "Ask for help",
    access: "trucker",
    body: newRequestSchema,
    status: 201,
    response: requestResponse,
    handle: async (context, { user, body }) =>
      showRequest(context, user, await postRequest(context, user, body)),
  },
  {
    method: "get",
    path: "/requests/:id",
    summary: "One request, with its timeline, photos, quotes and money",
    access: "either_role",
    response: requestResponse,
    handle: (context, { user, params }) => showRequest(context, user, params.id),
  },
  {
    method: "get",
    path: "/leads",
    summary: "Open requests that the provider matches: emergencies first, then the nearest",
    access: "provider",
    query: pageQuery(z.tuple([urgency, z.number(), id])),
    response: pageOf(leadResponse).extend({ total: z.int() }),
    handle: (context, { user, query }) => listLeads(context, user, query),
  },
  {
    method: "get",
    path: "/coverage",
    summary: `How many available providers cover a spot, up to ${MAX_COVERAGE_COUNT}`,
    access: "trucker",
    query: z.object({ lat: numberInQuery(latitude), lng: numberInQuery(longitude) }),
    response: z.strictObject({ providers: z.int() }),
    handle: ({ db }, { query }) => countCoveringProviders(db, query),
  },
];
