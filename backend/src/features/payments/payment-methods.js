import { MAX_PAYMENT_METHODS } from "@fourways/domain/schemas/payments";

import { publishAccountChange } from "#src/features/accounts/account-events";
import { conflict, invalid, notFound } from "#src/platform/errors";
import { sweepRows } from "#src/platform/sweeps";

import { consumePayerQuota } from "./link-quotas.js";
import {
  deleteRemovedMethod,
  findUnusedRemovedMethod,
  findUnusedRemovedMethods,
  markDuplicatesRemoved,
  markMethodRemoved,
  markMethodSelected,
  selectMethods,
  upsertMethod,
} from "./method-sql.js";
import { askProcessor, needProcessor, UNKNOWN } from "./processor.js";
import { getReturnUrl } from "./return-urls.js";

const METHODS_BY_ENTRY_MODE = { form: "startCardEntry", hosted: "startHostedEntry" };
export const ENTRY_MODES = Object.keys(METHODS_BY_ENTRY_MODE);

export const listEntryModes = ({ processor }) =>
  ENTRY_MODES.filter((mode) => processor[METHODS_BY_ENTRY_MODE[mode]]);

export const listPaymentMethods = async (context, user) => ({
  items: await selectMethods(context.db, user.id),
  next: null,
  entry_modes: listEntryModes(context),
});

/** Resolves to `{ url }`: where the `form` mode posts a card, or the page that `hosted` opens. */
export async function startCardEntry(context, user, mode, returnTo) {
  const method = METHODS_BY_ENTRY_MODE[mode];
  if (!context.processor[method]) {
    throw conflict("entry_mode_unavailable", "Cards can't be added this way. Update the app.");
  }
  const returnUrl = getReturnUrl(context.config, returnTo);
  await consumePayerQuota(context, "cardEntries", user);
  return needProcessor(context, method, { userId: user.id, ...(returnUrl && { returnUrl }) });
}

export async function savePaymentMethod(context, user, token) {
  const { db, clock, config } = context;
  const saved = await selectMethods(db, user.id);
  if (saved.length >= MAX_PAYMENT_METHODS * config.rateLimitFactor) {
    throw invalid({ token: `You have ${saved.length} saved cards. Remove one to add another.` });
  }

  await consumePayerQuota(context, "cards", user);
  const card = await needProcessor(context, "saveMethod", { userId: user.id, token });
  if (!card) throw invalid({ token: "That card couldn't be saved. Enter it again." });
  const method = await upsertMethod(db, user.id, card, clock.now());
  await markDuplicatesRemoved(db, method.id, clock.now());
  publishAccountChange(context, [user.id], "cards");
  return method;
}

export async function selectPaymentMethod(context, user, id) {
  const method = await markMethodSelected(context.db, user.id, id);
  if (!method) throw notFound("card");
  publishAccountChange(context, [user.id], "cards");
  return method;
}

export async function removePaymentMethod(context, user, id) {
  const { db, clock } = context;
  if (!(await markMethodRemoved(db, user.id, id, clock.now()))) throw notFound("card");
  publishAccountChange(context, [user.id], "cards");

  const unused = await findUnusedRemovedMethod(db, id);
  if (unused) await removeFromProcessor(context, unused);
}

export const sweepRemovedMethods = (context) =>
  sweepRows(
    context,
    (page) => findUnusedRemovedMethods(context.db, page),
    (method) => removeFromProcessor(context, method),
  );

async function removeFromProcessor(context, method) {
  const answer = await askProcessor(context, "removeMethod", { methodRef: method.method_ref });
  if (answer !== UNKNOWN) await deleteRemovedMethod(context.db, method.id);
}
