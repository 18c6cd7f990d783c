import { isMatch } from "#src/features/requests/matching-sql";
import { buildRequestJson } from "#src/features/requests/request-sql";
import { sql } from "#src/platform/database";

export const selectRequestWithMatch = (db, requestId, viewerId) =>
  db.first(sql`
    select ${buildRequestJson(sql`r`)} as request, ${isMatch(sql`p`, sql`r`)} as is_match
    from service_requests r left join provider_profiles p on p.user_id = ${viewerId}
    where r.id = ${requestId}`);

export const selectCommentSubject = (db, ratingId) =>
  db.first(sql`
    select r.trucker_id as author_id, r.id as request_id, ratings.id as rating_id
    from ratings join service_requests r on r.id = ratings.request_id
    where ratings.id = ${ratingId} and comment is not null`);

/** The author of a typed question is its first asker, whose row has the inquiry's id. */
export const selectQuestionSubject = (db, inquiryId, truckerId) =>
  db.first(sql`
    select a.provider_id as author_id, i.request_id
    from inquiries i join inquiry_askers a on a.id = i.id join service_requests r on r.id = i.request_id
    where i.id = ${inquiryId} and i.kind = 'text' and r.trucker_id = ${truckerId}`);
