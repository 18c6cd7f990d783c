import { create } from "zustand";

/** Who is signed in, and the query cache that is theirs alone. `services/session` writes it. */
export const useSession = create(() => ({
  token: null,
  user: null,
  queryClient: null,
  // A signed-out token that the server still accepts.
  tokenToRevoke: null,
  // Accounts that left drafts on this phone, and may have been deleted since.
  signedOutUserIds: [],
}));
