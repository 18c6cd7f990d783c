export const createAuth = (api) => ({
  requestCode: (contact) => api.post("/auth/sign-in", contact),
  signIn: (contact, code) => api.post("/auth/sign-in", { ...contact, code }),
  signOut: () => api.post("/auth/sign-out"),
});
