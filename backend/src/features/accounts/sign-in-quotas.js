import { after, DAY, formatMinutes, HOUR, MINUTE, SECOND } from "@fourways/domain/time";

import { tooMany } from "#src/platform/errors";

import { seal } from "./seal.js";
import { countUse, deleteQuotas } from "./sign-in-sql.js";

const SENDS = [
  { name: "sends in a day", most: 20, period: DAY },
  { name: "sends in a row", most: 5, period: 15 * MINUTE },
];
const GUESSES = [
  { name: "guesses in a day", most: 30, period: DAY },
  { name: "guesses in a row", most: 15, period: HOUR },
];
// Thousands of phones can share one carrier address.
const SENDS_BY_NETWORK = [{ name: "sends by network", most: 600, period: HOUR }];

/** These are counted in the database, so they hold across servers. A refusal rolls its count back. */
async function spend({ db, clock, config }, quotas, subject, { factor = 1, excess }) {
  const now = clock.now();
  for (const { name, most, period } of quotas) {
    const key = seal(config, name, subject);
    const { used, resets_at } = await countUse(db, key, now, after(now, period));
    if (used <= Math.ceil(most * factor)) continue;

    const wait = resets_at - now;
    const minutes = formatMinutes(Math.ceil(wait / MINUTE));
    throw tooMany(wait / SECOND, `Too many ${excess}. Try again in ${minutes}.`);
  }
}

export async function spendSend(tx, address, network) {
  const terms = { factor: tx.config.rateLimitFactor, excess: "codes were asked for" };
  await spend(tx, SENDS, address, terms);
  await spend(tx, SENDS_BY_NETWORK, network, terms);
}

export const spendGuess = (tx, address) => spend(tx, GUESSES, address, { excess: "wrong codes" });

export const forgiveGuesses = ({ db, config }, address) =>
  deleteQuotas(
    db,
    GUESSES.map(({ name }) => seal(config, name, address)),
  );
