import { asOf } from "@fourways/domain/lifecycle";

import { presentMoney } from "#src/features/bookings/money-view";
import { notFound } from "#src/platform/errors";
import { toPage } from "#src/platform/paging";

import { getPartyIds } from "./request-state.js";
import { selectLeads, selectOwnRequests, selectRequestDetail } from "./view-sql.js";

/** One request, with as much of it as `viewer` may see. */
export async function showRequest({ db, clock }, viewer, id) {
  const row = await selectRequestDetail(db, id, viewer.id);
  if (!row) throw notFound("request");

  const request = asOf(row.request, clock.now());
  if (getPartyIds(request).includes(viewer.id)) {
    return Object.assign(request, presentMoney(row.money));
  }
  if (row.matches_viewer && request.status === "open") return asLead(request);
  throw notFound("request");
}

/** A provider who has not won the job learns nothing about the trucker, their carrier or money. */
function asLead(request) {
  const facts = request.facts.filter((fact) => !fact.private);
  const answers = Object.fromEntries(facts.map(({ key }) => [key, request.answers[key]]));
  return { ...request, facts, answers, trucker: null, ...presentMoney(null) };
}

export async function listOwnRequests({ db, clock }, user, { group, cursor, limit }) {
  const now = clock.now();
  const rows = await selectOwnRequests(db, user, { group, cursor, limit: limit + 1, now });
  const requests = rows.map((row) => asOf(row, now));
  return toPage(requests, limit, (request) => [request.created_at, request.id]);
}

export async function listLeads({ db, clock }, provider, { cursor, limit }) {
  const rows = await selectLeads(db, provider.id, { cursor, limit: limit + 1, now: clock.now() });
  const leads = rows.map(({ total: _total, ...lead }) => lead);
  return {
    ...toPage(leads, limit, (lead) => [lead.urgency, lead.distance_miles, lead.id]),
    total: rows[0]?.total ?? 0,
  };
}
