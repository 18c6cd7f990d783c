import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";

import { DECLINE_REASONS } from "@fourways/domain/schemas/payments";

import { openSandbox, settled } from "./sandbox.js";

const sandbox = await openSandbox();
const { processor, cards } = sandbox;
after(() => sandbox.close?.());

const AMOUNT = 25_000;

// Nothing fetches it.
const RETURN_URL = "https://fourways.example/payments/return";

async function enterOnHostedPage(userId, card) {
  const { url } = await processor.startHostedEntry({ userId, returnUrl: RETURN_URL });
  const returned = new URL(await sandbox.enterHostedCard(url, card));
  assert.equal(returned.origin + returned.pathname, RETURN_URL);
  return returned.searchParams.get("token");
}

async function enterInForm(userId, card) {
  return sandbox.postCard((await processor.startCardEntry({ userId })).url, card);
}

async function saveCard(
  card,
  enterCard = processor.startCardEntry ? enterInForm : enterOnHostedPage,
) {
  const userId = randomUUID();
  const token = await enterCard(userId, card);
  return { userId, token, method: await processor.saveMethod({ userId, token }) };
}

const orderOn = ({ methodRef }) => ({
  ref: randomUUID(),
  amountCents: AMOUNT,
  currency: "USD",
  methodRef,
});
const newOrder = async (card = cards.approved) => orderOn((await saveCard(card)).method);

const authorize = (order) => settled(() => processor.authorize(order));
const capture = (hold, amountCents) => settled(() => processor.capture({ ...hold, amountCents }));
const release = (hold) => settled(() => processor.void(hold));
const lookup = (hold) => settled(() => processor.lookup(hold));
const refund = async (hold, amountCents, refundRef = randomUUID()) =>
  (await settled(() => processor.refund({ ...hold, refundRef, amountCents }))).state;

async function newHold() {
  const order = await newOrder();
  const { state, txnId } = await authorize(order);
  assert.equal(state, "authorized");
  return { ref: order.ref, txnId };
}

function assertCaptured({ state, capturedCents }, cents) {
  assert.deepEqual({ state, capturedCents }, { state: "captured", capturedCents: cents });
}

describe("cards", () => {
  test("a saved card has its last four digits and expiry, and never its number", async () => {
    const { number, exp_month, exp_year } = cards.approved;
    const { token, method } = await saveCard(cards.approved);

    assert.deepEqual(
      [method.last4, method.expMonth, method.expYear],
      [number.slice(-4), exp_month, exp_year],
    );
    assert.ok(!JSON.stringify([token, method]).includes(number));
  });

  test(
    "the hosted page returns with a token for the card",
    { skip: !sandbox.enterHostedCard },
    async () => {
      const { method } = await saveCard(cards.approved, enterOnHostedPage);
      assert.equal(method.last4, cards.approved.number.slice(-4));
    },
  );

  test("saving a token again gives the same card", async () => {
    const { userId, token, method } = await saveCard(cards.approved);
    assert.deepEqual(await processor.saveMethod({ userId, token }), method);
  });

  test("a bad token is null, not a throw", async () => {
    assert.equal(await processor.saveMethod({ userId: randomUUID(), token: "not-a-token" }), null);
  });

  test("a card can be removed twice, and its hold can still be captured and refunded", async () => {
    const order = await newOrder();
    const hold = { ref: order.ref, txnId: (await authorize(order)).txnId };

    await processor.removeMethod({ methodRef: order.methodRef });
    await processor.removeMethod({ methodRef: order.methodRef });

    assertCaptured(await capture(hold, AMOUNT), AMOUNT);
    assert.equal(await refund(hold, AMOUNT), "refunded");
  });
});

describe("holds", () => {
  test("one ref makes one hold, however often it is sent, and even at once", async () => {
    const order = await newOrder();
    const charges = await Promise.all([authorize(order), authorize(order), authorize(order)]);
    charges.push(await authorize(order));

    assert.deepEqual(new Set(charges.map(({ state }) => state)), new Set(["authorized"]));
    assert.equal(new Set(charges.map(({ txnId }) => txnId)).size, 1);
  });

  test("a hold whose response was lost is found and voided by its ref alone", async () => {
    const { ref, txnId } = await newHold();

    assert.equal((await lookup({ ref })).txnId, txnId);
    assert.equal((await release({ ref })).state, "voided");
    assert.equal((await release({ ref })).state, "voided");
  });

  test("a ref that was never sent is not found", async () => {
    assert.equal((await lookup({ ref: randomUUID() })).state, "not_found");
    assert.equal((await release({ ref: randomUUID() })).state, "not_found");
  });

  test("a decline is an answer with a reason, not a throw", async () => {
    const { state, declineCode } = await authorize(await newOrder(cards.declined));

    assert.equal(state, "declined");
    assert.ok(declineCode in DECLINE_REASONS, `${declineCode} is not a decline code`);
  });

  test("a bank check holds the money once it is passed", { skip: !cards.bankCheck }, async () => {
    const order = await newOrder(cards.bankCheck);
    const { state, actionUrl } = await authorize(order);
    assert.equal(state, "requires_action");
    assert.equal((await lookup({ ref: order.ref })).state, "requires_action");

    await sandbox.passBankCheck(actionUrl);

    assert.equal((await lookup({ ref: order.ref })).state, "authorized");
  });

  test("a card takes a second hold without its cardholder, as a renewal needs", async () => {
    const order = await newOrder();
    await authorize(order);
    const renewal = await authorize({ ...orderOn(order), offSession: true });
    assert.equal(renewal.state, "authorized");
  });

  test("the optional expiresAt is in the future", async (t) => {
    const { expiresAt } = await lookup(await newHold());
    if (!expiresAt) return t.skip("lookup returns no expiresAt");
    assert.ok(new Date(expiresAt) > Date.now());
  });

  test("a voided hold cannot be captured", async () => {
    const hold = await newHold();
    await release(hold);
    assert.equal((await capture(hold, AMOUNT)).state, "voided");
  });
});

describe("captures", () => {
  test("part of a hold is captured once, and the rest is released", async () => {
    const hold = await newHold();

    for (const charge of await Promise.all([capture(hold, 9000), capture(hold, 9000)])) {
      assertCaptured(charge, 9000);
    }
    assertCaptured(await capture(hold, AMOUNT), 9000);
    assertCaptured(await lookup(hold), 9000);
  });

  test("a void that comes too late reports the capture", async () => {
    const hold = await newHold();
    await capture(hold, AMOUNT);
    assertCaptured(await release(hold), AMOUNT);
  });
});

describe("refunds", () => {
  test("each refundRef refunds once, up to what was captured", async () => {
    const hold = await newHold();
    await capture(hold, 20_000);
    const first = randomUUID();

    assert.equal(await refund(hold, 8000, first), "refunded");
    assert.equal(await refund(hold, 8000, first), "refunded");
    assert.equal(await refund(hold, 12_001), "failed");
    assert.equal(await refund(hold, 12_000), "refunded");
    assert.equal(await refund(hold, 1), "failed");
    assert.equal(await refund(hold, 8000, first), "refunded");
  });

  test(
    "lookupRefund finds only a refund that was sent",
    { skip: !processor.lookupRefund },
    async () => {
      const hold = await newHold();
      await capture(hold, AMOUNT);
      const args = { ...hold, refundRef: randomUUID(), amountCents: 8000 };
      assert.equal((await processor.lookupRefund(args)).state, "not_found");

      await refund(hold, args.amountCents, args.refundRef);

      assert.equal((await processor.lookupRefund(args)).state, "refunded");
    },
  );

  test("a refunded charge still reports its capture", async () => {
    const hold = await newHold();
    await capture(hold, AMOUNT);
    await refund(hold, AMOUNT);
    assertCaptured(await lookup(hold), AMOUNT);
  });

  test("the optional refundedCents is the sum of a charge's refunds", async (t) => {
    const hold = await newHold();
    await capture(hold, AMOUNT);
    await refund(hold, 8000);
    await refund(hold, 1000);

    const { refundedCents } = await lookup(hold);
    if (refundedCents === undefined) return t.skip("lookup returns no refundedCents");
    assert.equal(refundedCents, 9000);
  });
});

describe("payouts", () => {
  test("a provider has one account, which is not ready until it is set up", async () => {
    const userId = randomUUID();
    const { accountRef } = await processor.startPayoutSetup({ userId });

    assert.equal((await processor.startPayoutSetup({ userId })).accountRef, accountRef);
    assert.equal((await processor.lookupPayoutAccount({ accountRef })).ready, false);
  });

  test("a ref that was never sent is not found", async () => {
    assert.equal((await processor.lookupPayout({ ref: randomUUID() })).state, "not_found");
  });

  test(
    "a payout can be sent again and looked up",
    { skip: !sandbox.finishPayoutSetup },
    async () => {
      const { accountRef, url } = await processor.startPayoutSetup({ userId: randomUUID() });
      await sandbox.finishPayoutSetup(url);
      assert.equal((await processor.lookupPayoutAccount({ accountRef })).ready, true);
      await capture(await newHold(), AMOUNT);

      const order = { ref: randomUUID(), accountRef, amountCents: 22_500 };
      const answers = [
        await processor.payOut(order),
        await processor.payOut(order),
        await processor.lookupPayout({ ref: order.ref }),
      ];
      for (const { state } of answers) assert.match(state, /^(pending|in_transit|paid)$/);
    },
  );
});

describe("listChanges", { skip: !processor.listChanges }, () => {
  async function readAllChanges(cursor, refs = []) {
    const page = await processor.listChanges({ cursor });
    if (page.cursor === cursor) return { cursor, refs };
    return readAllChanges(page.cursor, [...refs, ...page.changes.map(({ ref }) => ref)]);
  }

  test("an old cursor gives a later hold again, as a restore needs", async () => {
    const { cursor } = await readAllChanges(null);
    const { ref } = await newHold();
    const isListed = async () => (await readAllChanges(cursor)).refs.includes(ref);
    await settled(async () => ({ state: (await isListed()) ? "listed" : "pending" }));

    assert.ok(await isListed());
  });
});
