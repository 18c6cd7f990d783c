import { SECOND } from "@fourways/domain/time";

const TIMEOUT = 15 * SECOND;

/**
 * Trades a card for the processor's token, at the `url` that our server named. The card goes
 * nowhere else, and our bearer token does not go with it. Fit this file to your processor.
 */
export async function postCard(url, { number, exp_month, exp_year, cvc, postal_code }) {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), TIMEOUT);

  let response;
  try {
    response = await fetch(url, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ number, exp_month, exp_year, cvc, postal_code }),
      signal: deadline.signal,
    });
    if (response.ok) return (await response.json()).token;
  } catch {
    throw new Error("The card wasn't saved. Check your signal and try again.");
  } finally {
    clearTimeout(timer);
  }
  throw new Error(
    response.status < 500
      ? "That card wasn't accepted. Check the details, or use another."
      : "Cards can't be saved right now. Try again in a moment.",
  );
}
