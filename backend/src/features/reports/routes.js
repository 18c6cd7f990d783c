import { blockSchema, reportSchema, reportSubject } from "@fourways/domain/schemas/reports";
import * as z from "zod";

import { pageOf, pageQuery, timeAndId } from "#src/platform/paging";

import { blockAuthor, listBlocks, removeBlock } from "./blocks.js";
import { sendReport } from "./send-report.js";

const actors = ["trucker", "provider"];

const blockResponse = z.strictObject({
  id: z.guid(),
  subject: reportSubject,
  name: z.string().nullable().describe("Null unless the block was made from a chat"),
  service_label: z.string().nullable(),
  created_at: z.iso.datetime(),
});

export const routes = [
  {
    method: "post",
    path: "/reports",
    summary: "Report a request, a chat or a comment to the operator",
    actors,
    body: reportSchema,
    status: 204,
    handle: (context, { actor, body }) => sendReport(context, actor, body),
  },
  {
    method: "post",
    path: "/blocks",
    summary: "Block the author of a request, a chat or a comment, so that the pair never matches",
    actors,
    body: blockSchema,
    status: 204,
    handle: (context, { actor, body }) => blockAuthor(context, actor, body),
  },
  {
    method: "get",
    path: "/blocks",
    summary: "The account's blocks, newest first",
    actors,
    query: pageQuery(timeAndId),
    response: pageOf(blockResponse),
    handle: (context, { actor, query }) => listBlocks(context, actor, query),
  },
  {
    method: "delete",
    path: "/blocks/:id",
    summary: "Remove one of the account's blocks, if it still exists",
    actors,
    status: 204,
    handle: (context, { actor, params }) => removeBlock(context, actor, params.id),
  },
];
