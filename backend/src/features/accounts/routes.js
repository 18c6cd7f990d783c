import {
  alertsSchema,
  availabilitySchema,
  profileSchema,
  pushTokenSchema,
  signInSchema,
} from "@fourways/domain/schemas/accounts";

import { openChannels } from "#src/platform/messengers";

import { findAccount } from "./account-sql.js";
import { deleteAccount, previewDeletion } from "./delete-account.js";
import { accountResponse, configResponse, deletionResponse, signInResponse } from "./responses.js";
import { saveProfile } from "./save-profile.js";
import { updatePushToken } from "./session-sql.js";
import { signOut } from "./sessions.js";
import { redeemCode, sendCode } from "./sign-in.js";

const profileChange = {
  method: "put",
  response: accountResponse,
  handle: (context, { user, body }) => saveProfile(context, user, body),
};

export const routes = [
  {
    method: "get",
    path: "/config",
    summary: "How to sign in to this installation, and how to reach its operator",
    access: "anyone",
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
    access: "anyone",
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
    access: "signed_in",
    status: 204,
    handle: (context, { user }) => signOut(context, user),
  },
  {
    method: "get",
    path: "/me",
    summary: "The signed-in account",
    access: "signed_in",
    response: accountResponse,
    handle: ({ db }, { user }) => findAccount(db, user.id),
  },
  {
    ...profileChange,
    path: "/me/profile",
    summary: "Choose a role and save its profile. An optional field that is left out is kept",
    access: "signed_in",
    body: profileSchema,
  },
  {
    ...profileChange,
    path: "/me/availability",
    summary: "Start or stop taking leads",
    access: "provider",
    body: availabilitySchema,
  },
  {
    ...profileChange,
    path: "/me/alerts",
    summary: "Choose whether urgent news comes by text or email while the app is closed",
    access: "either_role",
    body: alertsSchema,
  },
  {
    method: "put",
    path: "/me/push-token",
    summary: "Record this installation's push token",
    access: "signed_in",
    body: pushTokenSchema,
    status: 204,
    async handle({ db }, { user, body }) {
      await updatePushToken(db, user, body.push_token);
    },
  },
  {
    method: "get",
    path: "/me/deletion",
    summary: "What deleting the account would end, and what it would leave unsettled",
    access: "signed_in",
    response: deletionResponse,
    handle: (context, { user }) => previewDeletion(context, user),
  },
  {
    method: "delete",
    path: "/me",
    summary: "Delete the account, unless it has a job under way",
    access: "signed_in",
    status: 204,
    handle: (context, { user }) => deleteAccount(context, user),
  },
];
