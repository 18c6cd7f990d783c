import { after, DAY } from "@fourways/domain/time";
import { useConnection } from "@fourways/mobile/state/connection";
import { startDraft, STEP, useRequestDraft } from "@fourways/mobile/state/request-draft";
import { act, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { getApi, openApp, POSITION, sees, tapOn } from "./support/phone.js";
import { createTowRequest } from "./support/requests.js";

const FAR_POSITION = { ...POSITION, lat: 42.036 };
const TYPED_PLACE = { lat: 41.92, lng: -90.783, address: "Lost Nation, IA", source: "search" };

const getDraft = () => useRequestDraft.getState().draft;

async function openHomeWithDraft(fields) {
  const ports = await openApp("trucker");
  await sees("No requests yet");
  act(() => startDraft({ service_type: "wash", place: TYPED_PLACE, ...fields }));
  return ports;
}

async function getPostedRequest() {
  await sees(/provider notified/);
  return (await getApi("trucker").get("/requests?group=active")).items[0];
}

describe("with a scheduled wash as the draft, the Tire shortcut", () => {
  beforeEach(async () => {
    await openHomeWithDraft({
      step: STEP.details,
      description: "Trailer washout.",
      urgency: "scheduled",
      scheduled_for: after(Date.now(), 3 * DAY).toISOString(),
    });
    await tapOn("Tire");
  });

  test("asks first, and can keep the wash", async () => {
    await sees("Replace your unsent request?");
    await tapOn("Continue draft");

    expect(getDraft()).toMatchObject({ service_type: "wash", description: "Trailer washout." });
  });

  test("then posts an emergency at the phone's position", async () => {
    await tapOn("Start a new request");
    await sees(/Walcott, IA/);
    for (const label of ["Confirm location", "Blowout", "Review", "Submit"]) await tapOn(label);

    expect(await getPostedRequest()).toMatchObject({ urgency: "emergency", lat: POSITION.lat });
  });
});

test("an abandoned pin does not replace the GPS", async () => {
  await openHomeWithDraft({ step: STEP.location });

  await tapOn("Tire");

  await waitFor(() => expect(getDraft().place?.source).toBe("gps"));
});

test("road answers are dropped when the pin moves to another place", async () => {
  await openHomeWithDraft({
    step: STEP.review,
    place: { ...FAR_POSITION, source: "gps" },
    answers: { mile_marker: "284", po_number: "7731" },
  });

  for (const label of ["Continue draft", "Edit location"]) await tapOn(label);
  await sees(/Walcott, IA/);

  expect(getDraft().answers).toEqual({ po_number: "7731" });
});

test("a request submitted offline goes to its typed place, though the phone has moved", async () => {
  const { location } = await openHomeWithDraft({
    step: STEP.review,
    description: "Trailer washout.",
  });
  await tapOn("Continue draft");
  await sees("Ready to send?");
  const fetchMock = jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError());
  act(() => useConnection.setState({ isOnline: false }));
  await tapOn("Submit");

  jest.spyOn(location, "currentPosition").mockResolvedValue(FAR_POSITION);
  fetchMock.mockRestore();
  act(() => useConnection.setState({ isOnline: true }));

  expect((await getPostedRequest()).lat).toBe(TYPED_PLACE.lat);
});

describe("Post again", () => {
  let ports, original;

  beforeEach(async () => {
    original = await createTowRequest();
    await getApi("trucker").post(`/requests/${original.id}/cancel`, {});
    ports = await openApp("trucker");
    await sees("Get Help");
    await act(async () => router.push(`/request/${original.id}`));
    await tapOn("Post again");
  });

  test("asks where help should come once the truck has moved", async () => {
    jest.spyOn(ports.location, "currentPosition").mockResolvedValue(FAR_POSITION);

    for (const label of ["Submit", "Where I am now"]) await tapOn(label);

    await waitFor(async () => {
      const { items } = await getApi("trucker").get("/requests?group=active");
      expect(items).toMatchObject([{ lat: FAR_POSITION.lat }]);
    });
  });

  test("becomes a link to the live copy", async () => {
    await tapOn("Submit");
    await getPostedRequest();

    await act(async () => router.push(`/request/${original.id}`));

    await sees("See the new request");
  });
});
