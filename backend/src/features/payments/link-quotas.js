import { DAY } from "@fourways/domain/time";

import { seal } from "#src/features/accounts/seal";
import { consumeQuotas } from "#src/features/accounts/sign-in-quotas";

// A payment link needs no account, so these bound what a stranger can do with one, as in testing cards.
const DAILY_QUOTAS = {
  links: { max: 5, message: "This request has had too many links." },
  payers: { max: 10, message: "This link was used too many times." },
  cardEntries: { max: 15, message: "Too many cards were tried." },
  cards: { max: 6, message: "Too many cards were tried." },
  holds: { max: 30, message: "Too many payments were tried." },
};

/** Counts one use of the quota `name` by `subjectId`, and throws a 429 past its limit. */
export function consumeLinkQuota(context, name, subjectId) {
  const { config } = context;
  const { max, message } = DAILY_QUOTAS[name];
  const quota = { key: seal(config, "payment link", name, subjectId), max, period: DAY };
  return consumeQuotas(context, [quota], { factor: config.rateLimitFactor, message });
}

/** A link's payers share each quota, until one has booked and gets its own. Accounts have none. */
export async function consumePayerQuota(context, name, actor) {
  if (actor.kind !== "payer") return;
  await consumeLinkQuota(context, name, actor.has_booked ? actor.id : actor.link_id);
}
