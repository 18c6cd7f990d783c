import { toReplyFact } from "@fourways/domain/inquiries";
import { id as idSchema } from "@fourways/domain/schemas/fields";
import { replyText } from "@fourways/domain/schemas/inquiries";
import * as z from "zod";

import { closeInquiry, findInquiry } from "#src/features/inquiries/inquiry-sql";
import { notifyOfFacts, publishDetails } from "#src/features/inquiries/publish-details";
import { notifyUsers } from "#src/features/notifications/notify-users";
import { recordEvent } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { conflict, invalid, notFound } from "#src/platform/errors";
import { validate } from "#src/platform/validate";

import { addPhotos } from "./add-photos.js";
import { applyEdit, lockOpenRequest, planEdit } from "./edit-request.js";

const ANSWER_HANDLERS = { question: answerQuestion, text: answerInWords, photo: answerWithPhoto };

const createAnsweredError = () =>
  conflict("already_answered", "You have already answered that question.");

/** Resolves to the id of the inquiry's request. Repeating an answer changes nothing. */
export const answerInquiry = (context, actor, inquiryId, { answer, skip }) =>
  transact(context, async (tx) => {
    const { request_id } = await requireInquiry(tx, inquiryId);
    const request = await lockOpenRequest(tx, actor, request_id);
    // Read again, since another phone can have answered before the lock was taken.
    const inquiry = await requireInquiry(tx, inquiryId);

    if (skip) await skipInquiry(tx, actor, request, inquiry);
    else await ANSWER_HANDLERS[inquiry.kind](tx, actor, request, inquiry, answer);
    return request.id;
  });

async function requireInquiry({ db }, id) {
  const inquiry = await findInquiry(db, id);
  if (!inquiry) throw notFound("request");
  return inquiry;
}

async function answerQuestion(tx, actor, request, { question_key }, answer) {
  const edit = await planEdit(tx, request, { answers: { [question_key]: answer } });
  // Changing an answer withdraws quotes, which only an edit of the request warns of.
  if (edit.hasChangedAnswer) throw createAnsweredError();
  if (!Object.hasOwn(edit.fields.answers, question_key)) {
    throw invalid({ answer: "Give an answer, or skip the question." });
  }
  await applyEdit(tx, actor, request, edit);
}

async function answerInWords(tx, actor, request, inquiry, given) {
  const { answer } = validate(z.object({ answer: replyText }), { answer: given });
  if (inquiry.answer === answer) return;
  if (inquiry.status !== "waiting") throw createAnsweredError();

  const askerIds = await finishInquiry(tx, actor, request, inquiry, "answered", answer);
  await notifyOfFacts(tx, request, [toReplyFact(inquiry)], askerIds);
}

/** An upload answers the inquiry by itself, so this is left with a photo that was there before. */
async function answerWithPhoto(tx, actor, request, inquiry, given) {
  const { answer: photoId } = validate(z.object({ answer: idSchema }), { answer: given });
  await addPhotos(tx, request, [photoId]);
  if (inquiry.status === "waiting") await finishInquiry(tx, actor, request, inquiry, "answered");
}

async function skipInquiry(tx, actor, request, inquiry) {
  if (inquiry.status !== "waiting") return;
  const askerIds = await finishInquiry(tx, actor, request, inquiry, "skipped");
  await notifyUsers(tx, request, askerIds, {
    title: "The driver couldn't answer your question",
    body: request.service_label,
  });
}

/** Resolves to the ids of the providers that were waiting for it. */
async function finishInquiry(tx, actor, request, { id }, status, answer) {
  const askerIds = await closeInquiry(tx.db, id, status, answer);
  await recordEvent(tx, actor, request, "answer_inquiry", { inquiry_id: id });
  await publishDetails(tx, request);
  return askerIds;
}
