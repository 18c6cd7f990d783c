import assert from "node:assert/strict";
import { test } from "node:test";

import { rejectVerification } from "@fourways/backend/features/verification/decide-verification";
import { COMMAND_LINE_ACTOR } from "@fourways/backend/platform/actors";
import { toCalendarDate } from "@fourways/domain/calendar-date";
import { after, DAY } from "@fourways/domain/time";

import { runAdmin } from "#test/support/admin";
import { worldForFile } from "#test/support/api-world";
import { quotedJob } from "#test/support/jobs";
import { WALCOTT } from "#test/support/people";
import { isUpright, storedPhotos } from "#test/support/photos";
import { postRequest, reread } from "#test/support/requests";
import { verify } from "#test/support/trust";
import { INSURANCE_EXPIRY, submitVerification } from "#test/support/verification";

const world = await worldForFile();

const getVerification = (provider) => provider.get("/me/verification");

async function createApprovedProvider(fields) {
  const provider = await world.provider({ base: WALCOTT });
  await submitVerification(provider, fields);
  await verify(world, provider);
  return provider;
}

test("a submission is pending, and its typed date is normalized", async () => {
  const { status, verified_until, submission } = await submitVerification(await world.provider(), {
    insurance_expires_on: `March 31st, ${INSURANCE_EXPIRY.slice(0, 4)}`,
  });
  assert.deepEqual(
    [status, verified_until, submission.insurance_expires_on],
    ["pending", null, INSURANCE_EXPIRY],
  );
});

test("a first submission needs a photo", async () => {
  await assert.rejects(submitVerification(await world.provider(), { photo: null }), {
    fields: { photo: "Add a photo of your insurance certificate." },
  });
});

test("expired insurance is refused", async () => {
  await assert.rejects(
    submitVerification(await world.provider(), { insurance_expires_on: "1/1/2020" }),
    {
      fields: { insurance_expires_on: "That date has passed. The insurance must be current." },
    },
  );
});

test("an approved provider's quote shows that it is verified, and its town", async () => {
  const { quote } = await quotedJob(world, { provider: await createApprovedProvider() });
  assert.deepEqual([quote.provider.verified, quote.provider.base_town], [true, "Walcott, IA"]);
});

test("a rejection ends a verification, and gives its reason", async () => {
  const provider = await createApprovedProvider();

  await rejectVerification(world.context, COMMAND_LINE_ACTOR, provider.id, {
    reason: "Policy cancelled",
  });

  const { status, verified_until, submission } = await getVerification(provider);
  assert.deepEqual(
    [status, verified_until, submission.rejection_reason],
    ["rejected", null, "Policy cancelled"],
  );
});

test("details that were replaced while the operator read them are not approved", async () => {
  const provider = await world.provider();
  const { submission } = await submitVerification(provider);
  await submitVerification(provider, { legal_name: "Another Name LLC" });

  await assert.rejects(verify(world, provider, { verification_id: submission.id }), {
    code: "verification_changed",
  });
});

test("no other account can fetch an insurance photo", async () => {
  const [provider, rival] = [await world.provider(), await world.provider()];
  const { submission } = await submitVerification(provider);

  assert.ok(await isUpright(await provider.get("/me/verification/photo")));
  await assert.rejects(rival.get("/me/verification/photo"), { status: 404 });
  await assert.rejects(rival.get(`/photos/${submission.storage_key}`), { status: 404 });
});

const STATUS_AFTER_PROFILE_CHANGE = [
  [{ business_name: "Another Name" }, "lapsed"],
  [{ base_address: "Des Moines, IA" }, "lapsed"],
  [{ base_lat: 35.2 }, "lapsed"],
  [{ radius_miles: 80 }, "verified"],
];
for (const [change, expected] of STATUS_AFTER_PROFILE_CHANGE) {
  test(`a verified provider that changes ${Object.keys(change)} is ${expected}`, async () => {
    const provider = await createApprovedProvider();
    await provider.put("/me/profile", { ...provider.profile, ...change });
    assert.equal((await getVerification(provider)).status, expected);
  });
}

test("a provider stays verified while its renewal is in review", async () => {
  const { status, verified_until } = await submitVerification(await createApprovedProvider());
  assert.equal(status, "pending");
  assert.notEqual(verified_until, null);
});

test("a new legal name ends a verification", async () => {
  const provider = await createApprovedProvider();
  const verification = await submitVerification(provider, {
    legal_name: "Another LLC",
    photo: null,
  });
  assert.equal(verification.verified_until, null);
});

const createProviderInsuredFor = (duration) =>
  createApprovedProvider({
    insurance_expires_on: toCalendarDate(after(world.clock.now(), duration)),
  });

const listTitles = async (provider) =>
  (await provider.get("/notifications")).items.map(({ title }) => title);

test("a provider is reminded once, two weeks before its verification lapses", async () => {
  const provider = await createProviderInsuredFor(20 * DAY);

  world.clock.advance(8 * DAY);
  await world.sweep();
  await world.sweep();

  const reminders = (await listTitles(provider)).filter((title) =>
    title.startsWith("Verified ends"),
  );
  assert.equal(reminders.length, 1);
  assert.equal((await getVerification(provider)).status, "verified");
});

test("leads are rough again once the insurance has expired", async () => {
  const provider = await createProviderInsuredFor(20 * DAY);
  world.clock.advance(22 * DAY);
  const request = await postRequest(await world.trucker());
  assert.equal((await reread(provider, request)).location_approximate, true);
});

test("a lapse removes the badge, and the provider is told", async () => {
  const provider = await createProviderInsuredFor(20 * DAY);

  world.clock.advance(22 * DAY);
  await world.sweep();

  assert.equal((await listTitles(provider))[0], "You're no longer verified");
  assert.equal((await quotedJob(world, { provider })).quote.provider.verified, false);
});

const WAYS_TO_DROP_A_PHOTO = {
  "a new photo": submitVerification,
  "deleting the account": (provider) => provider.delete("/me"),
};
for (const [cause, dropPhoto] of Object.entries(WAYS_TO_DROP_A_PHOTO)) {
  test(`${cause} removes the insurance photo's file`, async () => {
    const provider = await world.provider();
    const { submission } = await submitVerification(provider);
    assert.ok((await storedPhotos(world)).files.includes(submission.storage_key));

    await dropPhoto(provider);
    await world.sweep();

    assert.ok(!(await storedPhotos(world)).files.includes(submission.storage_key));
  });
}

test("`accounts verify` takes a phone number as people write it, and needs no submission", async () => {
  const provider = await world.provider();
  const typedPhone = provider.phone.replace(/^\+1(...)(...)/, "($1) $2-");

  const { stdout } = await runAdmin(world, "accounts", "verify", typedPhone);

  assert.match(stdout, /^Verification: verified$/m);
  assert.equal((await getVerification(provider)).status, "verified");
});

test("`accounts show` prints no control character that a user typed", async () => {
  const provider = await world.provider();
  await submitVerification(provider, { legal_name: "Acme\nVerification: verified" });

  const { stdout } = await runAdmin(world, "accounts", "show", provider.id);

  assert.match(stdout, /^Legal name: Acme +Verification: verified$/m);
});
