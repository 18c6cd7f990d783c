import { accountStores } from "#src/state/account-stores";
import { useSession } from "#src/state/session";

import { createQueryClient, openQueryCache } from "./query-cache.js";
import { createSavedSignIn } from "./saved-sign-in.js";

const ACCOUNT_KEY_PREFIX = /^[0-9a-f-]{36}(?=\/)/;

/** Opens and closes everything on the phone that belongs to the signed-in account. */
export function createSession({ tokenStore, storage, camera, files }) {
  const saved = createSavedSignIn({ tokenStore, storage });
  let cache;

  async function open({ token, user }) {
    cache = await openQueryCache(storage, user.id);
    await Promise.all(accountStores.map((store) => store.open(storage, user.id)));
    useSession.setState({ token, user, queryClient: cache.queryClient });
  }

  function showSignedOut() {
    useSession.setState({ token: null, user: null, queryClient: createQueryClient() });
    for (const store of accountStores) store.close();
  }

  const listKeys = () => storage.getAllKeys().catch(() => []);

  // Drafts outlast a sign-out, under their account's id, and go only with the account.
  async function eraseDrafts(userId) {
    const keys = (await listKeys()).filter((key) => key.startsWith(`${userId}/`));
    await Promise.allSettled([
      ...keys.map((key) => storage.removeItem(key)),
      camera.discardAll(userId),
    ]);
  }

  async function queueDeletionChecks() {
    const userIds = new Set(
      (await listKeys()).flatMap((key) => key.match(ACCOUNT_KEY_PREFIX) ?? []),
    );
    userIds.delete(useSession.getState().user?.id);
    useSession.setState({ signedOutUserIds: [...userIds] });
  }

  async function close(clearSavedSignIn) {
    showSignedOut();
    await Promise.allSettled([clearSavedSignIn(), cache?.close(), files.clearCache()]);
    await queueDeletionChecks();
  }

  const end = () => close(saved.clear);

  return {
    async restore() {
      const signIn = await saved.read();
      if (signIn.user) {
        await open(signIn).catch(showSignedOut);
      } else {
        useSession.setState({ tokenToRevoke: signIn.token });
        showSignedOut();
        // The process may have been killed before the last sign-out cleared the cache.
        await files.clearCache();
      }
      await queueDeletionChecks();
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
    /** If the response to `deleteAccount` is lost, the deletion check after the next 401 erases. */
    async endForGood(deleteAccount) {
      const { user } = useSession.getState();
      await deleteAccount();
      if (useSession.getState().user?.id === user.id) await end();
      await eraseDrafts(user.id);
    },
    async finishDeletionCheck(userId, isDeleted) {
      useSession.setState(({ signedOutUserIds }) => ({
        signedOutUserIds: signedOutUserIds.filter((id) => id !== userId),
      }));
      if (isDeleted) await eraseDrafts(userId);
    },
  };
}
