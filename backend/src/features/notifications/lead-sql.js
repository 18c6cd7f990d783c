import { buildDistance, isMatch, isVerified } from "#src/features/requests/matching-sql";
import { isOpen } from "#src/features/requests/predicates-sql";
import { selectBatch } from "#src/platform/batches";
import { sql } from "#src/platform/database";

const [p, r] = [sql`p`, sql`r`];

/** Resolves to the new notifications' ids by provider. A provider gets one for each request. */
export async function insertLeadNotifications(db, providerIds, shared, lead) {
  const { ids_by_user } = await db.first(sql`
    with added as (
      insert into notifications (user_id, type, request_id, title, body, created_at)
      select id, 'new_lead', ${shared.request_id}, ${shared.title}, ${shared.body}, ${shared.created_at}
      from (
        select json_array_elements_text(${JSON.stringify(providerIds)})::uuid
        except
        select user_id from notifications where request_id = ${shared.request_id} and type = 'new_lead'
      ) provider (id)
      returning user_id, id
    ), lead as (
      insert into leads (request_id, has_alerts, next_wave_at, prune_at)
      values (${shared.request_id}, ${lead.hasAlerts},
        case when ${lead.hasAlerts} then ${lead.waveAt}::timestamptz end, ${lead.pruneAt})
      on conflict (request_id) do update
      set next_wave_at = coalesce(leads.next_wave_at, ${lead.waveAt}) where leads.has_alerts
    )
    select coalesce(json_object_agg(user_id, id), '{}') as ids_by_user from added`);
  return ids_by_user;
}

/** Cancels each due wave whose request is no longer open. */
export const cancelObsoleteWaves = (db, now) =>
  db.run(sql`
    update leads set next_wave_at = null where request_id = any (array(
      select request_id from leads l
      where next_wave_at <= ${now}
        and not (select ${isOpen(r, now)} from service_requests r where r.id = l.request_id)
      for update skip locked))`);

export const selectDueWaves = (db, now, page) =>
  selectBatch(db, sql`select request_id as id from leads where next_wave_at <= ${now}`, page);

/** Resolves to nothing if another server has taken the wave. */
export const lockDueWave = (db, requestId, now) =>
  db.first(sql`
    select l.request_id, l.alerted_ids, ${isOpen(r, now)} as is_open,
      (select count(*) from quotes q join provider_profiles p on p.user_id = q.provider_id
        where q.request_id = r.id and q.status = 'pending' and ${isVerified(p, now)}) as verified_quote_count
    from leads l join service_requests r on r.id = l.request_id
    where l.request_id = ${requestId} and l.next_wave_at <= ${now}
    for update of l skip locked`);

/**
 * Adds the lead to the next alert of the nearest `count` providers outside its earlier waves, and
 * resolves to their ids. The rows are locked in id order, so that two waves cannot deadlock.
 */
export async function insertWaveAlerts(db, lead, count, now) {
  const rows = await db.all(sql`
    insert into lead_alerts as a (provider_id, request_ids, due_at)
    select user_id, array[${lead.request_id}::uuid], ${now} from (
      select p.user_id from service_requests r
        join notifications n on n.request_id = r.id and n.type = 'new_lead'
        join provider_profiles p on p.user_id = n.user_id
      where r.id = ${lead.request_id} and p.user_id <> all (${lead.alerted_ids}) and ${isMatch(p, r)} is true
      order by ${buildDistance(p, r)}, p.user_id limit ${count}
    ) nearest order by user_id
    on conflict (provider_id) do update
    set request_ids = a.request_ids || excluded.request_ids, unconfirmed_count = 0
    returning provider_id`);
  return rows.map((row) => row.provider_id);
}

export const recordWave = (db, requestId, providerIds, nextWaveAt) =>
  db.run(sql`
    update leads set alerted_ids = alerted_ids || ${providerIds}::uuid[], next_wave_at = ${nextWaveAt}
    where request_id = ${requestId}`);

/** `closed_at` is when the request stopped being open, or `now` if it still is. */
export const selectLeadsToPrune = (db, now, { after, limit }) =>
  db.all(sql`
    select l.request_id, l.prune_at,
      least(r.expires_at, ${now},
        (select min(created_at) from request_events where request_id = r.id and status <> 'open')
      ) as closed_at
    from (
      select request_id, prune_at from leads
      where prune_at <= ${now}
        and ${after ? sql`(prune_at, request_id) > (${after.prune_at}, ${after.request_id})` : sql`true`}
      order by prune_at, request_id limit ${limit}
    ) l join service_requests r on r.id = l.request_id
    order by l.prune_at, l.request_id`);

export const updatePruneTime = (db, requestId, pruneAt) =>
  db.run(sql`update leads set prune_at = ${pruneAt} where request_id = ${requestId}`);

export const deleteLead = (db, requestId) =>
  db.run(sql`
    with lead as (delete from leads where request_id = ${requestId} returning request_id)
    delete from notifications n using lead where n.request_id = lead.request_id and n.type = 'new_lead'`);
