import { asOf } from "@fourways/domain/lifecycle";
import { getPermissions } from "@fourways/domain/permissions";

import { withInquiries } from "#src/features/inquiries/inquiry-view";
import { notFound } from "#src/platform/errors";
import { toPage } from "#src/platform/paging";

import { toLead, toLeadRow } from "./lead-view.js";
import { NO_MONEY } from "./money-view.js";
import { selectLeads, selectOwnRequests, selectRequestDetail } from "./view-sql.js";

const NO_PAYER = { payer: null, has_payment_link: false };

/** One request, with as much of it as `actor` may see. */
export const showRequest = async (context, actor, id) =>
  withInquiries(await getPermittedView(context, actor, id), actor);

async function getPermittedView({ db, clock }, actor, id) {
  const row = await selectRequestDetail(db, id, actor, clock.now());
  if (!row) throw notFound("request");

  const view = asOf(row.request, clock.now());
  const { distance_miles = null, is_match: isMatch, lead_context } = row.provider_context ?? {};
  const permissions = getPermissions(actor, { ...row.role_ids, status: view.status }, { isMatch });
  view.distance_miles = distance_miles;
  if (!permissions.has("view_all_quotes")) {
    view.quotes = view.quotes.filter((quote) => quote.provider_id === actor.id);
  }
  if (!permissions.has("view_position")) view.provider_position = null;

  // The expiry of an open request shows before the sweep has recorded it.
  if (view.status === "expired") view.payer = null;
  if (actor.kind === "payer") Object.assign(view, { message_count: 0, unread_messages: 0 });
  if (permissions.has("view")) return Object.assign(view, row.money ?? NO_MONEY);
  if (permissions.has("view_shared")) return toSharedView(view, row.money ?? NO_MONEY);
  if (permissions.has("view_lead")) {
    return { ...toLead(view, lead_context), trucker: null, ...NO_PAYER, ...NO_MONEY };
  }
  throw notFound("request");
}

/** An open request as its payment link shows it: nothing of the trucker's account or of who else pays. */
function toSharedView({ trucker_id: _truckerId, ...view }, { payment_pending, payment_attempts }) {
  return {
    ...view,
    ...NO_MONEY,
    payment_pending,
    payment_attempts,
    payer: null,
    trucker: { ...view.trucker, phone: null },
    photos: view.photos.map(({ uploaded_by: _uploaderId, ...photo }) => photo),
  };
}

export async function listOwnRequests({ db, clock }, actor, { limit, ...query }) {
  const now = clock.now();
  const rows = await selectOwnRequests(db, actor, { ...query, limit: limit + 1, now });
  const { items, next } = toPage(rows, limit, (row) => [row.sort_key, row.request.id]);
  const toRequestRow = ({ request, money }) => asOf(Object.assign(request, money), now);
  return { items: items.map(toRequestRow), next };
}

export async function listLeads({ db, clock }, actor, { cursor, limit }) {
  const rows = await selectLeads(db, actor.id, { cursor, limit: limit + 1, now: clock.now() });
  const leads = rows.map(({ request, lead_context }) => toLeadRow(request, lead_context));
  return {
    ...toPage(leads, limit, (lead) => [lead.urgency, lead.distance_miles, lead.id]),
    total: rows[0]?.total ?? 0,
  };
}
