import { after, DAY, formatMinutes, HOUR, MINUTE, SECOND } from "@fourways/domain/time";

import { tooMany } from "#src/platform/errors";
import { getNetwork } from "#src/platform/rate-limits";

import { seal } from "./seal.js";
import { countUse, deleteQuotas } from "./sign-in-sql.js";

// For one phone number or email address, from one network.
const SEND_LIMITS = [
  { name: "daily sends", max: 10, period: DAY },
  { name: "burst sends", max: 5, period: 15 * MINUTE },
];
const GUESS_LIMITS = [
  { name: "daily guesses", max: 20, period: DAY },
  { name: "burst guesses", max: 15, period: HOUR },
];
// All networks together get this multiple, so that no single one can lock the owner out.
const ALL_NETWORKS_FACTOR = 3;
// To any address. Thousands of phones can share a carrier's IP address.
const NETWORK_SEND_LIMIT = { name: "network sends", max: 600, period: HOUR };

const getAddressQuotas = (config, limits, { address, ip }) =>
  limits.flatMap(({ name, max, period }) => [
    { key: seal(config, name, address), max: max * ALL_NETWORKS_FACTOR, period },
    { key: seal(config, name, address, getNetwork(ip)), max, period },
  ]);

/** Counts in the database, so that limits hold across servers. A 429 rolls the counts back. */
export async function consumeQuotas({ db, clock }, quotas, { factor = 1, message }) {
  const now = clock.now();
  for (const { key, max, period } of quotas) {
    const { used, resets_at } = await countUse(db, key, now, after(now, period));
    if (used <= Math.ceil(max * factor)) continue;

    const delay = resets_at - now;
    const minutes = formatMinutes(Math.ceil(delay / MINUTE));
    throw tooMany(delay / SECOND, `${message} Try again in ${minutes}.`);
  }
}

// In each of these, `attempt` is the sign-in `address` and the client's `ip`.

export function consumeSendQuota(tx, attempt) {
  const { config } = tx;
  const networkKey = seal(config, NETWORK_SEND_LIMIT.name, getNetwork(attempt.ip));
  return consumeQuotas(
    tx,
    [...getAddressQuotas(config, SEND_LIMITS, attempt), { ...NETWORK_SEND_LIMIT, key: networkKey }],
    { factor: config.rateLimitFactor, message: "Too many codes were asked for." },
  );
}

export const consumeGuessQuota = (tx, attempt) =>
  consumeQuotas(tx, getAddressQuotas(tx.config, GUESS_LIMITS, attempt), {
    message: "Too many wrong codes.",
  });

export function resetGuessQuota({ db, config }, attempt) {
  const keys = getAddressQuotas(config, GUESS_LIMITS, attempt).map(({ key }) => key);
  return deleteQuotas(db, keys);
}
