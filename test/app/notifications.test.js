import { createLocalPush } from "@fourways/dev/stand-ins/push";
import { NO_REQUEST_ID } from "@fourways/domain/events";
import { alarm } from "@fourways/mobile/device/alarm";
import { act, screen, waitFor } from "@testing-library/react-native";
import { createAudioPlayer } from "expo-audio";
import { router } from "expo-router";
import { Vibration } from "react-native";

import { getApi, openApp, sees, tapOn } from "./support/phone.js";
import { createQuote, createTowRequest } from "./support/requests.js";

async function openLeads(overrides) {
  const ports = await openApp("provider", overrides);
  await screen.findByLabelText("Available");
  return ports;
}

async function createLeadNotification() {
  await createTowRequest();
  return (await getApi("provider").get("/notifications")).items[0];
}

test("a new emergency lead sounds and vibrates", async () => {
  const vibrate = jest.spyOn(Vibration, "vibrate").mockImplementation(() => {});
  const { push } = await openLeads({ alarm });
  const notification = await createLeadNotification();

  act(() => push.emit(notification));

  expect(vibrate).toHaveBeenCalledTimes(1);
  await waitFor(() => expect(createAudioPlayer().play).toHaveBeenCalledTimes(1));
});

test("another lead makes no sound", async () => {
  const ports = await openLeads({ alarm: { play: jest.fn() } });
  const notification = await createLeadNotification();

  act(() => ports.push.emit({ ...notification, is_emergency_lead: false }));

  expect(ports.alarm.play).not.toHaveBeenCalled();
});

test("a notification about the account opens its topic's screen", async () => {
  const { push } = await openLeads();
  const notification = {
    id: "1",
    type: "status_changed",
    topic: "suspension",
    title: "A",
    body: "B",
  };
  act(() => push.emit({ ...notification, request_id: NO_REQUEST_ID }));

  await tapOn("Notification: A. B");

  await sees("Signed-in phones");
});

test("a lost request's page has its name, the shop's own quote and the reason", async () => {
  const request = await createTowRequest();
  await createQuote(request, 31_000);
  await getApi("trucker").post(`/requests/${request.id}/cancel`, {});
  await openLeads();

  act(() => router.push(`/request/${request.id}`));

  await sees("This request was cancelled");
  await sees("Towing");
  await sees("$310.00");
});

test("an open lead's page offers an off-duty shop to go on duty, and then shows the lead", async () => {
  const request = await createTowRequest();
  await getApi("provider").put("/me/availability", { available: false });
  await openLeads();
  act(() => router.push(`/request/${request.id}`));

  await tapOn("Go on duty");

  expect(await screen.findByLabelText(/^Send quote/)).toBeOnTheScreen();
});

test('one person\'s "Not now" does not hide the push prompt from the next', async () => {
  const { session } = await openLeads({ push: createLocalPush() });
  await tapOn("Not now");
  const request = await createTowRequest();
  const trucker = getApi("trucker");

  await act(async () => session.end());
  await act(async () => session.begin({ token: trucker.token, user: await trucker.get("/me") }));
  await sees("Get Help");
  act(() => router.push(`/request/${request.id}`));

  await sees("Know when a quote comes in");
});
