import { newRefundSchema } from "@fourways/domain/schemas/refunds";
import * as z from "zod";

import { pageQuery, timeAndId } from "#src/platform/paging";

import { monthInQuery, yearInQuery, zoneInQuery } from "./calendar.js";
import { exportEarnings } from "./export-earnings.js";
import { issueRefund } from "./issue-refund.js";
import { listEarnings } from "./list-earnings.js";
import { listPayouts, startPayoutSetup } from "./payout-account.js";
import { earningsResponse, payoutsResponse, refundResponse } from "./responses.js";

export const routes = [
  {
    method: "get",
    path: "/earnings",
    summary: "A month's earnings, one row for each job, newest first",
    access: "provider",
    query: pageQuery(timeAndId).extend({ month: monthInQuery, tz: zoneInQuery }),
    response: earningsResponse,
    handle: (context, { user, query }) => listEarnings(context, user, query),
  },
  {
    method: "get",
    path: "/earnings.csv",
    summary: "A month's or a whole year's earnings, for a spreadsheet",
    access: "provider",
    query: z
      .object({ month: monthInQuery, year: yearInQuery, tz: zoneInQuery })
      .refine((query) => !(query.month && query.year), {
        path: ["year"],
        error: "Ask for a month or a year, not both.",
      }),
    responseType: "text/csv",
    handle: (context, { user, query, res }) => exportEarnings(context, user, query, res),
  },
  {
    method: "get",
    path: "/payouts",
    summary: "The provider's payout set-up, unpaid balance and payouts, newest first",
    access: "provider",
    query: pageQuery(timeAndId),
    response: payoutsResponse,
    handle: (context, { user, query }) => listPayouts(context, user, query),
  },
  {
    method: "post",
    path: "/payouts/setup",
    summary: "The processor's page where the provider gives or changes their bank details",
    access: "provider",
    response: z.strictObject({ url: z.url() }),
    handle: (context, { user }) => startPayoutSetup(context, user),
  },
  {
    method: "post",
    path: "/requests/:id/refunds",
    summary: "Return all or part of a job's charge, out of the balance not yet paid out",
    access: "provider",
    body: newRefundSchema,
    status: 201,
    response: refundResponse,
    handle: (context, { user, params, body }) =>
      issueRefund(context, { ...body, provider: user, requestId: params.id }),
  },
];
