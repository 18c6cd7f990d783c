import { MINUTE } from "@fourways/domain/time";
import { useSharingSettings } from "@fourways/mobile/state/position-sharing";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { getApi, openApp, POSITION, sees, tapOn } from "./support/phone.js";
import { createBookedJob } from "./support/requests.js";

const SWITCH = "Sharing your position";

const getRequest = ({ id }) => getApi("trucker").get(`/requests/${id}`);

/** Opens the provider's app on a job. `location.isTracking` is the state of the system's task. */
async function openJob(request, locationOverrides) {
  const ports = await openApp("provider");
  Object.assign(ports.location, locationOverrides);
  await sees("Available");
  act(() => router.push(`/request/${request.id}`));
  await sees("Accepted quote");
  return ports;
}

async function departOnJob(locationOverrides) {
  const request = await createBookedJob();
  const ports = await openJob(request, locationOverrides);
  await tapOn("En route");
  await sees(SWITCH);
  return { request, ...ports };
}

const waitForTracking = (location, expected) =>
  waitFor(() => expect(location.isTracking).toBe(expected));

describe("after En route", () => {
  let request, location, session;
  beforeEach(async () => {
    ({ request, location, session } = await departOnJob());
    await waitForTracking(location, true);
  });

  test("a fix reaches the trucker with the job off screen", async () => {
    act(() => router.back());
    await location.emitFix(POSITION);
    expect((await getRequest(request)).provider_position).toMatchObject({ lat: POSITION.lat });
  });

  test("On site carries the last fix, and stops the tracking", async () => {
    await location.emitFix(POSITION);
    await tapOn("On site");

    await waitForTracking(location, false);
    expect((await getRequest(request)).arrival_verified).toBe(true);
  });

  test("On site does not carry a fix that is three minutes old", async () => {
    await location.emitFix({ ...POSITION, timestamp: Date.now() - 3 * MINUTE });
    await tapOn("On site");
    await sees("GPS didn't confirm your arrival");
  });

  test("an ending on another phone stops the tracking, with no socket", async () => {
    await getApi("trucker").post(`/requests/${request.id}/cancel`, {});
    await location.emitFix(POSITION);
    await waitForTracking(location, false);
  });

  test("signing out stops the tracking", async () => {
    await act(() => session.end());
    await waitForTracking(location, false);
  });

  test("the switch stops the tracking, and is saved on the phone", async () => {
    await tapOn(SWITCH);

    await waitForTracking(location, false);
    const saved = await AsyncStorage.getItem(`${request.provider_id}/position-sharing`);
    expect(JSON.parse(saved).state.isOn).toBe(false);
  });

  test("looking at another truck's job shares nothing with its driver", async () => {
    const otherRequest = await createBookedJob({ steps: ["en_route"] });
    act(() => router.push(`/request/${otherRequest.id}`));
    await sees(/^Off\./);

    await location.emitFix(POSITION);
    expect((await getRequest(otherRequest)).provider_position).toBeNull();
  });
});

test("a dispatcher's phone, with the switch off, does not track after En route", async () => {
  const { location } = await openJob(await createBookedJob());
  act(() => useSharingSettings.setState({ isOn: false }));
  await tapOn("En route");

  expect(await screen.findByLabelText(SWITCH)).not.toBeChecked();
  expect(location.isTracking).toBe(false);
});

test("the technician's phone tracks a job on which the dispatcher tapped En route", async () => {
  const { location } = await openJob(await createBookedJob({ steps: ["en_route"] }));
  await waitForTracking(location, true);
});

const resolveDenied = async () => "denied";
const neverResolve = () => new Promise(() => {});

test.each([
  ["a refused permission", { permissionStatus: resolveDenied, requestPermission: resolveDenied }],
  ["an unanswered prompt and a silent GPS", { requestPermission: neverResolve }],
])("%s does not hold up a step", async (_description, permissions) => {
  await departOnJob({ ...permissions, currentPosition: neverResolve });
  await tapOn("On site");
  await sees("GPS didn't confirm your arrival");
});
