import assert from "node:assert/strict";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { after, test } from "node:test";

import { SMTPServer } from "smtp-server";

import { createTestDatabase } from "#test/support/database";
import { startServerProcess } from "#test/support/server-process";

async function startMailServer() {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, answer) =>
      answer(null, { user: password === "p@ss" && username }),
    onRcptTo: ({ address }, _session, answer) =>
      answer(address.startsWith("nobody") ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, answer) {
      inbox.push({ to: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      answer();
    },
  });
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return { inbox, port: listener.address().port, close: () => smtp.close() };
}

const mail = await startMailServer();
const database = await createTestDatabase();
const server = await startServerProcess({
  databaseUrl: database.url,
  env: {
    SMS_MODULE: "",
    SMTP_URL: `smtp://fourways:p%40ss@127.0.0.1:${mail.port}`,
    MAIL_FROM: "Fourways <codes@fourways.example>",
    SUPPORT_CONTACT: "(800) 555-0199",
    TERMS_URL: "https://example.com/terms",
  },
});
after(() => server.kill().then(database.drop).then(mail.close));

const signIn = (body) => server.client().post("/auth/sign-in", body);

test("with only SMTP set, sign-in offers only email", async () => {
  assert.deepEqual(await server.client().get("/config"), {
    sign_in_channels: ["email"],
    support_contact: "+18005550199",
    terms_url: "https://example.com/terms",
    privacy_url: null,
    payment_links: false,
  });
  await assert.rejects(signIn({ phone: "563-555-0142" }), { status: 422, message: /email/ });
});

test("a code is mailed to the normalized address, from MAIL_FROM", async () => {
  await signIn({ email: " Dana@Example.com" });

  const { to, source } = mail.inbox.at(-1);
  assert.deepEqual(to, ["dana@example.com"]);
  assert.match(source, /^From: Fourways <codes@fourways\.example>\r$/m);
  assert.match(source, /^Subject: Your Fourways sign-in code\r$/m);
});

test("a mailed code signs in", async () => {
  const email = "lee@example.com";
  await signIn({ email });

  const { user } = await signIn({
    email,
    code: mail.inbox.at(-1).source.match(/code is (\d{6})/)[1],
  });

  assert.deepEqual(user.identity, { channel: "email", address: email });
});

test("a rejected mailbox is a 503, logged without its address", async () => {
  await assert.rejects(signIn({ email: "nobody@example.com" }), { status: 503 });

  const { err } = await server.logged("sign-in code not sent");
  assert.match(err.message, /No mailbox \[redacted\]/);
});
