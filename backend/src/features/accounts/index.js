import { profileSchema } from "@fourways/domain/schemas/accounts";

import { findAccount } from "./account-sql.js";
import { saveProfile } from "./save-profile.js";

export const accounts = {
  routes: [
    {
      method: "get",
      path: "/me",
      summary: "The signed-in account",
      access: "signed_in",
      handle: ({ db }, { user }) => findAccount(db, user.id),
    },
    {
      method: "put",
      path: "/me/profile",
      summary: "Choose a role and save its profile",
      access: "signed_in",
      body: profileSchema,
      handle: (context, { user, body }) => saveProfile(context, user, body),
    },
  ],
};
