import assert from "node:assert/strict";
import { test } from "node:test";

import { createLocalPaymentGateway } from "@fourways/dev/stand-ins/payment-gateway";

const PRICES = { unlucky: 1300, fair: 1301 };
const gateway = createLocalPaymentGateway((quoteId) => PRICES[quoteId]);

test("the local gateway declines 1300 cents, and captures any other amount", async () => {
  await assert.rejects(gateway.authorize("tow", "unlucky"), { status: 402, code: "declined" });
  await assert.rejects(gateway.capture("tow"), { status: 409 });

  const hold = await gateway.authorize("tow", "fair");

  assert.equal(hold.status, "authorized");
  assert.deepEqual(await gateway.capture("tow"), { ...hold, status: "captured" });
});

test("the local gateway never captures a hold that it voided", async () => {
  await gateway.authorize("wash", "fair");
  await gateway.void("wash");

  await assert.rejects(gateway.capture("wash"), { status: 409 });
  assert.equal(gateway.statusOf("wash"), "voided");
});
