import { after, DAY, HOUR, MINUTE } from "@fourways/domain/time";
import { Timeline } from "@fourways/mobile/components/timeline";
import { useSession } from "@fourways/mobile/state/session";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { Linking } from "react-native";

import { enter, getApi, openApp, POSITION, sees, tapOn } from "./support/phone.js";
import { createBookedJob, createTowRequest } from "./support/requests.js";

const FIVE_MILES_NORTH = { lat: POSITION.lat + 0.0724, lng: POSITION.lng };

const getRequest = ({ id }) => getApi("trucker").get(`/requests/${id}`);
const createSchedule = (delay) => ({
  urgency: "scheduled",
  scheduled_for: after(Date.now(), delay),
});

let spies = [];
afterEach(() => {
  for (const spy of spies) spy.mockRestore();
  spies = [];
});

function advancePhoneClock(milliseconds) {
  spies.push(jest.spyOn(Date, "now").mockImplementation(() => new Date().getTime() + milliseconds));
}

async function loseSignal({ api }) {
  spies.push(jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("No signal.")));
  await api.checkConnection();
}

async function openRequest(role, request) {
  const ports = await openApp(role);
  await sees(role === "trucker" ? "Get Help" : "Available");
  act(() => router.push(`/request/${request.id}`));
  await screen.findByLabelText("Back");
  return ports;
}

async function openEnRouteRequest(request) {
  const ports = await openRequest("trucker", request);
  await sees("Accepted quote");
  const layout = { width: 350, height: 280 };
  fireEvent(screen.getByLabelText("Map"), "layout", { nativeEvent: { layout } });
  return ports;
}

describe("the service truck", () => {
  test("moves with no fetch, and no render of the page around its map", async () => {
    const request = await createBookedJob({ steps: ["en_route"] });
    const { api, realtime } = await openEnRouteRequest(request);
    await waitFor(() => expect(useSession.getState().queryClient.isFetching()).toBe(0));
    const timelineProps = screen.UNSAFE_getByType(Timeline).props;
    const get = jest.spyOn(api, "get");

    const position = { ...FIVE_MILES_NORTH, recorded_at: new Date().toISOString() };
    act(() => realtime.emit({ type: "position", request_id: request.id, ...position }));
    await sees("5.0 mi away");
    // Longer than the window in which refetches are batched.
    await new Promise((resolve) => setTimeout(resolve, 200));

    expect(get).not.toHaveBeenCalledWith(`/requests/${request.id}`);
    expect(screen.UNSAFE_getByType(Timeline).props).toBe(timelineProps);
  });

  test("does not look live after two minutes", async () => {
    const request = await createBookedJob({ steps: ["en_route"] });
    const position = { ...FIVE_MILES_NORTH, recorded_at: after(Date.now(), -6 * MINUTE) };
    await getApi("provider").post(`/requests/${request.id}/position`, position);

    await openEnRouteRequest(request);
    await sees("Last seen 6 min ago");
  });
});

test.each([
  ["trucker", /^12 min late\. Free to cancel at /],
  ["provider", /^12 min late\. The driver can cancel free at /],
])("past the promise, the %s sees the minutes late and the free time", async (role, expected) => {
  const request = await createBookedJob({ steps: ["en_route"] });
  advancePhoneClock((45 + 12) * MINUTE);
  await openRequest(role, request);
  await sees(expected);
});

test("a trucker who can still call off on site can also report a problem", async () => {
  await openRequest("trucker", await createBookedJob({ steps: ["en_route", "on_site"] }));
  await sees(/^Call off job/);
  await sees("Report a problem");
});

test("Update arrival sends the minutes picked", async () => {
  const request = await createBookedJob({ steps: ["en_route"] });
  await openRequest("provider", request);
  for (const label of ["Update arrival", "60 minutes", /^Tell the driver ./]) await tapOn(label);
  await sees(/^Promised .*\d/);

  const { expected_at } = await getRequest(request);
  expect((new Date(expected_at) - Date.now()) / HOUR).toBeCloseTo(1, 1);
});

test.each([
  [["Can't finish?", "Back out"], "Reason", "The wrecker broke down"],
  [["Complete"], "Final amount", "180"],
])("what is typed under %j outlasts the screen", async (labels, field, text) => {
  const request = await createBookedJob({ steps: ["en_route", "on_site"] });
  await openRequest("provider", request);
  for (const label of labels) await tapOn(label);
  await enter(field, text);

  act(() => router.back());
  act(() => router.push(`/request/${request.id}`));
  for (const label of labels) await tapOn(label);

  expect(await screen.findByDisplayValue(text)).toBeOnTheScreen();
});

test("En route four days ahead asks first", async () => {
  const request = await createBookedJob({ fields: createSchedule(4 * DAY) });
  await openRequest("provider", request);

  await tapOn("En route");
  await sees("Leave this early?");
  expect((await getRequest(request)).status).toBe("assigned");
  await tapOn("Go en route now");
  await sees("Sharing your position");
});

test("on site at a tow, Directions go to the drop-off", async () => {
  const answers = { destination: { lat: 41.56, lng: -90.62, address: "Davenport, IA" } };
  const request = await createBookedJob({ fields: { answers }, steps: ["en_route", "on_site"] });
  const openURL = jest.spyOn(Linking, "openURL");
  await openRequest("provider", request);

  await tapOn("Directions to the drop-off");
  expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining("41.560000,-90.620000"));
});

test.each([
  ["provider", /which has passed\. Pick how soon you can be there\.$/],
  ["trucker", / has passed$/],
])("the %s is told that an open request's scheduled time has passed", async (role, expected) => {
  const request = await createTowRequest(createSchedule(HOUR));
  advancePhoneClock(2 * HOUR);
  await openRequest(role, request);
  await sees(expected);
});

describe("offline, an hour past expiry", () => {
  async function expireOffline(role, loadedText) {
    const ports = await openRequest(role, await createTowRequest());
    await sees(loadedText);
    advancePhoneClock(3 * HOUR);
    await loseSignal(ports);
  }

  test("the request has expired, and still offers Call 911", async () => {
    await expireOffline("trucker", /^Open for/);
    await sees("This request expired");
    await sees("Call 911");
  });

  test("the lead is gone", async () => {
    await expireOffline("provider", "Send quote");
    await waitFor(() => expect(screen.queryByText("Send quote")).toBeNull());
    act(() => router.back());
    await sees("No leads in your area right now");
  });
});

test("after a back-out, the trucker can still call 911 and share their location", async () => {
  const request = await createBookedJob();
  await getApi("provider").post(`/requests/${request.id}/cancel`, { reason: "backed_out" });
  await openRequest("trucker", request);

  await sees("The provider backed out");
  await sees("Call 911");
  await sees("Share my location");
});
