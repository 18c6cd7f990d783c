import { PAGE_SIZE } from "@fourways/domain/limits";
import { id, instant } from "@fourways/domain/schemas/fields";
import * as z from "zod";

import { markRead } from "#src/features/notifications/notification-sql";
import { pageQuery, timeAndId } from "#src/platform/paging";

import { showLeadOutcome } from "./lead-outcome.js";
import { listNotifications } from "./list-notifications.js";
import { leadOutcomeResponse, notificationsResponse } from "./responses.js";

const SOME_IDS = `Send a list of up to ${PAGE_SIZE.max} ids.`;

export const routes = [
  {
    method: "get",
    path: "/notifications",
    summary: "Notifications, newest first; the first page adds what is pending and the active jobs",
    actors: ["trucker", "provider"],
    query: pageQuery(timeAndId),
    response: notificationsResponse,
    handle: (context, { actor, query }) => listNotifications(context, actor, query),
  },
  {
    method: "post",
    path: "/notifications/read",
    summary: "Mark some notifications as read, or all of them",
    actors: ["trucker", "provider"],
    body: z.object({
      ids: z.array(id, SOME_IDS).max(PAGE_SIZE.max, SOME_IDS).optional(),
      through: instant.optional().describe("Leaves later notifications unread"),
    }),
    status: 204,
    async handle({ db, events }, { actor, body }) {
      const markedCount = await markRead(db, actor.id, body);
      if (markedCount > 0) events.publish([actor.id], { type: "read", ...body });
    },
  },
  {
    method: "get",
    path: "/requests/:id/outcome",
    summary: "What became of a lead that the provider can no longer open",
    actors: ["provider"],
    response: leadOutcomeResponse,
    handle: (context, { actor, params }) => showLeadOutcome(context, actor, params.id),
  },
];
