import * as z from "zod";

import { requestRowReply } from "#src/features/requests/replies";
import { pageOf } from "#src/platform/paging";

const notificationReply = z
  .strictObject({
    id: z.guid(),
    user_id: z.guid(),
    type: z.enum(["new_lead", "quote_received", "quote_accepted", "status_changed", "message"]),
    request_id: z.guid(),
    service_label: z.string(),
    service_icon: z.string(),
    title: z.string(),
    body: z.string(),
    read: z.boolean(),
    created_at: z.iso.datetime(),
  })
  .meta({ id: "Notification" });

const request = requestRowReply
  .omit({ quote_count: true, total_cents: true })
  .extend({ request_id: z.guid() });

const pendingReply = request.extend({
  reason: z.enum(["quotes", "extras", "payment_failed", "lead", "quoted"]),
  count: z.int(),
  amount_cents: z.int().nullable().describe("The lowest quote, or the sum to approve or to pay"),
  distance_miles: z.number().nullable(),
  since: z.iso.datetime(),
});

export const notificationsReply = pageOf(notificationReply).extend({
  unread: z.int().describe("Counted up to 1,000"),
  pending: z.array(pendingReply),
  active: z.array(request.extend({ other_party: z.string().nullable(), unread_messages: z.int() })),
});
