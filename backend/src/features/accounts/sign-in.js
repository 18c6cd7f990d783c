import { randomInt, timingSafeEqual } from "node:crypto";

import { CODE_LENGTH, CODE_MINUTES } from "@fourways/domain/schemas/accounts";
import { after, MINUTE } from "@fourways/domain/time";

import { transact } from "#src/platform/context";
import { invalid, ApiError } from "#src/platform/errors";
import { openChannels, sendTo } from "#src/platform/messengers";

import { findAccount, findOrCreateUser } from "./account-sql.js";
import { seal } from "./seal.js";
import { startSession } from "./sessions.js";
import { consumeGuessQuota, consumeSendQuota, resetGuessQuota } from "./sign-in-quotas.js";
import { countTry, deleteCode, replaceCode } from "./sign-in-sql.js";

const TRIES_FOR_EACH_CODE = 5;

const CHANNEL_CLOSED = {
  phone: "We can't send texts. Sign in with your email address.",
  email: "We can't send email. Sign in with your phone number.",
};
const WRONG_CODE = "That code isn't right. Use the newest one.";
const DEAD_CODE = "That code no longer works. Send a new one.";

/** Stores a new code for `address`, within its quotas, and resolves to the code. */
export async function createCode(context, { channel, address }, ip) {
  if (!openChannels(context).includes(channel)) {
    throw invalid({ [channel]: CHANNEL_CLOSED[channel] });
  }

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  await transact(context, async (tx) => {
    await consumeSendQuota(tx, { address, ip });
    const expiresAt = after(tx.clock.now(), CODE_MINUTES * MINUTE);
    await replaceCode(tx.db, seal(tx.config, address), seal(tx.config, address, code), expiresAt);
  });
  return code;
}

/** Never looks at accounts, so neither its response nor its timing can tell who has one. */
export async function sendCode(context, identity, ip) {
  const { channel } = identity;
  const code = await createCode(context, identity, ip);
  await sendTo(context, identity, {
    subject: "Your Fourways sign-in code",
    text: `Your Fourways code is ${code}. It works for ${CODE_MINUTES} minutes. Don't share it with anyone.`,
  }).catch((err) => {
    context.log.error({ err, channel }, "sign-in code not sent");
    throw new ApiError(
      503,
      "not_sent",
      "We couldn't send the code. Check what you typed and try again.",
    );
  });
}

/** Trades a code for a token. The first sign-in with an address creates its account. */
export async function redeemCode(context, identity, code, ip) {
  // A wrong code is returned and not thrown, so that the count of its try is committed.
  const { problem, ...signedIn } = await transact(context, async (tx) => {
    const problem = await consumeCode(tx, identity.address, code, ip);
    if (problem) return { problem };

    const { id } = await findOrCreateUser(tx.db, identity, tx.clock.now());
    return { token: await startSession(tx, id), user: await findAccount(tx.db, id) };
  });
  if (problem) throw invalid({ code: problem });
  return signedIn;
}

/** Resolves to an error message, or to null if `code` is valid. */
export async function consumeCode(tx, address, code, ip) {
  const addressHmac = seal(tx.config, address);
  const sent = await countTry(tx.db, addressHmac, TRIES_FOR_EACH_CODE, tx.clock.now());
  if (!sent) return DEAD_CODE;

  await consumeGuessQuota(tx, { address, ip });
  if (!timingSafeEqual(sent.code_hmac, seal(tx.config, address, code))) {
    return sent.tries < TRIES_FOR_EACH_CODE ? WRONG_CODE : DEAD_CODE;
  }
  await deleteCode(tx.db, addressHmac);
  await resetGuessQuota(tx, { address, ip });
  return null;
}
