import { ENTRY_LABELS } from "@fourways/domain/earnings";
import { COMMON_PRESETS } from "@fourways/domain/service-types/presets";

import { isParty, isRetained } from "#src/features/requests/predicates-sql";
import { sql } from "#src/platform/database";

const NO_NAME = "Deleted account";
const NO_PLACE = "Location removed";

// A place is rounded to whole degrees, which is some 60 miles.
export const anonymizeRequests = (db, userId) =>
  db.run(sql`
    with ended_by_provider as (
      update service_requests set ending_note = null
      where provider_id = ${userId} and ending in ('back_out', 'truck_gone', 'cannot_repair')
        and not ${isRetained(sql`id`, userId)}
    ), quoted as (
      update quotes q set quoted_position = null from service_requests r
      where r.trucker_id = ${userId} and q.request_id = r.id and quoted_position is not null
    )
    update service_requests
    set description = 'The driver has deleted their account.', address = ${NO_PLACE},
      lat = round(lat), lng = round(lng), answers = '{}', facts = '[]', summary = '', own_words = null,
      ending_note = null, body_hash = null
    where trucker_id = ${userId} and not ${isRetained(sql`id`, userId)}`);

// Amounts are kept, and labels revert to the preset's.
const buildAnonymousLineItems = (quote, serviceType) => sql`(
  select coalesce(jsonb_agg(
    (item - 'exempt') || jsonb_build_object(
      'preset', preset.key, 'label', coalesce(preset.label, 'Line item'), 'unit', preset.unit)
    order by index), '[]')
  from jsonb_array_elements(${quote}.line_items) with ordinality as line (item, index)
    left join lateral (
      select * from jsonb_to_recordset(${serviceType}.presets::jsonb || ${JSON.stringify(COMMON_PRESETS)}::jsonb)
        as (key text, label text, unit text)
      where key = item ->> 'preset' limit 1
    ) preset on true
)`;

export const anonymizeQuotes = (db, userId) =>
  db.run(sql`
    with deleted_defaults as (delete from quote_defaults where provider_id = ${userId})
    update quotes q set note = null, body_hash = null, line_items = ${buildAnonymousLineItems(sql`q`, sql`t`)}
    from service_requests r join service_types t on t.code = r.service_type
    where q.provider_id = ${userId} and r.id = q.request_id
      and not ${isRetained(sql`r.id`, userId)}`);

export const anonymizeExtras = (db, userId) =>
  db.run(sql`
    update extras e set description = ${ENTRY_LABELS.extra}, body_hash = null
    from service_requests r where r.provider_id = ${userId} and e.request_id = r.id
      and not ${isRetained(sql`r.id`, userId)}`);

/** A comment can name either party. The stars stay, so that no average moves. */
export const eraseComments = (db, userId) =>
  db.run(sql`
    update ratings set comment = null from service_requests r
    where ${isParty(sql`r`, userId)} and ratings.request_id = r.id and comment is not null`);

/** The payout account stays, so that what the provider has earned is still paid. */
export const anonymizeProfile = (db, userId) =>
  db.run(sql`
    with deleted_identity as (delete from identities where user_id = ${userId}),
    signed_out as (delete from sessions where user_id = ${userId}),
    closed as (
      update provider_profiles
      set business_name = ${NO_NAME}, base_address = ${NO_PLACE},
        base_lat = round(base_lat), base_lng = round(base_lng)
      where user_id = ${userId}
    )
    update users
    set display_name = ${NO_NAME}, phone = null, truck_unit = null,
      push_token = null, push_session_id = null, alerts_enabled = false
    where id = ${userId}`);
