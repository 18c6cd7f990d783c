import { chatMessage } from "@fourways/domain/events";
import { id, wholeNumber } from "@fourways/domain/schemas/fields";
import * as z from "zod";

import { pageOf, pageQuery } from "#src/platform/paging";

import { listMessages, markThreadRead, SEQ } from "./read-thread.js";

const seq = wholeNumber(SEQ, "Use the `seq` of a message.");

const messageResponse = chatMessage.meta({ id: "Message" });

export const routes = [
  {
    method: "get",
    path: "/requests/:id/messages",
    summary: "A job's chat, oldest first; `before=end` gives its latest page",
    actors: ["trucker", "provider"],
    query: pageQuery(z.tuple([z.enum(["after", "before"]), seq])).extend({
      after: id.optional(),
      before: z.union([id, z.literal("end")], "Use a message's id, or `end`.").optional(),
    }),
    response: pageOf(messageResponse),
    handle: (context, { actor, params, query }) => listMessages(context, actor, params.id, query),
  },
  {
    method: "post",
    path: "/requests/:id/messages/read",
    summary: "Mark a job's chat as read, up to a message",
    actors: ["trucker", "provider"],
    body: z.object({ seq }),
    status: 204,
    handle: (context, { actor, params, body }) => markThreadRead(context, actor, params.id, body),
  },
];
