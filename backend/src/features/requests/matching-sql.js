import { MAX_COVERAGE_COUNT } from "@fourways/domain/limits";

import { sql } from "#src/platform/database";

// `profile` and `request` are the SQL aliases of a provider_profiles and a service_requests row.

export const buildDistance = (profile, request) =>
  sql`miles_between(${profile}.base_lat, ${profile}.base_lng, ${request}.lat, ${request}.lng)`;

const isCovered = (profile, request) => sql`
  ${profile}.available and ${profile}.coverage @> ${request}.spot
  and ${buildDistance(profile, request)} <= ${profile}.radius_miles`;

export const isMatch = (profile, request) =>
  sql`(${isCovered(profile, request)} and ${request}.service_type = any (${profile}.service_types))`;

const buildRequestRow = ({ lat, lng, service_type }) => sql`(
  select ${lat}::float8 as lat, ${lng}::float8 as lng, box(point(${lng}, ${lat})) as spot,
    ${service_type}::text as service_type
)`;

/** `request` is an object with `lat`, `lng` and `service_type`. */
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
