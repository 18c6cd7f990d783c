import { NAME_LENGTH } from "@fourways/domain/limits";

const truncateName = (name) => [...name].slice(0, NAME_LENGTH.max).join("");

/**
 * The auth port. A `contact` is `{ phone }` or `{ email }`; `requestCode` has a code sent to it, and
 * `signIn` trades that code for `{ token, user }`. `signOut` revokes a token.
 */
export const createAuth = (api, deviceName) => ({
  requestCode: (contact) => api.post("/auth/sign-in", contact),
  signIn: (contact, code) =>
    api.post("/auth/sign-in", {
      ...contact,
      code,
      device_name: deviceName && truncateName(deviceName),
    }),
  signOut: (token) => api.post("/auth/sign-out", undefined, { token }),
});
