import { advanceTo } from "#test/support/jobs";
import { acceptAsPayer, createPayer, shareLink } from "#test/support/payers";

import { createQuotedRequest } from "./setup.js";

export async function addLink(fixture) {
  fixture.link = await shareLink(fixture.world, fixture);
}

export const addPayer = (card) => async (fixture) => {
  await addLink(fixture);
  const { display_name } = fixture.data.trucker;
  const longNames = display_name?.length > 40 && { name: display_name, company: display_name };
  fixture.payer = await createPayer(fixture.world, fixture, { card, ...longNames });
};

/** Returns a setup function that has a payer book a job on `card`, and advances it to `status`. */
export const bookAsCompany = (status, card) => async (fixture) => {
  await createQuotedRequest(fixture);
  await addPayer(card)(fixture);
  fixture.request = await acceptAsPayer(fixture);
  await advanceTo(fixture, status);
};
