import { MAX_COVERAGE_COUNT } from "@fourways/domain/limits";
import { ROUGH_RADIUS_MILES, ROUGH_STEPS_PER_DEGREE } from "@fourways/domain/rough-place";

import { raw, sql } from "#src/platform/database";

import { hasBlocked } from "./blocking-sql.js";

// `profile` and `request` are the SQL aliases of a provider_profiles and a service_requests row.

export const buildDistance = (profile, request) =>
  sql`miles_between(${profile}.base_lat, ${profile}.base_lng, ${request}.lat, ${request}.lng)`;

export const isVerified = (profile, now) =>
  sql`coalesce(${profile}.verified_until > ${now}, false)`;

const stepsPerDegree = raw(String(ROUGH_STEPS_PER_DEGREE));
const buildRoughDegrees = (degrees) =>
  sql`floor(${degrees} * ${stepsPerDegree} + 0.5) / ${stepsPerDegree}`;

const buildRoughDistance = (profile, request) => sql`
  miles_between(${profile}.base_lat, ${profile}.base_lng,
    ${buildRoughDegrees(sql`${request}.lat`)}, ${buildRoughDegrees(sql`${request}.lng`)})`;

/** The distance that a provider may know before it wins the job. Leads also sort by it. */
export const buildLeadDistance = (profile, request, now) => sql`
  case when ${isVerified(profile, now)} then ${buildDistance(profile, request)}
  else least(${profile}.radius_miles, round(${buildRoughDistance(profile, request)})) end`;

const canServeTrucker = (providerId, truckerId) => sql`
  not ${hasBlocked(providerId, truckerId)} and not ${hasBlocked(truckerId, providerId)}
  and not exists (select from users where users.id = ${truckerId} and suspended_at is not null)`;

const isCovered = (profile, request) => sql`
  ${profile}.available and not ${profile}.suspended and ${profile}.coverage @> ${request}.spot
  and ${buildDistance(profile, request)} <= ${profile}.radius_miles`;

// Moving an area's edge across a truck would reveal its exact place. So an area that an unverified
// provider set after the posting must contain the whole rough place, which implies `isCovered`'s range.
const passesEdgeRule = (profile, request) => sql`(
  (${profile}.unverified_area_set_at > ${request}.created_at) is not true
  or ${buildRoughDistance(profile, request)} + ${raw(String(ROUGH_RADIUS_MILES))} <= ${profile}.radius_miles)`;

export const isMatch = (profile, request) => sql`(
  ${isCovered(profile, request)} and ${request}.service_type = any (${profile}.service_types)
  and ${passesEdgeRule(profile, request)}
  and ${canServeTrucker(sql`${profile}.user_id`, sql`${request}.trucker_id`)})`;

const buildRequestRow = ({ lat, lng, service_type, trucker_id, created_at }) => sql`(
  select ${lat}::float8 as lat, ${lng}::float8 as lng, box(point(${lng}, ${lat})) as spot,
    ${service_type}::text as service_type, ${trucker_id}::uuid as trucker_id,
    ${created_at}::timestamptz as created_at
)`;

/** `request` is an object with `lat`, `lng`, `service_type`, `trucker_id` and, once posted, `created_at`. */
export const buildMatchingProviderIds = (request) => sql`(
  select coalesce(json_agg(p.user_id), '[]')
  from provider_profiles p, ${buildRequestRow(request)} r where ${isMatch(sql`p`, sql`r`)}
)`;

export const countCoveringProviders = (db, point) =>
  db.first(sql`
    select count(*) as providers from (
      select from provider_profiles p, ${buildRequestRow(point)} r where ${isCovered(sql`p`, sql`r`)}
      limit ${MAX_COVERAGE_COUNT}
    ) counted`);

/** The provider's profile if it matches the request, locked so that it goes on matching. */
export const lockMatchingProvider = (db, providerId, request) =>
  db.first(sql`
    select p.callout_fee_cents from provider_profiles p, ${buildRequestRow(request)} r
    where p.user_id = ${providerId} and ${isMatch(sql`p`, sql`r`)} is true
    for share of p`);
