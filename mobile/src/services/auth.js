/**
 * The auth port. A `contact` is `{ phone }` or `{ email }`; `requestCode` has a code sent to it, and
 * `signIn` trades that code for `{ token, user }`. `signOut` revokes a token.
 */
export const createAuth = (api, deviceName) => ({
  requestCode: (contact) => api.post("/auth/sign-in", contact),
  signIn: (contact, code) =>
    api.post("/auth/sign-in", { ...contact, code, device_name: deviceName }),
  signOut: (token) => api.post("/auth/sign-out", undefined, { token }),
});
