import assert from "node:assert/strict";

import { TEST_CARDS } from "@fourways/dev/test-cards";

import { accept, addCard } from "#test/support/jobs";

export async function stopAtBankCheck(fixture) {
  await addCard(fixture.trucker, TEST_CARDS.bankCheck);
  await assert.rejects(accept(fixture), { code: "action_required" });
}

export async function loseHold({ world, request }) {
  await world.processor.void({ ref: request.payment.id });
  // The first sweep reads the change, and the second looks the hold up.
  await world.sweep();
  await world.sweep();
}

export async function chargeBack({ world, request }) {
  await world.processor.books.chargeBack(request.payment.id, request.payment.amount_cents);
  await world.sweep();
}

export const failHostedEntry = ({ world }) =>
  world.processor.faults.add("startHostedEntry", "fail");
