import { emailAddress, phoneNumber } from "@fourways/domain/schemas/accounts";
import { id } from "@fourways/domain/schemas/fields";

import { isVerified } from "#src/features/requests/matching-sql";
import { empty, sql } from "#src/platform/database";

import { buildNewestPage } from "../fragments-sql.js";

const MAX_MATCH_COUNT = 100;
const PO_PREFIX = /^p\.?o\.?[\s#:-]*/i;
const contactSchema = phoneNumber.or(emailAddress);

export const ACCOUNT_FILTERS = {
  truckers: sql`and u.role = 'trucker'`,
  providers: sql`and u.role = 'provider'`,
  suspended: sql`and u.suspended_at is not null`,
};

function buildSearchCondition(search) {
  const userId = id.safeParse(search).data;
  if (userId) return sql`u.id = ${userId}`;

  const contact = contactSchema.safeParse(search).data;
  if (!contact) return sql`split_name(u.display_name) @@ to_name_query(${search})`;
  return sql`u.id in (
    select user_id from identities where address = ${contact}
    union select id from users where phone = ${contact})`;
}

/** The `userIds` that an id, a phone, an email or a name finds. `isTruncated` if there are more. */
export async function searchAccounts(db, search, filter) {
  const rows = await db.all(sql`
    select u.id from users u where ${buildSearchCondition(search)} ${ACCOUNT_FILTERS[filter] ?? empty}
    limit ${MAX_MATCH_COUNT + 1}`);
  return { userIds: rows.map((row) => row.id), isTruncated: rows.length > MAX_MATCH_COUNT };
}

/** The `requestIds` of the payers that a phone, an email, a name, a company or a PO number finds. */
export async function searchPayers(db, search) {
  const poNumbers = [search, search.replace(PO_PREFIX, "")].map((text) => text.toLowerCase());
  const rows = await db.all(sql`
    select request_id from payers
    where address = ${contactSchema.safeParse(search).data} or lower(po_number) = any (${poNumbers})
      or split_name(company || ' ' || coalesce(name, '')) @@ to_name_query(${search})
    order by created_at desc limit ${MAX_MATCH_COUNT + 1}`);
  return {
    requestIds: rows.map((row) => row.request_id),
    isTruncated: rows.length > MAX_MATCH_COUNT,
  };
}

/** A page of accounts, among `userIds` if that is given. */
export const selectAccountRows = (db, { userIds, filter, now, ...page }) =>
  db.all(sql`
    select u.id, u.role, u.display_name as name, u.phone, u.created_at, u.suspended_at, u.deleted_at,
      (select address from identities where user_id = u.id) as sign_in_address,
      p.base_town, ${isVerified(sql`p`, now)} as is_verified
    from users u left join provider_profiles p on p.user_id = u.id
    where ${userIds ? sql`u.id = any (${userIds})` : sql`u.role in ('trucker', 'provider')`}
      ${ACCOUNT_FILTERS[filter] ?? empty}
    ${buildNewestPage(sql`u`, page)}`);
