import { asOf } from "@fourways/domain/lifecycle";
import { getPermissions } from "@fourways/domain/permissions";

import { readRequestAs } from "#src/features/requests/request-access";
import { conflict, notFound } from "#src/platform/errors";

import {
  selectCommentSubject,
  selectQuestionSubject,
  selectRequestWithMatch,
} from "./subject-sql.js";

const FINDERS = {
  async request({ db, clock }, actor, id) {
    const row = await selectRequestWithMatch(db, id, actor.id);
    if (!row) return null;
    const request = asOf(row.request, clock.now());
    const permissions = getPermissions(actor, request, { isMatch: row.is_match });
    const canView = permissions.has("view") || permissions.has("view_lead");
    return canView ? { author_id: request.trucker_id, request_id: id } : null;
  },
  async chat(tx, actor, id) {
    const { trucker_id, provider_id } = await readRequestAs(tx, actor, id, "chat");
    if (!provider_id) return null;
    return { author_id: actor.id === trucker_id ? provider_id : trucker_id, request_id: id };
  },
  comment: ({ db }, _actor, id) => selectCommentSubject(db, id),
  question: ({ db }, actor, id) => selectQuestionSubject(db, id, actor.id),
};

/**
 * Resolves to the `author_id`, `request_id` and, for a comment, `rating_id` of what `actor` reports
 * or blocks. The client names the content because it is often not allowed to know the author.
 */
export async function resolveSubject(tx, actor, { subject, subject_id }) {
  const found = await FINDERS[subject](tx, actor, subject_id);
  if (!found) throw notFound(subject);
  if (found.author_id === actor.id) throw conflict("own_content", `You wrote that ${subject}.`);
  return { ...found, subject };
}
