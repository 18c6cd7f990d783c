import { chatMessage } from "@fourways/domain/events";
import { operatorCompletionSchema, searchText } from "@fourways/domain/schemas/console";
import { resolutionSchema } from "@fourways/domain/schemas/disputes";
import { wholeNumber } from "@fourways/domain/schemas/fields";
import { requiredReasonSchema } from "@fourways/domain/schemas/moderation";
import { newRefundSchema } from "@fourways/domain/schemas/refunds";
import * as z from "zod";

import { cancelJobAsOperator, completeJobAsOperator } from "#src/features/admin/job-operations";
import { SEQ } from "#src/features/chat/read-thread";
import { photoSizeQuery } from "#src/features/photos/responses";
import { issueRefund } from "#src/features/refunds/issue-refund";
import { resolveDisputes } from "#src/features/resolutions/resolve-disputes";
import { waiveDebt } from "#src/features/resolutions/waive-debt";
import { pageOf, pageQuery, timeAndId } from "#src/platform/paging";

import { isTruncated } from "../accounts/responses.js";
import { defineAction, defineRoute } from "../define-route.js";
import { listJobs } from "./list-jobs.js";
import { JOB_FILTERS } from "./list-sql.js";
import { openChat, readJobPhoto } from "./open-chat.js";
import { jobResponse, jobRowResponse } from "./responses.js";
import { showJob } from "./show-job.js";

const filter = z.enum(Object.keys(JOB_FILTERS), "Choose open, running or disputed.");

export const jobRoutes = [
  defineRoute("get", "/jobs", {
    summary: "Jobs, newest first. `q` is a job or PO number, a name, a phone, an email or an id",
    query: pageQuery(timeAndId).extend({ q: searchText.optional(), filter: filter.optional() }),
    response: pageOf(jobRowResponse).extend({ is_truncated: isTruncated }),
    handle: (context, { query }) => listJobs(context, query),
  }),
  defineRoute("get", "/jobs/:id", {
    summary: "A job, with its history, earnings and nearest shops",
    response: jobResponse,
    handle: (context, { actor, params }) => showJob(context, actor, params.id),
  }),
  defineRoute("post", "/jobs/:id/chat", {
    summary: "Read a job's chat. Each call is logged",
    body: requiredReasonSchema.extend({
      before_seq: wholeNumber(SEQ, "Use the `seq` of a message.").default(SEQ.max),
    }),
    response: z.strictObject({ items: z.array(chatMessage) }),
    handle: (context, { actor, params, body }) => openChat(context, actor, params.id, body),
  }),
  defineRoute("get", "/photos/:key", {
    summary: "A job's photo or its thumbnail, as a JPEG",
    query: photoSizeQuery,
    responseType: "image/jpeg",
    async handle(context, { actor, params, query, res }) {
      const jpeg = await readJobPhoto(context, actor, params.key, query.size);
      res.type("jpeg").send(jpeg);
    },
  }),
  defineAction("/jobs/:id/cancel", {
    summary: "Take down an open request, or cancel a running job at no charge",
    body: requiredReasonSchema,
    operation: cancelJobAsOperator,
  }),
  defineAction("/jobs/:id/complete", {
    summary: "Complete a running job, for what was approved or less",
    body: operatorCompletionSchema,
    operation: completeJobAsOperator,
  }),
  defineAction("/jobs/:id/refund", {
    summary: "Refund all or part of a job",
    body: newRefundSchema,
    operation: issueRefund,
  }),
  defineAction("/jobs/:id/resolve", {
    summary: "Close a job's disputes, with a refund of all, part or none",
    body: resolutionSchema,
    operation: resolveDisputes,
  }),
  defineAction("/jobs/:id/waive", {
    summary: "Cancel what is still due on a job",
    body: requiredReasonSchema,
    operation: waiveDebt,
  }),
];
