import { QUEUE_KINDS, QUEUE_LIMIT } from "@fourways/domain/operator-queue";
import { wholeNumber } from "@fourways/domain/schemas/fields";
import { DateTime } from "luxon";
import * as z from "zod";

import { zoneInQuery } from "#src/platform/calendar";
import { numberInQuery } from "#src/platform/validate";

import { defineRoute } from "../define-route.js";
import { listQueue } from "./list-queue.js";
import { queueResponse, todayResponse } from "./responses.js";
import { selectTotalsSince } from "./today-sql.js";

const limit = wholeNumber(QUEUE_LIMIT, `Ask for up to ${QUEUE_LIMIT.max} items of each kind.`);

export const queueRoutes = [
  defineRoute("get", "/queue", {
    summary: "What waits on an operator, oldest first",
    query: z.object({ limit: numberInQuery(limit).default(QUEUE_LIMIT.default) }),
    response: queueResponse,
    handle: (context, { query }) => listQueue(context, QUEUE_KINDS, query.limit),
  }),
  defineRoute("get", "/today", {
    summary: "The day's totals, since midnight in `tz`",
    query: z.object({ tz: zoneInQuery }),
    response: todayResponse,
    handle({ db, clock }, { query }) {
      const midnight = DateTime.fromJSDate(clock.now(), { zone: query.tz }).startOf("day");
      return selectTotalsSince(db, midnight.toJSDate());
    },
  }),
];
