import { toRoughRequest } from "@fourways/domain/rough-place";

import { isVerified } from "#src/features/requests/matching-sql";
import { sql } from "#src/platform/database";

/** The `leadContext` of the functions below, for the SQL aliases `profile` and `request`. */
export const buildLeadContext = (profile, request, now) => sql`
  case when ${isVerified(profile, now)} then json_build_object('is_verified', true)
  else json_build_object('answers', ${request}.answers, 'answer_towns', ${request}.answer_towns) end`;

/**
 * `request` as a provider sees it before winning the job: nothing identifies the trucker or their
 * carrier, and the place is rough unless the provider is verified. Every lead passes through here.
 */
export function toLead(request, leadContext) {
  const facts = request.facts.filter((fact) => !fact.private);
  const answers = Object.fromEntries(
    Object.entries(request.answers).filter(
      ([key]) => !request.facts.some((fact) => fact.key === key && fact.private),
    ),
  );
  const photos = request.photos?.map(({ uploaded_by: _uploaderId, ...photo }) => photo);
  // JSON omits an undefined field, which costs less than a copy without it.
  const lead = { ...request, trucker_id: undefined, facts, answers, photos };
  return leadContext.is_verified ? lead : toRoughRequest(lead, leadContext.answer_towns);
}

/** As `toLead`, for a row of a list, which has no answers or facts. */
export function toLeadRow(row, leadContext) {
  const request = { ...row, answers: leadContext.answers ?? {}, facts: [] };
  return Object.assign(toLead(request, leadContext), { answers: undefined, facts: undefined });
}
