import { pushTokenSchema } from "@fourways/domain/schemas/accounts";

import { openChannels } from "#src/platform/messengers";

import { findAccount } from "./account-sql.js";
import { accountResponse, configResponse, sessionsResponse } from "./responses.js";
import { updatePushToken } from "./session-sql.js";
import { listSessions, signOut, signOutOthers } from "./sessions.js";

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
      terms_url: context.config.termsUrl,
      privacy_url: context.config.privacyUrl,
      payment_links: Boolean(context.config.publicUrl),
    }),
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
    method: "post",
    path: "/auth/sign-out-others",
    summary: "End every sign-in of the account but this one",
    actors: ["newcomer", "trucker", "provider"],
    status: 204,
    handle: (context, { actor }) => signOutOthers(context, actor),
  },
  {
    method: "get",
    path: "/me/sessions",
    summary: "The account's signed-in phones: this one, then the 99 that were used last",
    actors: ["newcomer", "trucker", "provider"],
    response: sessionsResponse,
    handle: (context, { actor }) => listSessions(context, actor),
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
