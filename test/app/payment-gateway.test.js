import { TEST_CARDS } from "@fourways/dev/test-cards";
import { createApiClient } from "@fourways/mobile/services/api-client";
import { createPaymentGateway } from "@fourways/mobile/services/payment-gateway";

import { getApi } from "./support/phone.js";
import { createQuote, createTowRequest } from "./support/requests.js";

let gateway, request, quote;
beforeEach(async () => {
  const { token } = getApi("trucker");
  gateway = createPaymentGateway(
    createApiClient({ baseUrl: process.env.API_URL, getToken: () => token }),
  );
  request = await createTowRequest();
  quote = await createQuote(request, 25_000);
});

const fetchRequest = () => getApi("trucker").get(`/requests/${request.id}`);

async function createCardChoice({ token }) {
  const { id } = await getApi("trucker").post("/payment-methods", { token });
  return { payment_method_id: id };
}

async function completeJob() {
  for (const status of ["en_route", "on_site", "completed"]) {
    await getApi("provider").post(`/requests/${request.id}/status`, { status });
  }
}

test("authorize holds the quote's price, and books the job", async () => {
  const hold = await gateway.authorize(request.id, quote.id);

  expect(hold).toEqual({ status: "authorized", processor_txn_id: expect.any(String) });
  expect(await fetchRequest()).toMatchObject({ status: "assigned", held_cents: 25_000 });
});

test("a repeated authorize resolves to the same hold", async () => {
  const hold = await gateway.authorize(request.id, quote.id);
  expect(await gateway.authorize(request.id, quote.id)).toEqual(hold);
});

test("a declined authorize rejects with 402, and leaves the request open", async () => {
  const choice = await createCardChoice(TEST_CARDS.declined);

  await expect(gateway.authorize(request.id, quote.id, choice)).rejects.toMatchObject({
    status: 402,
    code: "declined",
  });
  expect(await fetchRequest()).toMatchObject({ status: "open", held_cents: 0 });
});

test("capture after completion resolves to the hold, captured once", async () => {
  const hold = await gateway.authorize(request.id, quote.id);
  await completeJob();

  expect(await gateway.capture(request.id)).toEqual({ ...hold, status: "captured" });
  expect(await fetchRequest()).toMatchObject({ status: "paid", captured_cents: 25_000 });
});

test("capture pays with the chosen card after the first one failed", async () => {
  await gateway.authorize(request.id, quote.id, await createCardChoice(TEST_CARDS.captureFails));
  await completeJob();
  expect(await fetchRequest()).toMatchObject({ due_cents: 25_000 });

  const outcome = await gateway.capture(request.id, await createCardChoice(TEST_CARDS.mastercard));

  expect(outcome.status).toBe("captured");
  expect(await fetchRequest()).toMatchObject({ due_cents: 0, cards: [{ last4: "4444" }] });
});

test("void releases the hold, and cancels the job", async () => {
  const hold = await gateway.authorize(request.id, quote.id);

  expect(await gateway.void(request.id)).toEqual({ ...hold, status: "voided" });
  expect(await fetchRequest()).toMatchObject({ status: "cancelled", held_cents: 0 });
});

test("capture rejects a voided hold with 409", async () => {
  await gateway.authorize(request.id, quote.id);
  await gateway.void(request.id);

  await expect(gateway.capture(request.id)).rejects.toMatchObject({ status: 409 });
});
