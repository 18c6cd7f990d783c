import { sql } from "#src/platform/database";

import { isPartyTo } from "./deletion-sql.js";

const NO_NAME = "Deleted account";
const NO_PLACE = "Location removed";

// A place is rounded to whole degrees, which is some 60 miles.
export const forgetRequests = ({ db }, userId) =>
  db.run(sql`
    with backed_out as (
      update service_requests set ending_note = null
      where provider_id = ${userId} and ending = 'back_out'
    )
    update service_requests
    set description = 'The trucker has deleted their account.', address = ${NO_PLACE},
      lat = round(lat), lng = round(lng), answers = '{}', facts = '[]', summary = '',
      ending_note = null, body_hash = null
    where trucker_id = ${userId}`);

/** Needs the business name, so it comes before `forgetProfile`. Line items are money records. */
export const forgetQuotes = ({ db }, userId) =>
  db.run(sql`
    with quoted as (
      update quotes set note = null, body_hash = null where provider_id = ${userId}
      returning request_id
    ), announced as (
      delete from notifications n using quoted, provider_profiles p
      where n.request_id = quoted.request_id and n.type = 'quote_received'
        and p.user_id = ${userId} and starts_with(n.title, p.business_name || ' ')
    )
    delete from quote_defaults where provider_id = ${userId}`);

/** A comment can name either party. The stars stay, so that no average moves. */
export const forgetComments = ({ db }, userId) =>
  db.run(sql`
    update ratings set comment = null from service_requests r
    where ${isPartyTo(userId)} and ratings.request_id = r.id and comment is not null`);

/** The payout account stays, so that what the provider has earned is still paid. */
export const forgetProfile = ({ db }, userId) =>
  db.run(sql`
    with unknown as (delete from identities where user_id = ${userId}),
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
