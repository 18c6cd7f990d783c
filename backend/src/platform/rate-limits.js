import ipaddr from "ipaddr.js";
import { RateLimiterMemory } from "rate-limiter-flexible";

import { tooMany } from "./errors.js";

// Thousands of phones can share one carrier IP address.
const NETWORK_LIMIT = { points: 12_000, seconds: 60 };
// One subscriber can control a whole /56.
const IPV6_PREFIX_BYTES = 7;

/** Returns the rate limit key of `ip`: an IPv4 address, or the prefix of an IPv6 address. */
export function getNetwork(ip) {
  // `ip` can come from a proxy's header, and is undefined once the client has disconnected.
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, IPV6_PREFIX_BYTES).join(".");
}

/** A limit kept by this server alone. The function that it returns spends one point of a key. */
export function createRateLimit(config, { points, seconds }) {
  const limiter = new RateLimiterMemory({
    points: Math.ceil(points * config.rateLimitFactor),
    duration: seconds,
  });
  return (key) =>
    limiter.consume(key).catch(({ msBeforeNext }) => Promise.reject(tooMany(msBeforeNext / 1000)));
}

/** The returned function consumes one point of the network that sent `req`. */
export function createNetworkRateLimit(config) {
  const consumePoint = createRateLimit(config, NETWORK_LIMIT);
  return (req) => consumePoint(getNetwork(req.ip));
}
