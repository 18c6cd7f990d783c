import { randomInt, timingSafeEqual } from "node:crypto";

import { CODE_LENGTH, CODE_MINUTES } from "@fourways/domain/schemas/accounts";
import { after, MINUTE } from "@fourways/domain/time";

import { transact } from "#src/platform/context";
import { invalid, ApiError } from "#src/platform/errors";
import { isPermanentRefusal, openChannels, sendTo } from "#src/platform/messengers";

import { seal } from "./seal.js";
import { consumeGuessQuota, consumeSendQuota, resetGuessQuota } from "./sign-in-quotas.js";
import { countTry, deleteCodes, insertCode } from "./sign-in-sql.js";

// On a weak signal, the first code can arrive after a second was requested.
const CODE_LIMITS = { maxLiveCodes: 3, maxSharedTries: 5 };

const CHANNEL_CLOSED = {
  phone: "We can't send texts. Sign in with your email address.",
  email: "We can't send email. Sign in with your phone number.",
};
const WRONG_CODE = "That code isn't right. Check it and try again.";
const TEXTS_BLOCKED =
  "We can't text this number. If you once replied STOP to us, reply START to that same text, then try again.";
const DEAD_CODE = "That code no longer works. Send a new one.";

/** Stores a new code for `address`, within its quotas, and resolves to the code. */
export async function createCode(context, { channel, address }, ip) {
  if (!openChannels(context).includes(channel)) {
    throw invalid({ [channel]: CHANNEL_CLOSED[channel] });
  }

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  await transact(context, async (tx) => {
    await consumeSendQuota(tx, { address, ip });
    const now = tx.clock.now();
    const row = {
      address_hmac: seal(tx.config, address),
      code_hmac: seal(tx.config, address, code),
      expires_at: after(now, CODE_MINUTES * MINUTE),
    };
    await insertCode(tx.db, row, CODE_LIMITS, now);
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
    if (channel === "phone" && isPermanentRefusal(err)) throw invalid({ phone: TEXTS_BLOCKED });
    throw new ApiError(
      503,
      "not_sent",
      "We couldn't send the code. Check what you typed and try again.",
    );
  });
}

/** Resolves to an error message, or to null if `code` is valid. */
export async function consumeCode(tx, address, code, ip) {
  const addressHmac = seal(tx.config, address);
  const liveCodes = await countTry(tx.db, addressHmac, CODE_LIMITS.maxSharedTries, tx.clock.now());
  if (liveCodes.length === 0) return DEAD_CODE;

  await consumeGuessQuota(tx, { address, ip });
  const codeHmac = seal(tx.config, address, code);
  if (!liveCodes.some(({ code_hmac }) => timingSafeEqual(code_hmac, codeHmac))) {
    return liveCodes[0].tries < CODE_LIMITS.maxSharedTries ? WRONG_CODE : DEAD_CODE;
  }
  await deleteCodes(tx.db, addressHmac);
  await resetGuessQuota(tx, { address, ip });
  return null;
}
