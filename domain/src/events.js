import * as z from "zod";

import { STATUSES } from "./lifecycle.js";
import { QUOTE_STATUSES } from "./schemas/quotes.js";

// What the server sends on the socket.

const request_id = z.guid();
const status = z.enum(STATUSES);
const version = z.int().describe("The request's version, with this change in it");

export const chatMessage = z.strictObject({
  id: z.guid(),
  request_id,
  seq: z.int().describe("Counts the thread's messages from 1, without holes"),
  sender_id: z.guid(),
  text: z.string().nullable(),
  image_key: z.string().nullable(),
  created_at: z.iso.datetime(),
});

/** The `request_id` of a notification about an account. A 1.0 client requires a UUID there. */
export const NO_REQUEST_ID = "00000000-0000-0000-0000-000000000000";
const NOTIFICATION_TOPICS = ["payouts", "verification", "suspension"];

export const notification = z.strictObject({
  id: z.guid(),
  user_id: z.guid(),
  type: z.enum(["new_lead", "quote_received", "quote_accepted", "status_changed", "message"]),
  request_id: request_id.describe("The nil UUID if there is a topic"),
  topic: z.enum(NOTIFICATION_TOPICS).nullable().describe("Set if it is about the account"),
  is_emergency_lead: z.boolean(),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  created_at: z.iso.datetime(),
});

export const providerPosition = z.strictObject({
  lat: z.number(),
  lng: z.number(),
  accuracy_m: z.number().nullable(),
  recorded_at: z.iso.datetime(),
});

const defineEvent = (type, fields) => z.strictObject({ type: z.literal(type), ...fields });

export const serverEvent = z.discriminatedUnion("type", [
  defineEvent("lead", { request_id, status }),
  defineEvent("quote", { request_id, version, quote_id: z.guid(), status: z.enum(QUOTE_STATUSES) }),
  // Any change to a request has this type, which is the one that a 1.0 client refetches on.
  defineEvent("status", {
    request_id,
    version,
    status,
    change: z.enum([
      "status",
      "money",
      "rating",
      "photos",
      "details",
      "party",
      "arrival",
      "dispute",
    ]),
  }),
  defineEvent("position", { request_id, ...providerPosition.shape }),
  defineEvent("notification", { request_id, notification }),
  defineEvent("message", chatMessage.shape),
  defineEvent("account", { change: z.enum(["account", "cards"]) }),
  defineEvent("posted", { request_id }),
  // What one of the account's phones has marked as read: a chat, or some notifications.
  defineEvent("read", {
    request_id: request_id.optional(),
    seq: z.int().optional(),
    ids: z.array(z.guid()).optional(),
    through: z.iso.datetime().optional(),
  }),
  defineEvent("pong"),
  defineEvent("error", {
    id: z.guid().optional(),
    request_id: request_id.optional(),
    error: z.looseObject({ code: z.string(), message: z.string() }),
  }),
]);
