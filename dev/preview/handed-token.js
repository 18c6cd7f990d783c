const address = new URL(window.location);

/** `?token=` in the address signs in without a code, for the one-tap logins and the tests. */
export const handedToken = address.searchParams.get("token");

// It is used once, so that a reload keeps whoever is signed in by then.
address.searchParams.delete("token");
window.history.replaceState(null, "", address);
