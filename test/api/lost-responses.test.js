import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { TEST_CARDS } from "@fourways/dev/test-cards";

import { worldForFile } from "#test/support/api-world";
import { giveRefund } from "#test/support/earnings";
import {
  accept,
  addCard,
  addExtra,
  advanceTo,
  cancel,
  proposeExtra,
  quotedJob,
} from "#test/support/jobs";
import { addPhoto } from "#test/support/photos";
import { countRows } from "#test/support/row-counts";

const world = await worldForFile();

/** `person`, sending each write a second time as if its response had been lost. */
function losingResponses(person, tried) {
  const twice = (method) => async (path, body) => {
    const response = await person[method](path, body);
    const before = await countRows(world.db);
    const { status } = await person.send(method.toUpperCase(), path, body);

    const route = `${method} ${path.replace(/[0-9a-f-]{36}/, ":id")}`;
    assert.deepEqual(await countRows(world.db), before, `${route} was done twice`);
    tried.set(route, status);
    return response;
  };
  return { ...person, post: twice("post"), put: twice("put"), delete: twice("delete") };
}

test("each write of a whole job can be sent again after a lost response, and adds nothing", async () => {
  const tried = new Map();
  const trucker = losingResponses(await world.trucker(), tried);
  const provider = losingResponses(await world.provider(), tried);
  const withId = () => ({ id: randomUUID() });
  const newJob = () => quotedJob(world, { trucker, provider, request: withId(), quote: withId() });

  const job = await newJob();
  const path = `/requests/${job.request.id}`;
  await addPhoto(trucker, job.request, withId());
  await accept(job);
  await advanceTo(job, "on_site");
  await addExtra(job, withId());
  await trucker.post(`/extras/${(await proposeExtra(job, withId())).id}/decline`);
  await addPhoto(provider, job.request, { ...withId(), kind: "completion" });
  await provider.delete(`${path}/photos/completion`);
  await advanceTo(job, "paid");
  await provider.post("/payments/capture", { request_id: job.request.id });
  await trucker.post(`${path}/rating`, { stars: 4 });
  await giveRefund(job, 2000, withId());
  await provider.post("/payouts/setup");
  await trucker.post(`${path}/messages/read`, { seq: 1 });
  await trucker.post("/notifications/read", {});

  const voided = await newJob();
  await trucker.post("/payments/authorize", {
    request_id: voided.request.id,
    quote_id: voided.quote.id,
  });
  await trucker.post("/payments/void", { request_id: voided.request.id });
  const dropped = await newJob();
  await provider.post(`/quotes/${dropped.quote.id}/withdraw`);
  await cancel(trucker, dropped.request);

  await trucker.post("/payment-methods/entry");
  const card = await addCard(trucker, TEST_CARDS.mastercard);
  await trucker.post(`/payment-methods/${card.id}/select`);
  await trucker.delete(`/payment-methods/${card.id}`);
  await provider.put("/me/profile", provider.profile);
  await provider.put("/me/availability", { available: false });
  await provider.put("/me/alerts", { alerts_enabled: false });
  await provider.put("/me/push-token", { push_token: randomUUID() });
  await provider.post("/auth/sign-out");
  await trucker.delete("/me");

  assert.deepEqual(Object.fromEntries([...tried].filter(([, status]) => status >= 400)), {
    "post /requests/:id/rating": 409,
    "delete /payment-methods/:id": 404,
    "post /auth/sign-out": 401,
    "delete /me": 401,
  });
});
