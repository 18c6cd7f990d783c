const ACCOUNT_KEY = "account";
const ACCOUNT_FORMAT = 1;

/**
 * Persists a sign-in: its token in the keychain, and its user in plain storage. A token with no user
 * is an orphan, left by an offline sign-out or a reinstall, and is kept only to be revoked. No method
 * rejects, so that a phone with failing storage can still sign in at each launch.
 */
export function createSavedSignIn({ tokenStore, storage }) {
  let isTokenSaved = false;
  let orphanToken = null;

  async function saveUser(user) {
    if (!isTokenSaved) return;
    const account = JSON.stringify({ version: ACCOUNT_FORMAT, user });
    await storage.setItem(ACCOUNT_KEY, account).catch(() => {});
  }

  async function clear() {
    isTokenSaved = false;
    orphanToken = null;
    await Promise.allSettled([storage.removeItem(ACCOUNT_KEY), tokenStore.clear()]);
  }

  async function removeUser(token) {
    isTokenSaved = false;
    orphanToken = token;
    // If both stayed, the next launch would be signed in.
    await storage.removeItem(ACCOUNT_KEY).catch(clear);
  }

  async function read() {
    const [token, account] = await Promise.all([tokenStore.read(), storage.getItem(ACCOUNT_KEY)]);
    const user = JSON.parse(account)?.user;
    isTokenSaved = Boolean(token && user?.id);
    if (isTokenSaved) return { token, user };

    await removeUser(token);
    return { token };
  }

  async function save({ token, user }) {
    // Clearing first means that no failure can leave one account's user beside another's token.
    await clear();
    await tokenStore.write(token);
    isTokenSaved = true;
    await saveUser(user);
  }

  return {
    /** Resolves to `{ token, user }`, with no `user` when signed out. */
    read: () => read().catch(() => ({ token: null })),
    save: (signIn) => save(signIn).catch(() => {}),
    saveUser,
    removeUser,
    async removeOrphanToken(token) {
      if (token === orphanToken) await clear();
    },
    clear,
  };
}
