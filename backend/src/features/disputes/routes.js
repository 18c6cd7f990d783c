import { disputeResponseSchema, newDisputeSchema } from "@fourways/domain/schemas/disputes";

import { respondToDispute, withdrawDispute } from "./answer-dispute.js";
import { reportProblem } from "./report-problem.js";
import { disputeResponse } from "./responses.js";

export const routes = [
  {
    method: "post",
    path: "/requests/:id/disputes",
    summary: "Report a problem with a job, which freezes its unpaid earnings",
    actors: ["trucker", "payer"],
    body: newDisputeSchema,
    status: 201,
    response: disputeResponse,
    handle: (context, { actor, params, body }) => reportProblem(context, actor, params.id, body),
  },
  {
    method: "post",
    path: "/disputes/:id/response",
    summary: "Give the provider's side of a dispute",
    actors: ["provider"],
    body: disputeResponseSchema,
    response: disputeResponse,
    handle: (context, { actor, params, body }) => respondToDispute(context, actor, params.id, body),
  },
  {
    method: "post",
    path: "/disputes/:id/withdraw",
    summary: "Withdraw one's own report, which closes the dispute",
    actors: ["trucker", "payer"],
    response: disputeResponse,
    handle: (context, { actor, params }) => withdrawDispute(context, actor, params.id),
  },
];
