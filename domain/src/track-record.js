/** The share of on-time arrivals is shown once a provider has served this many drivers. */
export const MIN_DRIVERS_FOR_ON_TIME = 5;

// Each provider starts as if it had these ratings, so that one 5 does not outrank forty 4.8s.
const PRIOR = { count: 2, stars: 3 };

/** "42 drivers served · 93% on time". */
export function describeTrackRecord({ track_record, rating_count }) {
  const { drivers_served: count, on_time_percent } = track_record;
  if (count === 0) return rating_count === 0 ? "No jobs on Fourways yet" : "No track record yet";

  const served = `${count} ${count === 1 ? "driver" : "drivers"} served`;
  return on_time_percent === null ? served : `${served} · ${on_time_percent}% on time`;
}

/** The "Top rated" order, highest first. A provider with no counted rating scores 0. */
export function getRatingScore({ track_record: { rating_avg, rating_count } }) {
  if (rating_count === 0) return 0;
  return (rating_avg * rating_count + PRIOR.stars * PRIOR.count) / (rating_count + PRIOR.count);
}

export const isNewProvider = ({ rating_count, track_record }) =>
  rating_count === 0 && track_record.drivers_served === 0;
