import { MAX_COVERAGE_COUNT } from "@fourways/domain/limits";

import { sql } from "#src/platform/database";

/** For a query that has a provider profile `p` and a request `r`. */
export const milesFromBase = sql`miles_between(p.base_lat, p.base_lng, r.lat, r.lng)`;
const providerCovers = sql`p.available and p.coverage @> r.spot and ${milesFromBase} <= p.radius_miles`;
export const providerMatches = sql`(${providerCovers} and r.service_type = any (p.service_types))`;

const requestAt = ({ lat, lng, service_type }) => sql`(
  select ${lat}::float8 as lat, ${lng}::float8 as lng, box(point(${lng}, ${lat})) as spot,
    ${service_type}::text as service_type
)`;

export async function findMatchingProviderIds(db, request) {
  const { ids } = await db.first(sql`
    select coalesce(json_agg(p.user_id), '[]') as ids
    from provider_profiles p, ${requestAt(request)} r where ${providerMatches}`);
  return ids;
}

export const countCoveringProviders = (db, point) =>
  db.first(sql`
    select count(*) as providers from (
      select from provider_profiles p, ${requestAt(point)} r where ${providerCovers}
      limit ${MAX_COVERAGE_COUNT}
    ) counted`);

/** The provider's profile if it matches the request, locked so that it goes on matching. */
export const lockMatchingProvider = (db, providerId, request) =>
  db.first(sql`
    select p.business_name, p.callout_fee_cents, p.rating_avg, p.rating_count
    from provider_profiles p, ${requestAt(request)} r
    where p.user_id = ${providerId} and ${providerMatches} is true
    for share of p`);
