import { requiredReasonSchema } from "@fourways/domain/schemas/moderation";
import { findingResolutionSchema } from "@fourways/domain/schemas/payments";
import * as z from "zod";

import { resolveFinding } from "#src/features/reconciliation/resolve-finding";

import { defineAction, defineRoute } from "../define-route.js";
import { requestAudit } from "./request-audit.js";
import { moneyResponse } from "./responses.js";
import { showMoney } from "./show-money.js";

export const moneyRoutes = [
  defineRoute("get", "/money", {
    summary: "What is held, frozen, owed and paid out, and what needs a look",
    response: moneyResponse,
    handle: showMoney,
  }),
  defineAction("/audit", { summary: "Start an audit of recent payments", operation: requestAudit }),
  defineRoute("post", "/findings/:id/resolve", {
    summary: "Record or review what was found at the processor",
    body: findingResolutionSchema.extend(requiredReasonSchema.shape),
    response: z.strictObject({ warning: z.string().nullable().describe("What is left to do") }),
    handle: (context, { actor, params, body }) => resolveFinding(context, actor, params.id, body),
  }),
];
