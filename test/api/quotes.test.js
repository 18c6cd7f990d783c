import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { MAX_QUOTES_EACH } from "@fourways/domain/limits";

import { worldForFile } from "#test/support/api-world";
import { advanceTo, bookJob } from "#test/support/jobs";
import { postRequest, reread, sendQuote } from "#test/support/requests";

const world = await worldForFile();

async function openLead(profile) {
  const [trucker, provider] = [await world.trucker(), await world.provider(profile)];
  return { trucker, provider, request: await postRequest(trucker) };
}

const quotesSeenBy = async (person, request) => (await reread(person, request)).quotes;

test("a quote is from $1 to $100,000, and from 5 minutes to a day away", async () => {
  const { provider, request } = await openLead();
  const outOfRange = [
    { price_cents: 99 },
    { price_cents: 10_000_001 },
    { eta_minutes: 4 },
    { eta_minutes: 1441 },
  ];

  for (const fields of outOfRange) {
    const refusal = await sendQuote(provider, request, fields).catch((error) => error);
    assert.deepEqual([refusal.status, Object.keys(refusal.fields)], [422, Object.keys(fields)]);
  }
  assert.equal((await sendQuote(provider, request)).status, "pending");
});

test("line items must add up to the price, and their rates are remembered", async () => {
  const { provider, request } = await openLead();
  const line_items = [
    { preset: "hookup", label: "Hookup", rate_cents: 20_000 },
    { preset: "miles", label: "Miles", quantity: 12.5, rate_cents: 875 },
  ];

  await assert.rejects(sendQuote(provider, request, { line_items }), {
    fields: { line_items: "The lines must add up to the price." },
  });
  const quote = await sendQuote(provider, request, { line_items, price_cents: 30_938 });

  assert.deepEqual(
    quote.line_items.map((line) => line.amount_cents),
    [20_000, 10_938],
  );
  const [defaults] = (await provider.get("/quote-defaults")).items;
  assert.deepEqual(defaults.rates, { hookup: 20_000, miles: 875 });
});

test("the callout fee is copied onto the quote, capped at its price, and outlives profile edits", async () => {
  const { trucker, provider, request } = await openLead({ callout_fee_cents: 12_500 });
  await sendQuote(provider, request, { price_cents: 9000 });

  await provider.put("/me/profile", { ...provider.profile, callout_fee_cents: 5000 });

  assert.equal((await quotesSeenBy(trucker, request))[0].callout_fee_cents, 9000);
});

test("a callout line must be the fee that calling off would charge", async () => {
  const { provider, request } = await openLead({ callout_fee_cents: 20_000 });

  for (const callout of [{ preset: "callout", label: "Trip" }, { label: "Call-out fee" }]) {
    const line_items = [
      { ...callout, rate_cents: 7550 },
      { label: "Hookup", rate_cents: 17_450 },
    ];
    await assert.rejects(sendQuote(provider, request, { line_items }), {
      fields: { line_items: "The callout line must be $200.00, the fee in your profile." },
    });
  }
});

test("a quote is refused if the provider was shown an outdated callout fee", async () => {
  const { provider, request } = await openLead({ callout_fee_cents: 20_000 });
  await assert.rejects(sendQuote(provider, request, { expected_callout_fee_cents: 7550 }), {
    code: "fee_changed",
  });
});

test("per-pound rates, credits and tax reach the receipt", async () => {
  const line_items = [
    { label: "Recovery", quantity: 78_000, unit: "lb", rate_cents: 3.5 },
    { label: "Labor", quantity: 1.333, unit: "hr", rate_cents: 14_500 },
    { label: "Discount", rate_cents: -6000 },
    { label: "Sales tax", quantity: 8.25, unit: "%", rate_cents: 2863.29 },
  ];
  const job = await bookJob(world, { quote: { line_items, price_cents: 309_951 } });
  await advanceTo(job, "paid");

  const { lines } = await job.trucker.get(`/requests/${job.request.id}/receipt.json`);
  assert.deepEqual(
    lines.map(({ caption, value }) => [caption, value]),
    [
      ["78,000 lb × $0.035", "$2,730.00"],
      ["1.333 hr × $145.00", "$193.29"],
      [null, "-$60.00"],
      ["8.25% of $2,863.29", "$236.22"],
    ],
  );
});

test("a percent line's percentage is remembered, and not its base", async () => {
  const { provider, request } = await openLead();
  const line_items = [
    { preset: "recovery", label: "Recovery", quantity: 10_000, rate_cents: 3.5 },
    { preset: "sales_tax", label: "Sales tax", quantity: 7, unit: "%", rate_cents: 350 },
  ];
  await sendQuote(provider, request, { line_items, price_cents: 37_450 });

  assert.deepEqual((await provider.get("/quote-defaults")).items[0].rates, {
    recovery: 3.5,
    sales_tax: 7,
  });
});

test("a tire quote names one of its type's grades", async () => {
  const provider = await world.provider();
  const request = await postRequest(await world.trucker(), { service_type: "tire" });

  await assert.rejects(sendQuote(provider, request, { grade: "bald" }), { status: 422 });
  assert.equal((await sendQuote(provider, request, { grade: "used" })).grade_label, "Used tire");
});

test("a provider has one pending quote, and withdraws it to send another", async () => {
  const { trucker, provider, request } = await openLead();
  const first = await sendQuote(provider, request);

  await assert.rejects(sendQuote(provider, request), { status: 409, code: "already_quoted" });
  await provider.post(`/quotes/${first.id}/withdraw`);
  await provider.post(`/quotes/${first.id}/withdraw`);
  await sendQuote(provider, request, { price_cents: 22_000 });

  assert.deepEqual(
    (await quotesSeenBy(trucker, request)).map((quote) => [quote.price_cents, quote.status]),
    [
      [25_000, "withdrawn"],
      [22_000, "pending"],
    ],
  );
});

test("a provider cannot bury a trucker by withdrawing and quoting without end", async () => {
  const { provider, request } = await openLead();
  for (let sent = 0; sent < MAX_QUOTES_EACH; sent++) {
    await provider.post(`/quotes/${(await sendQuote(provider, request)).id}/withdraw`);
  }

  await assert.rejects(sendQuote(provider, request), { status: 409, code: "too_many_quotes" });
  assert.equal((await sendQuote(await world.provider(), request)).status, "pending");
});

test("a retried quote gets its first result", async () => {
  const { provider, request } = await openLead();
  const id = randomUUID();
  const first = await sendQuote(provider, request, { id });

  assert.deepEqual(await sendQuote(provider, request, { id }), first);
  await assert.rejects(sendQuote(provider, request, { id, eta_minutes: 20 }), { status: 409 });
  await assert.rejects(sendQuote(await world.provider(), request, { id }), { status: 404 });
});

test("a lead shows neither a rival's quote nor the trucker", async () => {
  const { provider, request } = await openLead();
  await sendQuote(await world.provider(), request);

  const lead = await reread(provider, request);

  assert.deepEqual([lead.quotes, lead.trucker, lead.payment], [[], null, null]);
});

test("a provider who stops matching has their quote withdrawn", async () => {
  for (const change of [{ available: false }, { radius_miles: 10 }, { service_types: ["wash"] }]) {
    const { trucker, provider, request } = await openLead();
    await sendQuote(provider, request);

    await provider.put("/me/profile", { ...provider.profile, ...change });

    assert.equal((await quotesSeenBy(trucker, request))[0].status, "withdrawn");
  }
});
