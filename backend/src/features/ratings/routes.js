import { ratingSchema } from "@fourways/domain/schemas/ratings";

import { pageOf, pageQuery, timeAndId } from "#src/platform/paging";

import { listComments } from "./list-comments.js";
import { rateProvider } from "./rate-provider.js";
import { commentReply, ratingReply } from "./replies.js";

export const routes = [
  {
    method: "post",
    path: "/requests/:id/rating",
    summary: "Rate a paid job, once",
    access: "trucker",
    body: ratingSchema,
    status: 201,
    reply: ratingReply,
    handle: (context, { user, params, body }) => rateProvider(context, user, params.id, body),
  },
  {
    method: "get",
    path: "/providers/:id/comments",
    summary: "What truckers wrote about a provider, newest first and without their names",
    access: "either_role",
    query: pageQuery(timeAndId),
    reply: pageOf(commentReply),
    handle: (context, { params, query }) => listComments(context, params.id, query),
  },
];
