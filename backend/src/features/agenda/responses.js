import { notification } from "@fourways/domain/events";
import { QUOTE_STATUSES } from "@fourways/domain/schemas/quotes";
import * as z from "zod";

import { requestCore } from "#src/features/request-views/responses";
import { pageOf } from "#src/platform/paging";

const notificationResponse = notification
  .extend({ service_label: z.string(), service_icon: z.string() })
  .meta({ id: "Notification" });

const request = requestCore.extend({ request_id: z.guid() });

const pendingResponse = request.extend({
  reason: z.enum(["quotes", "extras", "payment_failed", "lead", "quoted"]),
  count: z.int(),
  amount_cents: z.int().nullable().describe("The lowest quote, or the sum to approve or to pay"),
  distance_miles: z.number().nullable(),
  since: z.iso.datetime(),
});

export const notificationsResponse = pageOf(notificationResponse).extend({
  unread: z.int().describe("Counted up to 1,000"),
  pending: z.array(pendingResponse),
  active: z.array(request.extend({ other_party: z.string().nullable(), unread_messages: z.int() })),
});

export const leadOutcomeResponse = z.strictObject({
  service_label: z.string(),
  service_icon: z.string(),
  reason: z
    .enum(["taken", "cancelled", "expired", "suspended", "off_duty", "unmatched", "available"])
    .describe("`available` if the request itself can be fetched"),
  quote: z
    .strictObject({ price_cents: z.int(), eta_minutes: z.int(), status: z.enum(QUOTE_STATUSES) })
    .nullable()
    .describe("The provider's latest"),
});
