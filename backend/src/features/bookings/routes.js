import {
  acceptSchema,
  arrivalSchema,
  cancelSchema,
  etaSchema,
  newExtraSchema,
  stepSchema,
} from "@fourways/domain/schemas/bookings";
import { paymentChoiceSchema } from "@fourways/domain/schemas/payments";

import { extraResponse } from "#src/features/extras/responses";
import { requestResponse } from "#src/features/request-views/responses";
import { showRequest } from "#src/features/request-views/views";

import { acceptQuote } from "./accept-quote.js";
import { advanceJob } from "./advance-job.js";
import { answerArrival } from "./answer-arrival.js";
import { approveExtra, declineExtra } from "./answer-extra.js";
import { cancelRequest } from "./cancel-request.js";
import { proposeExtra } from "./propose-extra.js";
import { replaceHolds } from "./replace-holds.js";
import { updateEta } from "./update-eta.js";

export const routes = [
  {
    method: "post",
    path: "/requests/:id/accept",
    summary: "Hold a quote's price on a card, and assign the job",
    actors: ["trucker", "payer"],
    body: acceptSchema,
    response: requestResponse,
    async handle(context, { actor, params, body }) {
      await acceptQuote(context, actor, params.id, body.quote_id, body);
      return showRequest(context, actor, params.id);
    },
  },
  {
    method: "post",
    path: "/requests/:id/hold",
    summary: "Hold a running job's `unheld_cents` on a card",
    actors: ["trucker", "payer"],
    body: paymentChoiceSchema,
    response: requestResponse,
    async handle(context, { actor, params, body }) {
      await replaceHolds(context, actor, params.id, body);
      return showRequest(context, actor, params.id);
    },
  },
  {
    method: "post",
    path: "/requests/:id/status",
    summary: "Take the job to its next step. Completing it captures the money",
    actors: ["provider"],
    body: stepSchema,
    response: requestResponse,
    async handle(context, { actor, params, body }) {
      await advanceJob(context, actor, params.id, body);
      return showRequest(context, actor, params.id);
    },
  },
  {
    method: "post",
    path: "/requests/:id/eta",
    summary: "Update the expected arrival. The promised one stays",
    actors: ["provider"],
    limit: { points: 30, seconds: 60 },
    body: etaSchema,
    response: requestResponse,
    async handle(context, { actor, params, body }) {
      await updateEta(context, actor, params.id, body.eta_minutes);
      return showRequest(context, actor, params.id);
    },
  },
  {
    method: "post",
    path: "/requests/:id/arrival",
    summary: "Say whether the provider who marked On site is there. Yes authorizes the work",
    actors: ["trucker"],
    body: arrivalSchema,
    response: requestResponse,
    async handle(context, { actor, params, body }) {
      await answerArrival(context, actor, params.id, body.present);
      return showRequest(context, actor, params.id);
    },
  },
  {
    method: "post",
    path: "/requests/:id/cancel",
    summary: "End a request without completing it",
    actors: ["trucker", "provider"],
    body: cancelSchema,
    response: requestResponse,
    async handle(context, { actor, params, body }) {
      await cancelRequest(context, actor, params.id, body);
      return showRequest(context, actor, params.id);
    },
  },
  {
    method: "post",
    path: "/requests/:id/extras",
    summary: "Propose extra work, on site",
    actors: ["provider"],
    body: newExtraSchema,
    status: 201,
    response: extraResponse,
    handle: (context, { actor, params, body }) => proposeExtra(context, actor, params.id, body),
  },
  {
    method: "post",
    path: "/extras/:id/approve",
    summary: "Approve extra work, and hold its price on a card",
    actors: ["trucker", "payer"],
    body: paymentChoiceSchema,
    response: extraResponse,
    handle: (context, { actor, params, body }) => approveExtra(context, actor, params.id, body),
  },
  {
    method: "post",
    path: "/extras/:id/decline",
    summary: "Decline extra work",
    actors: ["trucker", "payer"],
    response: extraResponse,
    handle: (context, { actor, params }) => declineExtra(context, actor, params.id),
  },
];
