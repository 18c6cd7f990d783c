import { pushTokenSchema, signInSchema } from "@fourways/domain/schemas/accounts";

import { openChannels } from "#src/platform/messengers";

import { findAccount } from "./account-sql.js";
import { accountResponse, configResponse, signInResponse } from "./responses.js";
import { updatePushToken } from "./session-sql.js";
import { signOut } from "./sessions.js";
import { redeemCode, sendCode } from "./sign-in.js";

export const routes = [
  {
    method: "get",
    path: "/config",
    summary: "How to sign in to this installation, and how to reach its operator",
    isPublic: true,
    response: configResponse,
    handle: (context) => ({
      sign_in_channels: openChannels(context),
      support_contact: context.config.supportContact,
    }),
  },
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
      if (body.code) return redeemCode(context, identity, body.code, req.ip);

      await sendCode(context, identity, req.ip);
      res.status(202);
      return { sent_to: identity.address };
    },
  },
  {
    method: "post",
    path: "/auth/sign-out",
    summary: "End this sign-in, and leave the account's others as they are",
    actors: ["newcomer", "trucker", "provider"],
    status: 204,
    handle: (context, { actor }) => signOut(context, actor),
  },
  {
    method: "get",
    path: "/me",
    summary: "The signed-in account",
    actors: ["newcomer", "trucker", "provider"],
    response: accountResponse,
    handle: ({ db }, { actor }) => findAccount(db, actor.id),
  },
  {
    method: "put",
    path: "/me/push-token",
    summary: "Record this installation's push token",
    actors: ["newcomer", "trucker", "provider"],
    body: pushTokenSchema,
    status: 204,
    async handle({ db }, { actor, body }) {
      await updatePushToken(db, actor, body.push_token);
    },
  },
];
