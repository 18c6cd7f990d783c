import { randomUUID } from "node:crypto";

import { PHOTO_INQUIRY, toQuestionInquiry } from "@fourways/domain/inquiries";
import { MAX_INQUIRIES_EACH, MAX_WAITING_TEXT_INQUIRIES } from "@fourways/domain/limits";
import { listUnansweredQuestions } from "@fourways/domain/service-types/answers";
import { plainly } from "@fourways/domain/service-types/words";

import { alertText } from "#src/features/notifications/alert-text";
import { notifyUsers } from "#src/features/notifications/notify-users";
import { selectRequestDetails } from "#src/features/requests/details-sql";
import { lockBidder } from "#src/features/requests/lead-access";
import { lockRequest } from "#src/features/requests/request-access";
import { recordEvent } from "#src/features/requests/request-state";
import { findServiceType } from "#src/features/service-types/service-type-sql";
import { assertNotSuspended } from "#src/platform/actors";
import { transact } from "#src/platform/context";
import { conflict, invalid } from "#src/platform/errors";
import { insertOnce } from "#src/platform/idempotency";

import { findExistingAsker, insertAsker, insertInquiry, selectInquiries } from "./inquiry-sql.js";
import { INQUIRY_ALERT_KEY, publishDetails } from "./publish-details.js";

/** Resolves to the inquiry's id, which is another provider's `id` if that one asked the same first. */
export const sendInquiry = (context, actor, requestId, { id = randomUUID(), ...question }) =>
  transact(context, async (tx) => {
    assertNotSuspended(actor);
    const request = await lockRequest(tx, requestId);
    const { inquiry_id } = await insertOnce(actor, {
      name: "question",
      body: { requestId, ...question },
      findExisting: () => findExistingAsker(tx.db, id),
      insert: (body_hash) => addAsker(tx, actor, request, question, { id, body_hash }),
    });
    return inquiry_id;
  });

async function addAsker(tx, actor, request, question, asker) {
  await lockBidder(tx, actor, request);
  const inquiry = await resolveQuestion(tx, request, question);
  const inquiries = await selectInquiries(tx.db, request.id);

  const isOwn = ({ asker_ids }) => asker_ids.includes(actor.id);
  const existing = inquiries.find((other) => isSameInquiry(other, inquiry));
  // A provider cannot see every typed question, so it joins one even if that is closed.
  if (
    existing &&
    (isOwn(existing) || (existing.status !== "waiting" && existing.kind !== "text"))
  ) {
    return { inquiry_id: existing.id };
  }
  if (inquiries.filter(isOwn).length >= MAX_INQUIRIES_EACH) {
    throw conflict("too_many_inquiries", `You can ask a driver ${MAX_INQUIRIES_EACH} questions.`);
  }

  const inquiry_id = existing?.id ?? asker.id;
  if (!existing) {
    assertBelowWaitingLimit(inquiry, inquiries);
    if (!(await createInquiry(tx, request, { ...inquiry, id: inquiry_id }))) return null;
  }
  await recordEvent(tx, actor, request, "send_inquiry", { inquiry_id });
  await publishDetails(tx, request);
  return insertAsker(tx.db, { ...asker, inquiry_id, provider_id: actor.id });
}

/** The `{ kind, question_key, text }` of what a provider asks. */
async function resolveQuestion({ db }, request, { question_key, text }) {
  if (text) return { kind: "text", question_key: null, text };

  const type = await findServiceType(db, request.service_type);
  const { answers, has_room_for_photo } = await selectRequestDetails(db, request.id);
  const question = listUnansweredQuestions(type, answers).find(({ key }) => key === question_key);
  if (question) return toQuestionInquiry(question);

  if (question_key === PHOTO_INQUIRY.question_key) {
    if (has_room_for_photo) return PHOTO_INQUIRY;
    throw conflict("already_answered", "This request has no room for more photos.");
  }
  if (type.questions.some(({ key }) => key === question_key && Object.hasOwn(answers, key))) {
    throw conflict("already_answered", "The driver has already answered that.");
  }
  throw invalid({ question_key: "Pick one of this request's unanswered questions." });
}

const normalizeText = (text) => plainly(text).replace(/[ ?!.]+$/, "");

function isSameInquiry(existing, { kind, question_key, text }) {
  if (existing.kind !== kind) return false;
  if (kind === "text") return normalizeText(existing.text) === normalizeText(text);
  // After one photo, a provider can ask for another.
  if (kind === "photo") return existing.status !== "answered";
  return existing.question_key === question_key;
}

function assertBelowWaitingLimit(inquiry, inquiries) {
  const waiting = inquiries.filter(({ kind, status }) => kind === "text" && status === "waiting");
  if (inquiry.kind === "text" && waiting.length >= MAX_WAITING_TEXT_INQUIRIES) {
    throw conflict("too_many_inquiries", "The driver has many questions waiting. Try again soon.");
  }
}

/** Resolves to false if the id is taken. */
async function createInquiry(tx, request, inquiry) {
  const row = { ...inquiry, request_id: request.id, created_at: tx.clock.now() };
  if (!(await insertInquiry(tx.db, row))) return false;

  await notifyUsers(tx, request, [request.trucker_id], {
    title: "A provider has a question",
    // A provider's own words stay in the one table from which its deletion erases them.
    body: inquiry.kind === "text" ? "Answer it to get their quote." : inquiry.text,
    alert: alertText`A provider needs an answer from you before it can quote.`,
    alertKey: INQUIRY_ALERT_KEY,
    alertStatuses: ["open"],
  });
  return true;
}
