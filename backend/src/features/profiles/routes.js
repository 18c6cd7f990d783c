import {
  alertsSchema,
  availabilitySchema,
  profileChangesSchema,
  profileSchema,
} from "@fourways/domain/schemas/accounts";

import { accountResponse } from "#src/features/accounts/responses";

import { saveProfile } from "./save-profile.js";

const profileChange = {
  method: "put",
  response: accountResponse,
  handle: (context, { actor, body }) => saveProfile(context, actor, body),
};

export const routes = [
  {
    ...profileChange,
    path: "/me/profile",
    summary: "Choose a role and save its profile. An optional field that is left out is kept",
    actors: ["newcomer", "trucker", "provider"],
    body: profileSchema,
  },
  {
    ...profileChange,
    method: "patch",
    path: "/me/profile",
    summary: "Change only the given fields of the profile",
    actors: ["trucker", "provider"],
    body: profileChangesSchema,
  },
  {
    ...profileChange,
    path: "/me/availability",
    summary: "Start or stop taking leads",
    actors: ["provider"],
    body: availabilitySchema,
  },
  {
    ...profileChange,
    path: "/me/alerts",
    summary: "Choose whether urgent news comes by text or email while the app is closed",
    actors: ["trucker", "provider"],
    body: alertsSchema,
  },
];
