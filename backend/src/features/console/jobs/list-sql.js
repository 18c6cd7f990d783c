import { isOpen, isPastExpiry } from "#src/features/requests/predicates-sql";
import { sql } from "#src/platform/database";

import { buildNewestPage, buildTotal, buildUserName, isRunningJob } from "../fragments-sql.js";

const r = sql`r`;

export const JOB_FILTERS = {
  open: (now) => isOpen(r, now),
  running: () => isRunningJob(r),
  disputed: () => sql`r.disputed`,
};

function buildPageIds(condition, { filter, now, ...page }) {
  const isInFilter = filter ? JOB_FILTERS[filter](now) : sql`true`;
  return sql`(
    select r.id, r.created_at from service_requests r
    where ${condition} and ${isInFilter} ${buildNewestPage(r, page)})`;
}

// Each account contributes at most one page, from its own index.
const buildMatchingIds = ({ requestIds, number, userIds }, query) => sql`(
  ${buildPageIds(sql`(r.id = any (${requestIds}) or r.number = ${number})`, query)}
  union
  select found.* from unnest(${userIds}::uuid[]) account (user_id), lateral (
    ${buildPageIds(sql`r.trucker_id = account.user_id`, query)}
    union all ${buildPageIds(sql`r.provider_id = account.user_id`, query)}
  ) found
  order by created_at desc, id desc limit ${query.limit + 1})`;

/** A page of jobs. With `match`, only those of its `requestIds`, its `number` or its `userIds`. */
export const selectJobRows = (db, match, query) =>
  db.all(sql`
    select r.id, r.number::text, r.service_label, r.urgency, r.address, r.disputed, r.time_zone, r.created_at,
      case when ${isPastExpiry(r, query.now)} then 'expired' else r.status end as status,
      ${buildTotal(r)} as total_cents, ${buildUserName(sql`r.trucker_id`)} as trucker_name,
      ${buildUserName(sql`r.provider_id`)} as provider_name,
      (select company from payers where id = r.payer_id) as payer_company
    from service_requests r
    where r.id = any (array(
      select id from ${match ? buildMatchingIds(match, query) : buildPageIds(sql`true`, query)} page))
    order by r.created_at desc, r.id desc`);
