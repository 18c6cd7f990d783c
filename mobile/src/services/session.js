import { accountStores } from "#src/state/account-stores";
import { useSession } from "#src/state/session";

import { createQueryClient, openQueryCache } from "./query-cache.js";

const ACCOUNT_KEY = "account";
const ACCOUNT_FORMAT = 1;

/** Opens and closes everything on the phone that belongs to the signed-in account. */
export function createSession({ tokenStore, storage }) {
  let cache;

  const saveAccount = (user) =>
    storage.setItem(ACCOUNT_KEY, JSON.stringify({ version: ACCOUNT_FORMAT, user }));

  async function open(token, user) {
    cache = await openQueryCache(storage, user.id);
    await Promise.all(accountStores.map((store) => store.open(storage, user.id)));
    useSession.setState({ token, user, queryClient: cache.queryClient });
  }

  function showSignedOut() {
    useSession.setState({ token: null, user: null, queryClient: createQueryClient() });
  }

  return {
    async restore() {
      const [token, account] = await Promise.all([tokenStore.read(), storage.getItem(ACCOUNT_KEY)]);
      if (token && account) await open(token, JSON.parse(account).user);
      else showSignedOut();
    },
    async begin({ token, user }) {
      await tokenStore.write(token);
      await saveAccount(user);
      await open(token, user);
    },
    async updateUser(user) {
      useSession.setState({ user });
      await saveAccount(user);
    },
    async end() {
      showSignedOut();
      for (const store of accountStores) store.close();
      await Promise.all([cache?.close(), tokenStore.clear(), storage.removeItem(ACCOUNT_KEY)]);
    },
  };
}
