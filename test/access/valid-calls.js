import { randomUUID } from "node:crypto";

import { after, DAY } from "@fourways/domain/time";
import { TEST_CARDS } from "@fourways/dev/test-cards";

import { createPayerDetails } from "#test/support/payers";
import { newPhone, WALCOTT } from "#test/support/people";
import { SMALL_JPEG } from "#test/support/photos";
import { requestBody } from "#test/support/requests";
import { createVerificationFields } from "#test/support/verification";

import { getConsoleInput } from "./console-calls.js";

const photo = new File([SMALL_JPEG], "photo.jpg", { type: "image/jpeg" });
const position = { ...WALCOTT, accuracy_m: 12 };
const tz = "America/Chicago";

const withId = (fields) => ({ id: randomUUID(), ...fields });
const at = ({ id }) => ({ params: { id } });
const naming = ({ request }, fields) => ({ body: { request_id: request.id, ...fields } });
const asking = (fields) => ({ body: withId(requestBody(fields)) });
const fetching = ({ storage_key }) => ({ params: { key: storage_key }, query: { size: "thumb" } });
const createSubjectInput =
  (subject, fields) =>
  ({ request }) => ({ body: { subject, subject_id: request.id, ...fields } });

/** What each call sends. One that is not here needs nothing but, at most, the request's id. */
const INPUTS = {
  "POST /auth/sign-in": () => ({ body: { phone: newPhone() } }),
  "POST /auth/sign-in (email)": () => ({ body: { email: `${randomUUID()}@example.com` } }),
  "GET /map": () => ({ query: { bounds: "-91,41.5,-90.5,41.8" } }),
  "PUT /me/profile (trucker)": () => ({
    body: { role: "trucker", display_name: "Sam Ortiz", phone: newPhone() },
  }),
  "PUT /me/profile (provider)": () => ({
    body: {
      role: "provider",
      business_name: "Exit 284 Towing",
      phone: newPhone(),
      service_types: ["towing"],
      base_lat: WALCOTT.lat,
      base_lng: WALCOTT.lng,
      base_address: "Walcott, IA",
    },
  }),
  "PATCH /me/profile (trucker)": () => ({ body: { role: "trucker", truck_unit: "Unit 12" } }),
  "PATCH /me/profile (provider)": () => ({ body: { role: "provider", callout_fee_cents: 7500 } }),
  "GET /accounts/:id/deletion": () => ({ params: withId() }),
  "PUT /me/availability": () => ({ body: { available: true } }),
  "PUT /me/alerts": () => ({ body: { alerts_enabled: false } }),
  "PUT /me/push-token": () => ({ body: { push_token: randomUUID() } }),

  "POST /me/verification": () => ({ multipart: { ...createVerificationFields(), photo } }),
  "POST /reports (request)": createSubjectInput("request", { reason: "spam" }),
  "POST /reports (chat)": createSubjectInput("chat", { reason: "abuse" }),
  "POST /blocks (request)": createSubjectInput("request"),
  "POST /blocks (chat)": createSubjectInput("chat"),
  "DELETE /blocks/:id": () => at(withId()),

  "POST /geocode": () => ({ body: { query: "Walcott, IA", near: WALCOTT } }),
  "GET /reverse": () => ({ query: WALCOTT }),
  "GET /time-zone": () => ({ query: WALCOTT }),
  "GET /coverage": () => ({ query: WALCOTT }),

  "POST /requests (tow)": () =>
    asking({
      urgency: "scheduled",
      scheduled_for: after(Date.now(), DAY).toISOString(),
      answers: { destination: { ...WALCOTT, address: "Yard" }, load: "loaded", gross_weight: 9000 },
    }),
  "POST /requests (tire)": () =>
    asking({
      service_type: "tire",
      answers: { positions: ["steer_left"], size: "11R22.5", po_number: "88" },
    }),
  "POST /requests (repair)": () =>
    asking({
      service_type: "mechanical",
      answers: { fault_codes: [{ spn: 3364, fmi: 9 }], leaks: ["oil"], drivable: false },
    }),

  "POST /requests/:id/photos": () => ({ multipart: withId({ photo }) }),
  "POST /requests/:id/photos (final)": () => ({ multipart: { photo, kind: "completion" } }),
  "POST /requests/:id/photos (chat)": () => ({ multipart: { photo, kind: "chat" } }),
  "POST /requests/:id/photos (copy)": (job) => ({
    params: withId(),
    multipart: { copy_of: job.photo.storage_key },
  }),
  "GET /photos/:key": (job) => fetching(job.photo),
  "GET /photos/:key (chat)": (job) => fetching(job.chatImage),

  "POST /requests/:id/quotes": () => ({
    body: withId({
      price_cents: 17_500,
      eta_minutes: 30,
      line_items: [{ preset: "miles", label: "Miles", quantity: 20, unit: "mi", rate_cents: 875 }],
    }),
  }),
  "POST /requests/:id/inquiries": () => ({ body: withId({ text: "Are the keys in it?" }) }),
  "POST /inquiries/:id/answer": (job) => ({ ...at(job.inquiry), body: { answer: "Air ride" } }),
  "PATCH /requests/:id": () => ({ body: { answers: { load: "empty" }, ...WALCOTT } }),
  "POST /quotes/:id/withdraw": (job) => at(job.quote),
  "GET /providers/:id/comments": (job) => at(job.provider),

  "POST /requests/:id/accept": (job) => ({ body: { quote_id: job.quote.id } }),
  "POST /requests/:id/status": () => ({ body: { status: "en_route", position } }),
  "POST /requests/:id/cancel": () => ({ body: {} }),
  "POST /requests/:id/cancel (back out)": () => ({ body: { reason: "backed_out", note: "Ice" } }),
  "POST /requests/:id/cancel (truck gone)": () => ({ body: { reason: "truck_gone" } }),
  "POST /requests/:id/position": () => ({
    body: { ...position, recorded_at: new Date().toISOString() },
  }),
  "POST /requests/:id/eta": () => ({ body: { eta_minutes: 20 } }),
  "POST /requests/:id/arrival": () => ({ body: { present: true } }),
  "POST /requests/:id/extras": () => ({ body: withId({ description: "Rim", amount_cents: 900 }) }),
  "POST /extras/:id/approve": (job) => at(job.extra),
  "POST /extras/:id/decline": (job) => at(job.extra),
  "POST /requests/:id/rating": () => ({ body: { stars: 4 } }),

  "POST /payments/authorize": (job) => naming(job, { quote_id: job.quote.id }),
  "POST /payments/capture": naming,
  "POST /requests/:id/payers": () => ({ body: createPayerDetails() }),
  "PUT /requests/:id/billing": () => ({ body: { company: "Ozark Freight", po_number: "88214" } }),
  "PUT /me/invoice-details": () => ({
    body: { legal_name: "QC Tire LLC", street_address: "1 Main St, Dixon, IA" },
  }),
  "POST /payments/void": naming,
  "POST /payment-methods": () => ({ body: { token: TEST_CARDS.mastercard.token } }),
  "POST /payment-methods/hosted-entry": () => ({ body: { return_to: "app" } }),
  "GET /payments/return": () => ({ query: { token: "tok_returned" } }),
  "POST /payment-methods/:id/select": (job) => at(job.card),
  "DELETE /payment-methods/:id": (job) => at(job.card),
  "POST /requests/:id/refunds": () => ({ body: withId({ amount_cents: 500, reason: "Late" }) }),
  "POST /requests/:id/disputes": () => ({
    body: withId({ reason: "not_fixed", description: "Flat again" }),
  }),
  "POST /disputes/:id/response": (job) => ({
    ...at(job.dispute),
    body: { response: "It held air" },
  }),
  "POST /disputes/:id/withdraw": (job) => at(job.dispute),
  "GET /earnings": () => ({ query: { tz } }),

  "POST /notifications/read": () => ({ body: { ids: [randomUUID()] } }),
  "POST /requests/:id/messages/read": () => ({ body: { seq: 1 } }),
  "SOCKET join": naming,
  "SOCKET message": (job) => naming(job, withId({ text: "On the ramp" })),
  "SOCKET message (image)": (job) => naming(job, { image_key: job.chatImage.storage_key }),
};

/** The `{ params, query, body, multipart }` with which `call` succeeds for the right caller. */
export const validInput = (call, job) => ({
  ...(call.includes("/requests/:id") && at(job.request)),
  ...(call.includes("/console/") && getConsoleInput(call, job)),
  ...INPUTS[call]?.(job),
});
