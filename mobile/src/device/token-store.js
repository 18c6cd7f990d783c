import * as Keychain from "react-native-keychain";

const ENTRY = { service: "fourways.session" };

// No prompt for a fingerprint in gloves, and no copy in a backup or on another phone.
const PROTECTION = {
  accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
};

/** The token store port. `read` resolves to null when there is no token; any call can reject. */
export const tokenStore = {
  read: async () => (await Keychain.getGenericPassword(ENTRY)).password ?? null,
  write: (token) => Keychain.setGenericPassword("session", token, { ...ENTRY, ...PROTECTION }),
  clear: () => Keychain.resetGenericPassword(ENTRY),
};
