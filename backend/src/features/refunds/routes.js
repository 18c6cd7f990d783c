import { newRefundSchema } from "@fourways/domain/schemas/refunds";

import { issueRefund } from "./issue-refund.js";
import { refundResponse } from "./responses.js";

export const routes = [
  {
    method: "post",
    path: "/requests/:id/refunds",
    summary: "Return all or part of a job's charge, out of the balance not yet paid out",
    actors: ["provider"],
    body: newRefundSchema,
    status: 201,
    response: refundResponse,
    handle: (context, { actor, params, body }) => issueRefund(context, actor, params.id, body),
  },
];
