import { signInSchema } from "@fourways/domain/schemas/accounts";

import { signInResponse } from "#src/features/accounts/responses";
import { sendCode } from "#src/features/accounts/sign-in";

import { redeemCode } from "./redeem-code.js";

export const routes = [
  {
    method: "post",
    path: "/auth/sign-in",
    summary: "Send a code to a phone or an email address, or trade that code for a token",
    isPublic: true,
    body: signInSchema,
    response: signInResponse,
    otherStatus: 202,
    async handle(context, { body, req, res }) {
      const channel = body.phone ? "phone" : "email";
      const identity = { channel, address: body[channel] };
      if (body.code) return redeemCode(context, identity, body, req.ip);

      await sendCode(context, identity, req.ip);
      res.status(202);
      return { sent_to: identity.address };
    },
  },
];
