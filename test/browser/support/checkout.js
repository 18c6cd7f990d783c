export const detailPath = ({ request }) => `/request/${request.id}`;
export const payPath = (job) => `${detailPath(job)}/pay?quote=${job.quote.id}`;

export async function fillCard(phone, { number, exp_month, exp_year, cvc, postal_code }) {
  await phone.enter("Card number", number);
  await phone.enter("Expiration", `${exp_month}/${exp_year}`);
  await phone.enter("Security code", cvc);
  await phone.enter("Billing ZIP", postal_code);
}

export async function saveCard(phone, card) {
  await phone.tapOn("Add a card");
  await fillCard(phone, card);
  await phone.tapOn("Save card");
  await phone.doesNotSee("Card number");
}

/** Gives the bank's page an `answer`, "Approve" or "Deny". The page returns to the app by itself. */
export async function answerBank(phone, answer) {
  const frame = phone.locator("iframe[title=Browser]");
  await frame.contentFrame().getByRole("button", { name: answer }).click();
  await frame.waitFor({ state: "detached" });
}

/** A route handler: the call reaches the server, and its response never reaches the phone. */
export async function loseResponse(route) {
  await route.fetch();
  await route.abort();
}
