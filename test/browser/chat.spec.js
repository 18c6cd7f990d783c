import { DAY, SECOND } from "@fourways/domain/time";

import { numbered, readThread, textsOf } from "#test/support/chat";
import { accept, advanceTo, bookJob, quotedJob } from "#test/support/jobs";
import { addPhoto } from "#test/support/photos";
import { openSocket } from "#test/support/socket";

import { pickPhotos, restartWithoutSignal, savedOn } from "./support/drafts.js";
import { expect, test } from "./support/fixtures.js";
import { openLivePhone } from "./support/live-phone.js";

const chatOf = (request) => `/request/${request.id}/chat`;

// Noon in the phone's time zone, so that a day separator cannot change during a test.
const START_TIME = Date.parse("2026-09-08T12:00:00-05:00");
const setPhoneClock = (page) => page.clock.setSystemTime(START_TIME);

async function send(phone, text) {
  await phone.enter("Message", text);
  await phone.tapOn("Send");
}

test("check 11: the provider sees the trucker's message, and gets a message notification", async ({
  world,
  openPhone,
}) => {
  world.clock.set(START_TIME);
  const { trucker, provider, request } = await bookJob(world);
  const requestPath = `/request/${request.id}`;
  const providerPhone = await openLivePhone(openPhone, provider, requestPath, setPhoneClock);
  const truckerPhone = await openPhone(trucker, requestPath, { prepare: setPhoneClock });

  await truckerPhone.tapOn("Chat");
  await truckerPhone.sees("No messages yet");
  await send(truckerPhone, "I'm just past the overpass.");

  await expect(providerPhone.control("Chat, 1 unread")).toBeVisible();
  await providerPhone.tapOn("Notification: Dana Reyes. I'm just past the overpass.");
  await expect(providerPhone.getByRole("log")).toContainText(
    /Today.*I'm just past the overpass\.\d+:\d\d [AP]M/,
  );
  expect((await provider.get("/notifications")).items[0]).toMatchObject({
    type: "message",
    request_id: request.id,
  });

  await providerPhone.tapOn("Send: On my way");
  await expect(truckerPhone.getByRole("log")).toContainText("On my way");
  await expect(truckerPhone.control(/^Notification:/)).toHaveCount(0);
  await providerPhone.tapOn("Back");
  await expect(providerPhone.control("Chat")).toBeVisible();
});

test("the outbox keeps text and a photo through lost signal, a restart and a server error", async ({
  world,
  openPhone,
}) => {
  const { trucker, provider, request } = await bookJob(world);
  const cab = await openLivePhone(openPhone, trucker, chatOf(request));
  await cab.sees("No messages yet");

  await cab.route("**/api/**", (route) => route.abort());
  await cab.link.cut();
  await send(cab, "Here's the tire");
  await cab.tapOn("Add a photo");
  await pickPhotos(cab, "Choose from library");
  await cab.tapOn("Send photo");
  await cab.enter("Message", "Half a thought");
  await cab.goto(chatOf(request));
  await cab.sees("You're offline");
  await cab.sees("Sends when you have signal");
  await expect(cab.field("Message")).toHaveValue("Half a thought");

  const error = { code: "internal", message: "Something went wrong on our end." };
  await cab.route("**/photos", (route) => route.fulfill({ status: 500, json: { error } }), {
    times: 1,
  });
  await cab.unroute("**/api/**");
  cab.link.mend();

  const shop = await openPhone(provider, chatOf(request));
  await shop.tapOn("Photo from Dana Reyes");
  await shop.sees("Pinch or double-tap to zoom");
  expect(textsOf(await readThread(provider, request))).toEqual(["Here's the tire", null]);
});

test("the link goes silent without closing: the app notices, and three messages arrive once, in order", async ({
  world,
  openPhone,
}) => {
  const { trucker, provider, request } = await bookJob(world);
  const shop = await openSocket(world, provider);
  const cab = await openLivePhone(openPhone, trucker, chatOf(request), (page) =>
    page.clock.install(),
  );
  await cab.sees("No messages yet");

  cab.link.silence();
  await shop.say(request, "Which exit?");
  for (const text of ["One", "Two", "Three"]) await send(cab, text);
  await cab.sees("Sending…");
  await cab.clock.fastForward(10 * SECOND);

  await expect(cab.getByRole("log")).toContainText("Which exit?");
  await cab.doesNotSee(/^Send(ing|s)/);
  await shop.next(({ text }) => text === "Three");
  expect(textsOf(shop.all("message"))).toEqual(["Which exit?", "One", "Two", "Three"]);
});

/** Opens the trucker's chat on 200 texts and photos, the last three of them from today. */
async function openLongThread({ world, openPhone }) {
  world.clock.set(START_TIME - DAY);
  const { trucker, provider, request } = await bookJob(world);
  const [truckerSocket, providerSocket] = [
    await openSocket(world, trucker),
    await openSocket(world, provider),
  ];
  const { storage_key: image_key } = await addPhoto(provider, request, { kind: "chat" });
  for (const [index, note] of numbered("Note", 200).entries()) {
    if (index === 197) world.clock.set(START_TIME);
    if (index % 20 === 10) await providerSocket.say(request, { image_key });
    else
      await (index % 3 ? providerSocket : truckerSocket).say(
        request,
        `${note}.${" More words.".repeat(index % 7)}`,
      );
  }

  const phone = await openLivePhone(openPhone, trucker, chatOf(request), setPhoneClock);
  await expect(phone.text("Note 200.")).toBeInViewport();
  await phone.getByRole("log").hover();
  return { phone, sendAsProvider: (text) => providerSocket.say(request, text) };
}

const getVisibleNotes = (phone) =>
  phone
    .getByRole("log")
    .getByText(/^Note/)
    .evaluateAll((notes) =>
      notes
        .map((note) => ({
          number: parseInt(note.textContent.slice(5)),
          top: note.getBoundingClientRect().top,
        }))
        .filter(({ top }) => top > 0 && top < 844)
        .sort((a, b) => a.top - b.top),
    );

const scrollUpTo = (phone, target) =>
  expect(async () => {
    await phone.mouse.wheel(0, -1500);
    await expect(target).toBeInViewport({ ratio: 1, timeout: 100 });
  }).toPass({ intervals: [0] });

test("loading earlier messages keeps the scroll position", async ({ world, openPhone }) => {
  const { phone } = await openLongThread({ world, openPhone });
  await phone.sees("Today");
  const heldPages = [];
  await phone.route(/before=[\da-f]{8}/, (route) => heldPages.push(route), { times: 1 });
  await scrollUpTo(phone, phone.getByLabel("Loading earlier messages"));
  await expect(phone.text("Note 161.")).toBeInViewport();

  await heldPages[0].continue();

  await phone.sees("Note 160.");
  await expect(phone.text("Note 163.")).toBeInViewport();
});

test("200 messages keep their order, and a new one does not move them", async ({
  world,
  openPhone,
}) => {
  const { phone, sendAsProvider } = await openLongThread({ world, openPhone });
  await scrollUpTo(phone, phone.text("Yesterday"));
  expect(await phone.getByRole("log").getByText(/^Note/).count()).toBeLessThan(60);
  await expect
    .poll(async () => (await getVisibleNotes(phone)).slice(0, 5).map(({ number }) => number))
    .toEqual([1, 2, 3, 4, 5]);
  const expected = await getVisibleNotes(phone);

  await sendAsProvider("Just pulled up");

  await phone.sees("1 new message");
  expect(await getVisibleNotes(phone)).toEqual(expected);
});

test("the new-message button returns to the end, which then follows", async ({
  world,
  openPhone,
}) => {
  const { phone, sendAsProvider } = await openLongThread({ world, openPhone });
  await scrollUpTo(phone, phone.text("Latest"));
  await sendAsProvider("Just pulled up");

  await phone.tapOn("1 new message");

  await expect(phone.text("Just pulled up")).toBeInViewport();
  await sendAsProvider("Behind the trailer");
  await expect(phone.text("Behind the trailer")).toBeInViewport();
});

test("sending a message while scrolled up returns to the end", async ({ world, openPhone }) => {
  const { phone } = await openLongThread({ world, openPhone });
  await scrollUpTo(phone, phone.text("Latest"));

  await send(phone, "Coming around");

  await expect(phone.text("Coming around")).toBeInViewport();
});

test("the latest message stays visible when the keyboard shrinks the list", async ({
  world,
  openPhone,
}) => {
  const { trucker, provider, request } = await bookJob(world);
  const providerSocket = await openSocket(world, provider);
  for (const text of numbered("Note", 20)) await providerSocket.say(request, text);
  const phone = await openPhone(trucker, chatOf(request));
  await expect(phone.text("Note 20")).toBeInViewport({ ratio: 1 });

  for (const height of [600, 400]) {
    await phone.setViewportSize({ width: 390, height });
    await expect(phone.text("Note 20")).toBeInViewport({ ratio: 1 });
  }
});

test("a day after the job, the thread can be read but not added to", async ({
  world,
  openPhone,
}) => {
  world.clock.advance(-2 * DAY);
  const job = await bookJob(world);
  await (await openSocket(world, job.provider)).say(job.request, "Retorque after 50 miles");
  await advanceTo(job, "completed");
  world.clock.reset();

  const cab = await openPhone(job.trucker, chatOf(job.request));

  await cab.sees("Retorque after 50 miles");
  await cab.sees("This chat closed a day after the job ended.");
  await expect(cab.field("Message")).toHaveCount(0);
});

const pollSavedCache = (phone) =>
  expect.poll(async () => JSON.stringify(await savedOn(phone, "query-cache")));

test("a job won on Leads opens with no signal, and so does its chat", async ({
  world,
  openPhone,
}) => {
  const job = await quotedJob(world);
  const phone = await openLivePhone(openPhone, job.provider, "/leads");
  await accept(job);
  await (await openSocket(world, job.trucker)).say(job.request, "Past the overpass");
  await pollSavedCache(phone).toContain("sender_id");

  await restartWithoutSignal(phone, `/request/${job.request.id}`);
  await phone.tapOn("Chat, 1 unread");

  await expect(phone.getByRole("log")).toContainText("Past the overpass");
});

test("a deletion while the app is closed empties and closes the saved chat", async ({
  world,
  openPhone,
}) => {
  const job = await bookJob(world);
  await (await openSocket(world, job.trucker)).say(job.request, "Past the overpass");
  await advanceTo(job, "completed");
  const phone = await openPhone(job.provider, chatOf(job.request));
  await pollSavedCache(phone).toContain("sender_id");
  await phone.goto("/dev/outbox");

  await job.trucker.delete("/me");
  await phone.goto(chatOf(job.request));

  await phone.sees("Message removed");
  await phone.sees("This chat closed when the other account was deleted.");
  await pollSavedCache(phone).not.toMatch(/Past the overpass|Dana/);
});
