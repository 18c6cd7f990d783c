import { inquiryAnswerSchema, newInquirySchema } from "@fourways/domain/schemas/inquiries";
import { requestEditSchema } from "@fourways/domain/schemas/requests";

import { inquiryResponse } from "#src/features/inquiries/responses";
import { sendInquiry } from "#src/features/inquiries/send-inquiry";
import { requestResponse } from "#src/features/request-views/responses";
import { showRequest } from "#src/features/request-views/views";

import { answerInquiry } from "./answer-inquiry.js";
import { editRequest } from "./edit-request.js";

export const routes = [
  {
    method: "patch",
    path: "/requests/:id",
    summary: "Add to an open request, change its answers or move its pin",
    actors: ["trucker"],
    body: requestEditSchema,
    response: requestResponse,
    async handle(context, { actor, params, body }) {
      await editRequest(context, actor, params.id, body);
      return showRequest(context, actor, params.id);
    },
  },
  {
    method: "post",
    path: "/requests/:id/inquiries",
    summary: "Ask the driver a question before quoting",
    actors: ["provider"],
    body: newInquirySchema,
    status: 201,
    response: inquiryResponse,
    async handle(context, { actor, params, body }) {
      const inquiryId = await sendInquiry(context, actor, params.id, body);
      const { inquiries } = await showRequest(context, actor, params.id);
      return inquiries.find(({ id }) => id === inquiryId);
    },
  },
  {
    method: "post",
    path: "/inquiries/:id/answer",
    summary: "Answer a provider's question, or skip it",
    actors: ["trucker"],
    body: inquiryAnswerSchema,
    response: requestResponse,
    handle: async (context, { actor, params, body }) =>
      showRequest(context, actor, await answerInquiry(context, actor, params.id, body)),
  },
];
