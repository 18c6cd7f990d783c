import { accountStores } from "#src/state/account-stores";
import { useSession } from "#src/state/session";

import { createQueryClient, openQueryCache } from "./query-cache.js";
import { createSavedSignIn } from "./saved-sign-in.js";

/** Opens and closes everything on the phone that belongs to the signed-in account. */
export function createSession({ tokenStore, storage, camera, files }) {
  const saved = createSavedSignIn({ tokenStore, storage });
  let cache;
  let isBeingDeleted = false;

  async function open({ token, user }) {
    cache = await openQueryCache(storage, user.id);
    await Promise.all(accountStores.map((store) => store.open(storage, user.id)));
    useSession.setState({ token, user, queryClient: cache.queryClient });
  }

  function showSignedOut() {
    useSession.setState({ token: null, user: null, queryClient: createQueryClient() });
    for (const store of accountStores) store.close();
  }

  // Drafts outlast a sign-out, under their account's id, and go only with the account.
  const eraseDrafts = (userId) =>
    Promise.allSettled([
      ...accountStores.map((store) => store.erase(storage, userId)),
      camera.discardAll(userId),
    ]);

  async function close(clearSavedSignIn) {
    const deletedUser = isBeingDeleted && useSession.getState().user;
    isBeingDeleted = false;
    showSignedOut();
    await Promise.allSettled([clearSavedSignIn(), cache?.close(), files.clearCache()]);
    if (deletedUser) await eraseDrafts(deletedUser.id);
  }

  const end = () => close(saved.clear);

  return {
    async restore() {
      const signIn = await saved.read();
      if (signIn.user) return open(signIn).catch(showSignedOut);
      useSession.setState({ tokenToRevoke: signIn.token });
      showSignedOut();
      // The process may have been killed before the last sign-out cleared the cache.
      await files.clearCache();
    },
    async begin(signIn) {
      await saved.save(signIn);
      await open(signIn);
    },
    async updateUser(user) {
      // A response can arrive after its account has signed out.
      if (user.id !== useSession.getState().user?.id) return;
      useSession.setState({ user });
      await saved.saveUser(user);
    },
    /** For a token that the server no longer accepts. */
    end,
    signOut() {
      const { token } = useSession.getState();
      if (!token) return;
      useSession.setState({ tokenToRevoke: token });
      return close(() => saved.removeUser(token));
    },
    async deleteRevokedToken(token) {
      const { tokenToRevoke } = useSession.getState();
      if (token === tokenToRevoke) useSession.setState({ tokenToRevoke: null });
      await saved.removeOrphanToken(token);
    },
    /** If `deleteAccount` goes unanswered it may have worked, and the next 401 finishes this. */
    async endForGood(deleteAccount) {
      isBeingDeleted = true;
      try {
        await deleteAccount();
      } catch (error) {
        if (error.status !== 0) isBeingDeleted = false;
        throw error;
      }
      if (isBeingDeleted) await end();
    },
  };
}
