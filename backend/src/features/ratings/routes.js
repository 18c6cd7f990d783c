import { ratingSchema } from "@fourways/domain/schemas/ratings";

import { pageOf, pageQuery, timeAndId, toPage } from "#src/platform/paging";

import { rateProvider } from "./rate-provider.js";
import { selectComments } from "./rating-sql.js";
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
    async handle({ db }, { params, query: { cursor, limit } }) {
      const rows = await selectComments(db, params.id, { cursor, limit: limit + 1 });
      return toPage(rows, limit, (row) => [row.created_at, row.id]);
    },
  },
];
