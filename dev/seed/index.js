import { runPayouts } from "@fourways/backend/features/earnings/run-payouts";
import { approveVerification } from "@fourways/backend/features/verification/decide-verification";
import { COMMAND_LINE_ACTOR } from "@fourways/backend/platform/actors";
import { openDatabase, sql } from "@fourways/backend/platform/database";
import { HOUR } from "@fourways/domain/time";

import { createClient } from "../client.js";
import { signInOperator, signInWithoutCode } from "../sign-in-without-code.js";
import { TEST_CARDS } from "../test-cards.js";
import { TEST_OPERATOR } from "../test-logins.js";
import { DRIVERS, SHOPS, VERIFIED_SHOPS } from "./cast.js";
import { playConsoleCases } from "./console-cases.js";
import { playOpenRequest, playPastJob } from "./play.js";
import { seedSamplePlaces } from "./sample-places.js";
import { OPEN_REQUESTS, PAST_JOBS } from "./stories.js";

const CAST = { ...SHOPS, ...DRIVERS };

/** Made-up shops and one-tap logins must never land in a database that holds real people. */
export async function assertSafeToSeed({ databaseUrl, log }) {
  const db = openDatabase({ url: databaseUrl, log });
  try {
    const { isMigrated } = await db.first(
      sql`select to_regclass('identities') is not null as "isMigrated"`,
    );
    if (!isMigrated) return;
    const phones = Object.values(CAST).map(({ phone }) => phone);
    const { isOurs } = await db.first(
      sql`select bool_or(address = any (${phones})) as "isOurs" from identities`,
    );
    if (isOurs === false) {
      throw new Error(
        "That database already holds other accounts. Name a new one in DATABASE_URL.",
      );
    }
  } finally {
    await db.close();
  }
}

async function join({ context, apiUrl }, profile) {
  const person = createClient(apiUrl, await signInWithoutCode(context, profile.phone));
  if ((await person.get("/me")).role) return person;

  await person.put("/me/profile", { ...profile, alerts_enabled: false });
  if (profile.role === "trucker")
    await person.post("/payment-methods", { token: TEST_CARDS.visa.token });
  return { ...person, isNew: true };
}

async function playHistory({ context, clock }, people) {
  for (const name of VERIFIED_SHOPS) {
    const { id } = await people[name].get("/me");
    await approveVerification(context, COMMAND_LINE_ACTOR, id, {});
  }
  const { url } = await people.quadCities.post("/payouts/setup");
  await fetch(url, { method: "POST", body: new URLSearchParams({ answer: "finish" }) });
  for (const story of PAST_JOBS) {
    await runPayouts(context);
    await playPastJob(people, clock, story);
  }
  for (const person of Object.values(people)) await person.post("/notifications/read", {});
}

async function hasOpenRequest(driver, serviceType) {
  const { items } = await driver.get("/requests?group=active");
  return items.some(
    ({ status, service_type, expires_at }) =>
      status === "open" && service_type === serviceType && new Date(expires_at) > Date.now() + HOUR,
  );
}

/** Posts each sample request, unless an earlier start left one with at least an hour to run. */
async function seedOpenRequests({ clock }, people) {
  for (const story of OPEN_REQUESTS) {
    if (await hasOpenRequest(people[story.driver], story.ask.service_type)) continue;
    // A developer may have retired its service type or changed its accounts.
    await playOpenRequest(people, clock, story).catch((error) =>
      console.warn(`Skipped the sample ${story.ask.service_type} request: ${error.message}`),
    );
  }
}

/** A day around Walcott, Iowa, played through the API: its history once, its leads at every start. */
export async function seed(stack) {
  await seedSamplePlaces(stack.context);
  await signInOperator(stack.context, TEST_OPERATOR);
  const people = {};
  for (const [name, profile] of Object.entries(CAST)) people[name] = await join(stack, profile);

  if (Object.values(people).every(({ isNew }) => isNew)) {
    await playHistory(stack, people);
    await playConsoleCases(stack, people);
  }
  await seedOpenRequests(stack, people);
  stack.clock.reset();
}
