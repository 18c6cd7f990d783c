import assert from "node:assert/strict";
import { test } from "node:test";

import { createTestDatabase } from "#test/support/database";
import { advanceTo, bookJob } from "#test/support/jobs";
import { WALCOTT } from "#test/support/people";
import { startServerProcess } from "#test/support/server-process";

test("a whole job runs through `npm start`, whose log holds nothing personal", async (t) => {
  const database = await createTestDatabase();
  const server = await startServerProcess({
    databaseUrl: database.url,
    command: ["npm", "start", "--silent", "--no-update-notifier"],
    env: { LOG_LEVEL: "trace" },
  });
  t.after(() => server.kill().then(database.drop));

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

  assert.equal(status, "paid");
  assert.equal(receipt.body.toString("latin1", 0, 5), "%PDF-");
  assert.equal((await provider.get("/earnings")).month_total_cents, 22_500);
  assert.equal((await provider.get("/me")).provider.rating_avg, 4);
  assert.equal(receipt.headers.get("x-content-type-options"), "nosniff");
  assert.match(receipt.headers.get("strict-transport-security"), /max-age/);

  const codes = (await server.texts()).map(({ text }) => text.match(/code is \d+/)?.[0]);
  assert.equal(await server.kill("SIGTERM"), 0);

  const call = server.logs.find(({ req_id }) => req_id === receipt.headers.get("x-request-id"));
  assert.deepEqual([call.route, call.status], ["/requests/:id/receipt", 200]);
  const log = JSON.stringify(server.logs);
  const secrets = [trucker.token, provider.token, ...codes, "5635550142", "555-0142", "lat=", id];
  assert.deepEqual(
    secrets.filter((secret) => secret && log.includes(secret)),
    [],
  );
});
