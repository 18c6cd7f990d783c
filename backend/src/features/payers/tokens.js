import { timingSafeEqual } from "node:crypto";

import { seal } from "#src/features/accounts/seal";
import { hashToken } from "#src/features/accounts/sessions";
import { RETURN_PATHS } from "#src/features/payments/return-urls";

import { findLinkActor, findPayerActor } from "./payer-sql.js";

const ID_BYTES = 16;
const SIGNATURE_BYTES = 16;

const FINDERS_BY_KIND = { link: findLinkActor, payer: findPayerActor };

/** A token is its actor's id, signed. So none is stored, and each alert can carry the same one. */
export function signToken(config, { kind, id }) {
  const hexId = id.replaceAll("-", "");
  const signature = seal(config, `${kind} token`, hexId).subarray(0, SIGNATURE_BYTES);
  return `${kind}.${Buffer.concat([Buffer.from(hexId, "hex"), signature]).toString("base64url")}`;
}

export const isPaymentToken = (token) => /^(link|payer)\./.test(token);

/** Resolves to the actor of a link's or a payer's `token`, or to nothing. */
export async function authenticatePaymentToken({ db, clock, config }, token) {
  const [kind, payload] = token.split(".");
  const id = Buffer.from(payload, "base64url").toString("hex", 0, ID_BYTES);
  const expectedToken = signToken(config, { kind, id });
  if (!timingSafeEqual(hashToken(token), hashToken(expectedToken))) return null;
  return FINDERS_BY_KIND[kind](db, id, clock.now());
}

/** The token is the fragment, which a browser sends in no request line and no Referer. */
export const getPageUrl = (config, actor) =>
  `${config.publicUrl}${RETURN_PATHS.web}#${signToken(config, actor)}`;

/** The enclosure of an alert to a payer: its private link, for as long as that works. */
export async function buildPrivateLink({ db, clock, config }, { enclosure }) {
  const payer = await findPayerActor(db, enclosure.payer_id, clock.now());
  return payer && config.publicUrl ? { link: getPageUrl(config, payer) } : {};
}
