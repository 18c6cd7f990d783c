import { accountStores } from "#src/state/account-stores";
import { useSession } from "#src/state/session";

import { createQueryClient, openQueryCache } from "./query-cache.js";
import { createSavedSignIn } from "./saved-sign-in.js";

/** Opens and closes everything on the phone that belongs to the signed-in account. */
export function createSession({ tokenStore, storage }) {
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

  async function end() {
    showSignedOut();
    await Promise.allSettled([saved.clear(), cache?.close()]);
  }

  return {
    async restore() {
      const signIn = await saved.read();
      if (signIn) await open(signIn).catch(showSignedOut);
      else showSignedOut();
    },
    async begin(signIn) {
      await saved.save(signIn);
      await open(signIn);
    },
    async updateUser(user) {
      // A reply can arrive after its account has signed out.
      if (user.id !== useSession.getState().user?.id) return;
      useSession.setState({ user });
      await saved.saveUser(user);
    },
    end,
  };
}
