import { RateLimiterMemory } from "rate-limiter-flexible";

import { tooMany } from "./errors.js";

/** A limit kept by this server alone. The function that it returns spends one point of a key. */
export function createRateLimit(config, { points, seconds }) {
  const limiter = new RateLimiterMemory({
    points: Math.ceil(points * config.rateLimitFactor),
    duration: seconds,
  });
  return (key) =>
    limiter.consume(key).catch(({ msBeforeNext }) => Promise.reject(tooMany(msBeforeNext / 1000)));
}
