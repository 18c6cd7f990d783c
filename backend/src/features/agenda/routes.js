import { PAGE_SIZE } from "@fourways/domain/limits";
import { id } from "@fourways/domain/schemas/fields";
import * as z from "zod";

import { markRead } from "#src/features/notifications/notification-sql";
import { pageQuery, timeAndId } from "#src/platform/paging";

import { listNotifications } from "./list-notifications.js";
import { notificationsResponse } from "./responses.js";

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
    body: z.object({ ids: z.array(id, SOME_IDS).max(PAGE_SIZE.max, SOME_IDS).optional() }),
    status: 204,
    async handle({ db }, { actor, body }) {
      await markRead(db, actor.id, body.ids);
    },
  },
];
