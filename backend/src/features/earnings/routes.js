import { payoutSetupSchema } from "@fourways/domain/schemas/payments";
import * as z from "zod";

import { monthInQuery, yearInQuery, zoneInQuery } from "#src/platform/calendar";
import { pageQuery, timeAndId } from "#src/platform/paging";

import { exportEarnings } from "./export-earnings.js";
import { listEarnings } from "./list-earnings.js";
import { listPayouts, startPayoutSetup } from "./payout-account.js";
import { earningsResponse, payoutsResponse } from "./responses.js";

export const routes = [
  {
    method: "get",
    path: "/earnings",
    summary: "A month's earnings, one row for each job, newest first",
    actors: ["provider"],
    query: pageQuery(timeAndId).extend({ month: monthInQuery, tz: zoneInQuery }),
    response: earningsResponse,
    handle: (context, { actor, query }) => listEarnings(context, actor, query),
  },
  {
    method: "get",
    path: "/earnings.csv",
    summary: "A month's or a whole year's earnings, for a spreadsheet",
    actors: ["provider"],
    query: z
      .object({ month: monthInQuery, year: yearInQuery, tz: zoneInQuery })
      .refine((query) => !(query.month && query.year), {
        path: ["year"],
        error: "Ask for a month or a year, not both.",
      }),
    responseType: "text/csv",
    handle: (context, { actor, query, res }) => exportEarnings(context, actor, query, res),
  },
  {
    method: "get",
    path: "/payouts",
    summary: "The provider's payout set-up, unpaid balance and payouts, newest first",
    actors: ["provider"],
    query: pageQuery(timeAndId),
    response: payoutsResponse,
    handle: (context, { actor, query }) => listPayouts(context, actor, query),
  },
  {
    method: "post",
    path: "/payouts/setup",
    summary: "The processor's page where the provider gives or changes their bank details",
    actors: ["provider"],
    body: payoutSetupSchema,
    response: z.strictObject({ url: z.url() }),
    handle: (context, { actor, body }) => startPayoutSetup(context, actor, body.return_to),
  },
];
