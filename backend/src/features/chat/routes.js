import { id, wholeNumber } from "@fourways/domain/schemas/fields";
import * as z from "zod";

import { pageOf, pageQuery } from "#src/platform/paging";

import { listMessages, markThreadRead, SEQ } from "./read-thread.js";

const seq = wholeNumber(SEQ, "Use the `seq` of a message.");

const messageResponse = z
  .strictObject({
    id: z.guid(),
    request_id: z.guid(),
    seq: z.int().describe("Counts the thread's messages from 1, without holes"),
    sender_id: z.guid(),
    text: z.string().nullable(),
    image_key: z.string().nullable(),
    created_at: z.iso.datetime(),
  })
  .meta({ id: "Message" });

export const routes = [
  {
    method: "get",
    path: "/requests/:id/messages",
    summary: "A job's chat, oldest first; `before=end` gives its latest page",
    access: "either_role",
    query: pageQuery(z.tuple([z.enum(["after", "before"]), seq])).extend({
      after: id.optional(),
      before: z.union([id, z.literal("end")], "Use a message's id, or `end`.").optional(),
    }),
    response: pageOf(messageResponse),
    handle: (context, { user, params, query }) => listMessages(context, user, params.id, query),
  },
  {
    method: "post",
    path: "/requests/:id/messages/read",
    summary: "Mark a job's chat as read, up to a message",
    access: "either_role",
    body: z.object({ seq }),
    status: 204,
    handle: (context, { user, params, body }) => markThreadRead(context, user, params.id, body),
  },
];
