import { providerPosition } from "@fourways/domain/events";
import { isEnded, STATUSES, TRANSITIONS } from "@fourways/domain/lifecycle";
import { urgency } from "@fourways/domain/schemas/requests";
import * as z from "zod";

import { disputeResponse } from "#src/features/disputes/responses";
import { extraResponse } from "#src/features/extras/responses";
import { inquiryResponse } from "#src/features/inquiries/responses";
import {
  cardResponse,
  paymentAttemptResponse,
  paymentResponse,
} from "#src/features/payments/responses";
import { photoResponse } from "#src/features/photos/responses";
import { providerSummary, quoteResponse } from "#src/features/quotes/responses";
import { ratingResponse } from "#src/features/ratings/responses";
import { refundResponse } from "#src/features/refunds/responses";

const time = z.iso.datetime();
const status = z.enum(STATUSES);
const ending = z.enum(Object.keys(TRANSITIONS).filter((name) => isEnded(TRANSITIONS[name].to)));

const moneyFields = {
  payment: paymentResponse.nullable().describe("The latest payment for the quote"),
  payment_pending: z.boolean().describe("A hold or a capture is waiting on the processor"),
  payment_attempts: z.array(paymentAttemptResponse).describe("Each payment that is unfinished"),
  extras: z.array(extraResponse),
  total_cents: z.int().nullable().describe("What the job costs as it stands, before refunds"),
  held_cents: z.int(),
  unheld_cents: z.int().describe("What needs a card, because its hold could not be renewed"),
  chargeback_cents: z.int().describe("What the cardholder's bank has taken back"),
  captured_cents: z.int(),
  captured_at: time.nullable().describe("The latest capture"),
  due_cents: z.int().describe("What failed to capture, and is to be paid again"),
  waived_cents: z.int().describe("What was due, and no longer is"),
  unpaid_reason: z
    .enum(["account_deleted", "waived"])
    .nullable()
    .describe("Why the job ended without being paid in full"),
  available_at: time.nullable().describe("When the provider's earnings become payable"),
  frozen_cents: z.int().describe("The part of the charge that an open dispute keeps from a payout"),
  refunds: z.array(refundResponse),
  refunded_cents: z.int(),
  net_cents: z.int().describe("The provider's share of the total, after fees and refunds"),
  cards: z.array(cardResponse).describe("Each card that holds or paid part of the total"),
};

export const requestCore = z.strictObject({
  id: z.guid(),
  number: z.string().describe("The job number, which support asks for. The receipt has the same"),
  version: z.int().describe("Rises with every change. Of two copies, keep the higher"),
  trucker_id: z.guid().optional().describe("Absent from a lead"),
  service_type: z.string(),
  service_label: z.string(),
  service_icon: z.string(),
  summary: z.string().describe("The answers that set the price, in one line"),
  description: z.string(),
  urgency,
  scheduled_for: time.nullable(),
  lat: z.number(),
  lng: z.number(),
  address: z.string(),
  town: z.string().nullable().describe("The nearest town"),
  location_approximate: z.boolean().describe("True if the truck can be miles from `lat` and `lng`"),
  location_rough: z.boolean().describe("True on the lead of an unverified provider"),
  status,
  provider_id: z.guid().nullable(),
  repost_of: z.guid().nullable().describe("The first request of a series that was posted again"),
  accepted_quote_id: z.guid().nullable(),
  time_zone: z.string().describe("The IANA zone of the place, in which the job's times are shown"),
  promised_at: time.nullable(),
  expected_at: time.nullable().describe("The provider's latest estimate, at first the promise"),
  arrived_at: time.nullable().describe("The time of On site. Null for jobs that ended on 1.0"),
  arrival_verified: z.boolean(),
  work_authorized_at: time.nullable(),
  absence_reported_at: time.nullable().describe("Since when the trucker has said nobody is there"),
  final_amount_cents: z
    .int()
    .nullable()
    .describe("What the ending charged in place of the approved total"),
  ending: ending.nullable(),
  ended_at: time.nullable(),
  disputed: z.boolean().describe("Whether a dispute is open"),
  created_at: time,
  updated_at: time,
  expires_at: time,
});

export const requestRowResponse = requestCore
  .extend({
    quote_count: z.int(),
    trucker_name: z.string(),
    total_cents: moneyFields.total_cents,
    captured_cents: moneyFields.captured_cents,
    due_cents: moneyFields.due_cents,
    refunded_cents: moneyFields.refunded_cents,
    chargeback_cents: moneyFields.chargeback_cents,
    waived_cents: moneyFields.waived_cents,
    unpaid_reason: moneyFields.unpaid_reason,
  })
  .meta({ id: "RequestRow" });

export const leadResponse = requestCore
  .extend({
    distance_miles: z.number(),
    photos: z.array(photoResponse),
    own_quote: quoteResponse.pick({ id: true, price_cents: true, eta_minutes: true }).nullable(),
  })
  .meta({ id: "Lead" });

export const requestResponse = requestCore
  .extend({
    answers: z.record(z.string(), z.unknown()),
    facts: z.array(z.looseObject({ key: z.string(), label: z.string(), value: z.string() })),
    timeline: z.array(z.strictObject({ status, at: time })),
    providers_notified: z.int(),
    ending_note: z.string().nullable(),
    distance_miles: z.number().nullable().describe("From the base of the provider who asks"),
    trucker: z
      .strictObject({
        display_name: z.string(),
        phone: z.string().nullable(),
        truck_unit: z.string().nullable(),
      })
      .nullable(),
    provider: providerSummary.extend({ phone: z.string().nullable() }).nullable(),
    has_payment_link: z.boolean(),
    payer: z
      .strictObject({
        name: z.string().nullable().describe("Null once the payer's token has ended"),
        company: z.string(),
        po_number: z.string().nullable(),
        covered_cents: z
          .int()
          .describe("The part of the total that the payer's cards hold or paid"),
        due_cents: z.int().describe("The part of `due_cents` that failed on the payer's cards"),
      })
      .nullable()
      .describe("Who booked by the payment link or, while it is open, the latest to begin paying"),
    provider_position: providerPosition
      .nullable()
      .describe("The service truck, while it is en route. It changes without the version"),
    photos: z.array(photoResponse),
    quotes: z.array(quoteResponse),
    inquiries: z.array(inquiryResponse),
    own_words: z.string().describe("The description, less what it repeats of the facts"),
    rating: ratingResponse.or(z.null()),
    disputes: z.array(disputeResponse),
    rating_removed: z.boolean().describe("An operator removed the rating, and no other can follow"),
    message_count: z.int(),
    unread_messages: z.int(),
    party_deleted: z
      .boolean()
      .describe("One of the two accounts is deleted, which closes the chat"),
    ...moneyFields,
  })
  .meta({ id: "Request" });
