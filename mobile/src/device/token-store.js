import * as Keychain from "react-native-keychain";

const ENTRY = { service: "fourways.session" };

export const tokenStore = {
  read: async () => (await Keychain.getGenericPassword(ENTRY)).password ?? null,
  write: (token) => Keychain.setGenericPassword("session", token, ENTRY),
  clear: () => Keychain.resetGenericPassword(ENTRY),
};
