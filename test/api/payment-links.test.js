import assert from "node:assert/strict";
import { after, afterEach, describe, test } from "node:test";

import { createLogger } from "@fourways/backend/platform/logging";
import { TEST_CARDS } from "@fourways/dev/test-cards";
import { PAYER_TOKEN_LIFETIME } from "@fourways/domain/limits";
import { MINUTE } from "@fourways/domain/time";
import { extractText } from "unpdf";

import { sweepAfter } from "#test/support/books";
import { reportProblem, withdrawDispute } from "#test/support/disputes";
import { createUnpaidJob, paidJob } from "#test/support/earnings";
import { accept, addCard, advanceTo, quotedJob } from "#test/support/jobs";
import {
  acceptAsPayer,
  createCompanyJob,
  createPayer,
  createPayerDetails,
  createSharedJob,
  listPayerMessages,
  revokeLink,
  shareLink,
} from "#test/support/payers";
import { newPhone } from "#test/support/people";
import { reread } from "#test/support/requests";
import { findStored } from "#test/support/stored-text";
import { verify } from "#test/support/trust";
import { createVerificationFields, submitVerification } from "#test/support/verification";
import { startWorld } from "#test/support/world";

const logLines = [];
const log = createLogger("trace", { write: (line) => logLines.push(line) });
const world = await startWorld({ log });
afterEach(world.clearMarket);
after(world.close);

const getTokenStatuses = (...clients) =>
  Promise.all(clients.map(async (client) => (await client.send("GET", "/payment-link")).status));

async function createPaidCompanyJob(given) {
  const job = await createCompanyJob(world, given);
  await advanceTo(job, "paid");
  return job;
}

describe("the link", () => {
  test("is the same each time it is shared", async () => {
    const job = await createSharedJob(world);
    assert.equal((await shareLink(world, job)).url, job.link.url);
  });

  test("shows nothing of the driver's account, of a card or of a payer", async () => {
    const job = await createSharedJob(world, { card: TEST_CARDS.declined });
    await assert.rejects(accept(job), { status: 402 });
    const json = JSON.stringify(await reread(job.link, job.request));
    const secrets = [job.trucker.id, job.trucker.phone, "Visa", "Mastercard", "Okafor"];
    assert.deepEqual(
      secrets.filter((secret) => json.includes(secret)),
      [],
    );
  });

  test("and its payers stay ended after a new link replaces a revoked one", async () => {
    const job = await createSharedJob(world);
    await revokeLink(job);
    const newLink = await shareLink(world, job);
    assert.deepEqual(await getTokenStatuses(job.link, job.payer, newLink), [401, 401, 200]);
  });

  test("cannot be revoked once the job is booked", async () => {
    await assert.rejects(revokeLink(await createCompanyJob(world)), { status: 409 });
  });

  test("is no way around the driver's own debt", async () => {
    const { trucker } = await createUnpaidJob(world);
    await assert.rejects(shareLink(world, await quotedJob(world, { trucker })), {
      code: "balance_due",
    });
  });

  test("is no way around a debt that arose after it was made", async () => {
    const job = await createSharedJob(world);
    await createUnpaidJob(world, { trucker: job.trucker });
    await assert.rejects(acceptAsPayer(job), {
      code: "balance_due",
      message: /Check with the driver/,
    });
  });

  test("saves six cards a day, however many payers try", async () => {
    const job = await createSharedJob(world);
    for (let count = 1; count < 6; count++) await addCard(job.payer);
    await assert.rejects(createPayer(world, job), { status: 429 });
  });

  test("takes ten payers a day", async () => {
    const { link, request } = await createSharedJob(world);
    const addPayer = () => link.post(`/requests/${request.id}/payers`, createPayerDetails());
    for (let count = 1; count < 10; count++) await addPayer();
    await assert.rejects(addPayer(), { status: 429 });
  });
});

describe("tokens", () => {
  test("an altered one is refused", async () => {
    const { link, payer } = await createSharedJob(world);
    const tokens = [link.token.replace("link.", "payer."), payer.token.slice(0, -1), "payer."];
    assert.deepEqual(await getTokenStatuses(...tokens.map(world.client)), [401, 401, 401]);
  });

  test("booking ends the other payers'", async () => {
    const job = await createSharedJob(world);
    const otherPayer = await createPayer(world, job);
    await acceptAsPayer(job);
    assert.deepEqual(await getTokenStatuses(job.link, job.payer, otherPayer), [200, 200, 401]);
  });

  test("the driver's own booking ends every payer's", async () => {
    const job = await createSharedJob(world);
    assert.equal((await accept(job)).payer, null);
    assert.deepEqual(await getTokenStatuses(job.payer), [401]);
  });

  test("both end 30 days after the request", async () => {
    const { link, payer } = await createPaidCompanyJob();
    world.clock.advance(PAYER_TOKEN_LIFETIME - MINUTE);
    assert.deepEqual(await getTokenStatuses(link, payer), [200, 200]);
    world.clock.advance(MINUTE);
    assert.deepEqual(await getTokenStatuses(link, payer), [401, 401]);
  });

  test("neither is logged or stored", async () => {
    const { link, payer } = await createPaidCompanyJob();
    assert.deepEqual(await findStored(world.databaseUrl, [link.token, payer.token]), []);
    await world.sweep();
    assert.match(logLines.join(), /payers/);
    assert.doesNotMatch(logLines.join(), /(link|payer)\.[\w-]{43}/);
  });

  test("the payer's personal data is erased when they end", async () => {
    const job = await createPaidCompanyJob({ payer: { name: "Imani Vasquez" } });
    const reporter = { ...job, trucker: job.payer };
    const dispute = await reportProblem(reporter, { description: "Call me at the Joplin yard" });
    await withdrawDispute({ ...reporter, dispute });
    await sweepAfter(world, PAYER_TOKEN_LIFETIME);
    assert.deepEqual(
      await findStored(world.databaseUrl, ["Imani", "Joplin yard", job.payer.email]),
      [],
    );
  });
});

describe("what a payer is sent", () => {
  test("a text has the whole private link, within two segments", async () => {
    const { payer } = await createCompanyJob(world, { payer: { email: null, phone: newPhone() } });
    await world.sweep();
    const [{ text }] = listPayerMessages(world, payer);
    assert.ok(text.includes(`/pay#${payer.token}\n`), text);
    assert.match(text, /can spend your card/);
    assert.ok(text.length <= 306);
  });

  test("a mail has the receipt as a PDF, with the company and its PO number", async () => {
    const { payer } = await createPaidCompanyJob();
    await world.sweep();
    const [{ content }] = listPayerMessages(world, payer).flatMap((mail) => mail.attachments ?? []);
    const { text } = await extractText(new Uint8Array(content), { mergePages: true });
    assert.match(text, /Bill to Ozark Freight.*PO number 88214/s);
  });
});

test("the console names the payer", async () => {
  const { request, payer } = await createCompanyJob(world);
  const job = await (await world.operator()).get(`/console/api/jobs/${request.id}`);
  assert.deepEqual(
    [job.request.payer.name, job.payer_contact, job.events.at(-1).actor_name],
    [payer.name, payer.email, payer.company],
  );
});

describe("the receipt as an invoice", () => {
  const INVOICE_DETAILS = {
    legal_name: "QC Tire Holdings LLC",
    street_address: "410 Kimberly Rd, Davenport, IA 52806",
    tax_number: "42-7654321",
  };

  const getReceipt = ({ trucker, request }) => trucker.get(`/requests/${request.id}/receipt.json`);

  async function getSection(job, title) {
    const { rows } = (await getReceipt(job)).sections.find((section) => section.title === title);
    return Object.fromEntries(rows.map(({ label, value }) => [label, value]));
  }

  async function createInvoicedJob() {
    const provider = await world.provider();
    await provider.put("/me/invoice-details", INVOICE_DETAILS);
    return paidJob(world, { provider });
  }

  test("has the shop's legal name, street address and tax number", async () => {
    const section = await getSection(await createInvoicedJob(), "Provider");
    assert.deepEqual(
      [section["Legal name"], section.Address, section["Tax or permit no."]],
      Object.values(INVOICE_DETAILS),
    );
  });

  test("takes them from a verification, if the shop has set none", async () => {
    const provider = await world.provider();
    await submitVerification(provider);
    await verify(world, provider);
    const section = await getSection(await paidJob(world, { provider }), "Provider");
    assert.equal(section["Legal name"], createVerificationFields().legal_name);
  });

  test("loses them when the shop's account is deleted", async () => {
    const provider = await world.provider();
    await provider.put("/me/invoice-details", { ...INVOICE_DETAILS, tax_number: "42-0000017" });
    await paidJob(world, { provider });
    await provider.delete("/me");
    assert.deepEqual(await findStored(world.databaseUrl, ["42-0000017"]), []);
  });

  test("takes a bill-to company, a PO number and a VIN after the job", async () => {
    const job = await paidJob(world);
    const billing = { company: "Ozark Freight", po_number: "88215", vin: "3AKJHHDR5LSLM4471" };
    await job.trucker.put(`/requests/${job.request.id}/billing`, billing);
    const section = await getSection(job, "Customer");
    assert.deepEqual(
      [section["Bill to"], section["PO number"], section.VIN],
      Object.values(billing),
    );
  });

  test("states the quote's tax", async () => {
    const line_items = [
      { label: "Tire", quantity: 1, rate_cents: 40_000 },
      { preset: "sales_tax", label: "Sales tax", quantity: 7, unit: "%", rate_cents: 400 },
    ];
    const job = await paidJob(world, { quote: { price_cents: 42_800, line_items } });
    assert.match((await getReceipt(job)).total.caption, /Includes \$28\.00 sales tax$/);
  });
});
