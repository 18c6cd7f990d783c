import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import { after, test } from "node:test";

import { databaseUrlFor, onDatabaseServer } from "@fourways/dev/database";

import { runAdmin } from "#test/support/admin";
import { createTestDatabase } from "#test/support/database";
import { startServerProcess } from "#test/support/server-process";

const { url: databaseUrl, drop } = await createTestDatabase();
const name = new URL(databaseUrl).pathname.slice(1);
after(drop);

test("a setting that does not work stops the start with one line that names it", async () => {
  const broken = [
    ["APP_SECRET", "short"],
    ["DATABASE_URL", databaseUrlFor(`${name}_missing`)],
    ["PHOTO_DIR", "package.json"],
    ["PROCESSOR_MODULE", "test/support/sms-module.js"],
    ["SMS_MODULE", "no/such/module.js"],
  ];
  await Promise.all(
    broken.map(([setting, value]) =>
      assert.rejects(startServerProcess({ databaseUrl, env: { [setting]: value } }), {
        exitCode: 1,
        message: new RegExp(`^${setting} .*\\n$`),
      }),
    ),
  );
});

test("an empty database is refused until it is migrated, which two can do at once", async (t) => {
  await onDatabaseServer((client) => client.query(`create database ${name}_empty`));
  t.after(() =>
    onDatabaseServer((client) => client.query(`drop database ${name}_empty with (force)`)),
  );
  const target = { databaseUrl: databaseUrlFor(`${name}_empty`) };

  await assert.rejects(startServerProcess(target), { message: /npm run migrate/ });
  const runs = await Promise.all([runAdmin(target, "migrate"), runAdmin(target, "migrate")]);
  for (const { exitCode, stderr } of runs) assert.equal(exitCode, 0, stderr);

  const server = await startServerProcess(target);
  const types = await server.client().get("/service-types").finally(server.kill);
  assert.equal(types.length, 6);
});

test("SIGTERM lets a call under way finish, takes no new one, and exits cleanly", async (t) => {
  const server = await startServerProcess({ databaseUrl });
  t.after(() => server.kill());
  const call = http.request(`${server.apiUrl}/auth/sign-in`, {
    method: "POST",
    headers: { "content-type": "application/json", expect: "100-continue" },
  });
  await once(call, "continue");

  const exited = server.kill("SIGTERM");
  await server.logged("draining");
  const [response] = await once(call.end(JSON.stringify({ phone: "563-555-0142" })), "response");
  response.resume();

  assert.equal(response.statusCode, 202);
  await assert.rejects(fetch(`${server.apiUrl}/health`));
  assert.equal(await exited, 0);
});

test("the server outlives a database that goes away, and says when it is ready again", async (t) => {
  const server = await startServerProcess({ databaseUrl });
  t.after(() => server.kill());
  const person = await server.signIn("563-555-0143");
  const statusOf = async (path) => (await person.send("GET", path)).status;

  await onDatabaseServer(async (client) => {
    await client.query(`alter database ${name} allow_connections false`);
    await client.query(
      "select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1",
      [name],
    );
    const whileAway = [await statusOf("/health"), await statusOf("/ready"), await statusOf("/me")];
    await client.query(`alter database ${name} allow_connections true`);
    assert.deepEqual(whileAway, [204, 503, 503]);
  });

  assert.deepEqual([await statusOf("/ready"), await statusOf("/me")], [204, 200]);
});
