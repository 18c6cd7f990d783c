import { ratingSchema } from "@fourways/domain/schemas/ratings";

import { pageOf, pageQuery, timeAndId } from "#src/platform/paging";

import { listComments } from "./list-comments.js";
import { rateProvider } from "./rate-provider.js";
import { commentResponse, ratingResponse } from "./responses.js";

export const routes = [
  {
    method: "post",
    path: "/requests/:id/rating",
    summary: "Rate a paid job, once",
    actors: ["trucker"],
    body: ratingSchema,
    status: 201,
    response: ratingResponse,
    handle: (context, { actor, params, body }) => rateProvider(context, actor, params.id, body),
  },
  {
    method: "get",
    path: "/providers/:id/comments",
    summary: "What truckers wrote about a provider, newest first and without their names",
    actors: ["trucker", "provider"],
    query: pageQuery(timeAndId),
    response: pageOf(commentResponse),
    handle: (context, { actor, params, query }) => listComments(context, actor, params.id, query),
  },
];
