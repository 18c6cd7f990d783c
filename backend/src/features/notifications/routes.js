import { PAGE_SIZE } from "@fourways/domain/limits";
import { id } from "@fourways/domain/schemas/fields";
import * as z from "zod";

import { pageQuery, timeAndId } from "#src/platform/paging";

import { listNotifications } from "./list-notifications.js";
import { markRead } from "./notification-sql.js";
import { notificationsResponse } from "./responses.js";

const SOME_IDS = `Send a list of up to ${PAGE_SIZE.max} ids.`;

export const routes = [
  {
    method: "get",
    path: "/notifications",
    summary: "Notifications, newest first; the first page adds what is pending and the active jobs",
    access: "either_role",
    query: pageQuery(timeAndId),
    response: notificationsResponse,
    handle: (context, { user, query }) => listNotifications(context, user, query),
  },
  {
    method: "post",
    path: "/notifications/read",
    summary: "Mark some notifications as read, or all of them",
    access: "either_role",
    body: z.object({ ids: z.array(id, SOME_IDS).max(PAGE_SIZE.max, SOME_IDS).optional() }),
    status: 204,
    async handle({ db }, { user, body }) {
      await markRead(db, user.id, body.ids);
    },
  },
];
