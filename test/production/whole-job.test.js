import assert from "node:assert/strict";
import { after, test } from "node:test";

import { createTestDatabase } from "#test/support/database";
import { advanceTo, bookJob } from "#test/support/jobs";
import { WALCOTT } from "#test/support/people";
import { startServerProcess } from "#test/support/server-process";

const database = await createTestDatabase();
const server = await startServerProcess({
  databaseUrl: database.url,
  command: ["npm", "start", "--silent", "--no-update-notifier"],
  env: { LOG_LEVEL: "trace" },
});
after(() => server.kill().then(database.drop));

const trucker = await server.signIn("(563) 555-0142");
await trucker.put("/me/profile", { role: "trucker", display_name: "Dana", phone: trucker.phone });
const provider = await server.signIn("563.555.0110");
await provider.put("/me/profile", {
  role: "provider",
  business_name: "Quad Cities Tire",
  phone: provider.phone,
  service_types: ["towing"],
  base_lat: WALCOTT.lat,
  base_lng: WALCOTT.lng,
  base_address: "Walcott, IA",
});

await trucker.send("GET", `/reverse?lat=${WALCOTT.lat}&lng=${WALCOTT.lng}`);
const job = await bookJob(null, { trucker, provider });
const { id, status } = await advanceTo(job, "paid");
await trucker.post(`/requests/${id}/rating`, { stars: 4 });
const receipt = await trucker.send("GET", `/requests/${id}/receipt`);

const earnings = await provider.get("/earnings");
const account = await provider.get("/me");
const codes = (await server.texts()).map(({ text }) => text.match(/code is \d+/)?.[0]);
// The log is complete only once the server has stopped.
const exitCode = await server.kill("SIGTERM");

test("a whole job runs through `npm start`", () => {
  assert.equal(status, "paid");
  assert.equal(receipt.body.toString("latin1", 0, 5), "%PDF-");
  assert.equal(earnings.month_total_cents, 22_500);
  assert.equal(account.provider.rating_avg, 4);
});

test("a response has the security headers", () => {
  assert.equal(receipt.headers.get("x-content-type-options"), "nosniff");
  assert.match(receipt.headers.get("strict-transport-security"), /max-age/);
});

test("`npm start` exits with 0 on SIGTERM", () => {
  assert.equal(exitCode, 0);
});

test("a call is logged under its request id and route pattern", () => {
  const call = server.logs.find(({ req_id }) => req_id === receipt.headers.get("x-request-id"));
  assert.deepEqual([call.route, call.status], ["/requests/:id/receipt", 200]);
});

test("the log holds nothing personal", () => {
  const log = JSON.stringify(server.logs);
  const secrets = [trucker.token, provider.token, ...codes, "5635550142", "555-0142", "lat=", id];
  assert.deepEqual(
    secrets.filter((secret) => secret && log.includes(secret)),
    [],
  );
});
