import { MAX_COVERAGE_COUNT } from "@fourways/domain/limits";
import { latitude, longitude } from "@fourways/domain/schemas/fields";
import { newRequestSchema } from "@fourways/domain/schemas/requests";
import * as z from "zod";

import { requestResponse } from "#src/features/request-views/responses";
import { showRequest } from "#src/features/request-views/views";
import { countCoveringProviders } from "#src/features/requests/matching-sql";
import { numberInQuery } from "#src/platform/validate";

import { postRequest } from "./post-request.js";

export const routes = [
  {
    method: "post",
    path: "/requests",
    summary: "Ask for help",
    actors: ["trucker"],
    body: newRequestSchema,
    status: 201,
    response: requestResponse,
    handle: async (context, { actor, body }) =>
      showRequest(context, actor, await postRequest(context, actor, body)),
  },
  {
    method: "get",
    path: "/coverage",
    summary: `How many available providers cover a spot, up to ${MAX_COVERAGE_COUNT}`,
    actors: ["trucker"],
    query: z.object({ lat: numberInQuery(latitude), lng: numberInQuery(longitude) }),
    response: z.strictObject({ providers: z.int() }),
    handle: ({ db }, { query }) => countCoveringProviders(db, query),
  },
];
