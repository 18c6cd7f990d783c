import {
  acceptSchema,
  cancelSchema,
  newExtraSchema,
  stepSchema,
} from "@fourways/domain/schemas/bookings";

import { requestResponse } from "#src/features/requests/responses";
import { showRequest } from "#src/features/requests/views";

import { acceptQuote } from "./accept-quote.js";
import { advanceJob } from "./advance-job.js";
import { approveExtra, declineExtra } from "./answer-extra.js";
import { cancelRequest } from "./cancel-request.js";
import { proposeExtra } from "./propose-extra.js";
import { extraResponse } from "./responses.js";

export const routes = [
  {
    method: "post",
    path: "/requests/:id/accept",
    summary: "Hold a quote's price on the selected card, and assign the job",
    access: "trucker",
    body: acceptSchema,
    response: requestResponse,
    async handle(context, { user, params, body }) {
      await acceptQuote(context, user, params.id, body.quote_id);
      return showRequest(context, user, params.id);
    },
  },
  {
    method: "post",
    path: "/requests/:id/status",
    summary: "Take the job to its next step. Completing it captures the money",
    access: "provider",
    body: stepSchema,
    response: requestResponse,
    async handle(context, { user, params, body }) {
      await advanceJob(context, user, params.id, body.status);
      return showRequest(context, user, params.id);
    },
  },
  {
    method: "post",
    path: "/requests/:id/cancel",
    summary: "Cancel, call off, report a no-show or back out",
    access: "either_role",
    body: cancelSchema,
    response: requestResponse,
    async handle(context, { user, params, body }) {
      await cancelRequest(context, user, params.id, body);
      return showRequest(context, user, params.id);
    },
  },
  {
    method: "post",
    path: "/requests/:id/extras",
    summary: "Propose extra work, on site",
    access: "provider",
    body: newExtraSchema,
    status: 201,
    response: extraResponse,
    handle: (context, { user, params, body }) => proposeExtra(context, user, params.id, body),
  },
  {
    method: "post",
    path: "/extras/:id/approve",
    summary: "Approve extra work, and hold its price on the selected card",
    access: "trucker",
    response: extraResponse,
    handle: (context, { user, params }) => approveExtra(context, user, params.id),
  },
  {
    method: "post",
    path: "/extras/:id/decline",
    summary: "Decline extra work",
    access: "trucker",
    response: extraResponse,
    handle: (context, { user, params }) => declineExtra(context, user, params.id),
  },
];
