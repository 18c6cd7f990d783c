import assert from "node:assert/strict";
import { test } from "node:test";

import {
  ADDRESS_LENGTH,
  COMMENT_LENGTH,
  DESCRIPTION_LENGTH,
  MESSAGE_LENGTH,
  NAME_LENGTH,
  NOTE_LENGTH,
} from "@fourways/domain/limits";

import { worldForFile } from "#test/support/api-world";
import { giveRefund, paidJob } from "#test/support/earnings";
import { reread } from "#test/support/requests";
import { openSocket } from "#test/support/socket";

const world = await worldForFile();

// A cut made by UTF-16 units falls inside an emoji in one or the other of the first two.
const KINDS_OF_TEXT = {
  emoji: "🛞",
  "a letter and then emoji": `a${"🛞".repeat(MESSAGE_LENGTH.max)}`,
  punctuation: `='";--\\u0000\\%_$&{}$1<b>,`,
  "other scripts": "\u202eشاحنة卡车e\u0301\uffff\u0007ß",
};

for (const [kind, sample] of Object.entries(KINDS_OF_TEXT)) {
  test(`a job with every field full of ${kind} is paid, and reads back as typed`, async () => {
    const fill = ({ max }) => [...sample.padEnd(2 * max, sample)].slice(0, max).join("");
    const [name, address, note] = [NAME_LENGTH, ADDRESS_LENGTH, NOTE_LENGTH].map(fill);
    const [description, comment] = [DESCRIPTION_LENGTH, COMMENT_LENGTH].map(fill);

    const job = await paidJob(world, {
      trucker: await world.trucker({ display_name: name, truck_unit: name }),
      provider: await world.provider({ business_name: name, base_address: address }),
      request: {
        description,
        address,
        answers: { po_number: name, destination: { lat: 42, lng: -90, address } },
      },
      quote: { note, line_items: [{ label: name, rate_cents: 25_000 }] },
      extras: [{ description: note }],
    });
    const { trucker, provider, request } = job;
    await giveRefund(job, 500, { reason: note });
    await trucker.post(`/requests/${request.id}/rating`, { stars: 3, comment });
    const echo = await (await openSocket(world, trucker)).say(request, fill(MESSAGE_LENGTH));

    const saved = await reread(provider, request);
    assert.deepEqual(
      [saved.description, saved.address, saved.rating.comment, echo.text],
      [description, address, comment, fill(MESSAGE_LENGTH)],
    );
    assert.deepEqual(
      [saved.trucker.display_name, saved.provider.business_name, saved.answers.po_number],
      [name, name, name],
    );
    assert.deepEqual(
      [saved.quotes[0].note, saved.extras[0].description, saved.refunds[0].reason],
      [note, note, note],
    );

    const news = [await trucker.get("/notifications"), await provider.get("/notifications")];
    assert.doesNotMatch(JSON.stringify([saved, news]), /\\ud[89a-f]/);
    assert.match(String(await trucker.get(`/requests/${request.id}/receipt`)), /^%PDF/);
  });
}
