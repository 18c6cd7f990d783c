import { postCard } from "@fourways/mobile/services/post-card";
import { shallow } from "zustand/shallow";

import { api } from "#pay/api.js";
import { getToken, returnedCardToken, session } from "#pay/session.js";

// In each function, `call` is the `{ path, body }` of a route that places a hold.

const UNFINISHED_BANK_CHECK =
  "Your bank's check wasn't finished, so nothing was charged. Try again.";

// A retry with the same card must name the same saved one, so that it continues the same attempt.
let lastSaved = null;

/** Leaves for a processor's page. The promise never settles, so the button stays busy. */
function redirectToProcessor(url, interruptedPayment) {
  session.setState({ interruptedPayment });
  location.assign(url);
  return new Promise(() => {});
}

/** The same bank check twice means that it was left undone. */
async function sendCall({ path, body, actionUrl }) {
  try {
    await api.post(path, { ...body, return_to: "web" });
  } catch (error) {
    if (error.code !== "action_required") throw error;
    if (error.action_url === actionUrl) throw new Error(UNFINISHED_BANK_CHECK);
    await redirectToProcessor(error.action_url, { path, body, actionUrl: error.action_url });
  }
}

export const payWithSavedCard = ({ path, body }, method) =>
  sendCall({ path, body: { ...body, payment_method_id: method.id } });

export async function payWithTypedCard(call, card) {
  const key = { ...card, payerToken: getToken() };
  if (!shallow(key, lastSaved?.key)) {
    const { url } = await api.post("/payment-methods/entry");
    const method = await api.post("/payment-methods", { token: await postCard(url, card) });
    lastSaved = { key, method };
  }
  await payWithSavedCard(call, lastSaved.method);
  lastSaved = null;
}

export async function payOnHostedPage(call) {
  const { url } = await api.post("/payment-methods/hosted-entry", { return_to: "web" });
  await redirectToProcessor(url, call);
}

/** Continues the payment that left for a processor's page. */
export async function resumePayment(call, { isBankCheckOpen }) {
  if (call.actionUrl) {
    // Repeating the call after its attempt has expired would place a hold that nobody asked for.
    if (!isBankCheckOpen) throw new Error(UNFINISHED_BANK_CHECK);
    return sendCall(call);
  }
  if (!returnedCardToken) throw new Error("No card was entered, so nothing was charged.");
  return payWithSavedCard(call, await api.post("/payment-methods", { token: returnedCardToken }));
}
