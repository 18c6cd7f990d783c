import { OPERATOR_ACTION_LABELS } from "@fourways/domain/operator-actions";
import { id } from "@fourways/domain/schemas/fields";
import * as z from "zod";

import { pageOf, pageQuery, toPage } from "#src/platform/paging";

import { defineRoute } from "../define-route.js";
import { selectOperatorActions } from "./activity-sql.js";

const actionResponse = z.strictObject({
  id: z.int(),
  action: z.enum(Object.keys(OPERATOR_ACTION_LABELS)),
  operator_name: z.string().nullable().describe("Null for the command line"),
  reason: z.string().nullable(),
  request_id: z.guid().nullable(),
  number: z.string().nullable(),
  user_id: z.guid().nullable(),
  subject_name: z.string().nullable().describe("The account or the operator that was acted on"),
  amount_cents: z.int().nullable(),
  created_at: z.iso.datetime(),
});

export const activityRoutes = [
  defineRoute("get", "/activity", {
    summary: "What operators did and why, newest first",
    query: pageQuery(z.int()).extend({ request_id: id.optional(), user_id: id.optional() }),
    response: pageOf(actionResponse),
    handle: async ({ db }, { query }) =>
      toPage(await selectOperatorActions(db, query), query.limit, (action) => action.id),
  }),
];
