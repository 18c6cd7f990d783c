const ACCOUNT_KEY = "account";
const ACCOUNT_FORMAT = 1;

/**
 * A sign-in that outlasts the app: its token in the keychain, and its user in plain storage. It
 * counts only with both, since a keychain outlives a reinstall. Nothing here rejects: on a phone
 * that cannot keep a sign-in, a person signs in at each start and can still get help.
 */
export function createSavedSignIn({ tokenStore, storage }) {
  let isTokenSaved = false;

  async function saveUser(user) {
    if (!isTokenSaved) return;
    const account = JSON.stringify({ version: ACCOUNT_FORMAT, user });
    await storage.setItem(ACCOUNT_KEY, account).catch(() => {});
  }

  async function clear() {
    isTokenSaved = false;
    await Promise.allSettled([storage.removeItem(ACCOUNT_KEY), tokenStore.clear()]);
  }

  async function read() {
    const [token, account] = await Promise.all([tokenStore.read(), storage.getItem(ACCOUNT_KEY)]);
    const user = JSON.parse(account)?.user;
    isTokenSaved = Boolean(token && user?.id);
    return isTokenSaved ? { token, user } : clear();
  }

  async function save({ token, user }) {
    // Clearing first means that no failure can leave one account's user beside another's token.
    await clear();
    await tokenStore.write(token);
    isTokenSaved = true;
    await saveUser(user);
  }

  return {
    read: () => read().catch(() => {}),
    save: (signIn) => save(signIn).catch(() => {}),
    saveUser,
    clear,
  };
}
