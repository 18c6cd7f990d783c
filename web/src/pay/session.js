import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

const EMPTY_SESSION = {
  linkToken: null,
  payerToken: null,
  // What `payerToken` was issued for.
  payerDetails: null,
  // The payment that left for a processor's page, as `{ path, body, actionUrl? }`.
  interruptedPayment: null,
};

/** Kept for this tab only: it outlives a trip to the processor, but not a shared desk's next user. */
export const session = createStore(
  persist(() => EMPTY_SESSION, {
    name: "fourways-pay",
    version: 1,
    storage: createJSONStorage(() => sessionStorage),
  }),
);

/** The `interruptedPayment` of an earlier page load. A later one has yet to leave this page. */
export const returnedPayment = session.getState().interruptedPayment;

/** The card token with which the processor's hosted page returned, if it did. */
export const returnedCardToken = new URLSearchParams(location.search).get("token");

/** Leaves only the link's token in the address bar, so that a forwarded address spends no card. */
export function readTokenFromUrl() {
  const token = location.hash.slice(1);
  const { linkToken, payerToken } = session.getState();
  if (token && ![linkToken, payerToken].includes(token)) {
    const key = token.startsWith("payer.") ? "payerToken" : "linkToken";
    session.setState({ ...EMPTY_SESSION, [key]: token });
  }
  const url = new URL(location.pathname, location.origin);
  url.hash = session.getState().linkToken ?? "";
  history.replaceState(null, "", url);
}

export function getToken() {
  const { payerToken, linkToken } = session.getState();
  return payerToken ?? linkToken;
}

export function dropPayerToken(endedToken) {
  if (endedToken === session.getState().payerToken) session.setState({ payerToken: null });
}
