import { queryKeys } from "@fourways/mobile/services/query-keys";
import { useSession } from "@fourways/mobile/state/session";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo, DeviceEventEmitter, Modal, Platform } from "react-native";

import { openApp, openAppAndSignIn, sees, tapOn } from "./support/phone.js";
import { createQuote, createTowRequest } from "./support/requests.js";

/** Android's Back button, or the POP action that the iOS swipe dispatches. */
const triggerSystemBack = () =>
  act(async () => {
    if (Platform.OS === "android") DeviceEventEmitter.emit("hardwareBackPress");
    else router.dismiss();
  });

const navigateTo = (path) => act(async () => router.push(path));

async function openHome(overrides) {
  const ports = await openApp("trucker", overrides);
  await sees("Get Help");
  return ports;
}

let request, quote;
beforeEach(async () => {
  request = await createTowRequest();
  quote = await createQuote(request, 25_000);
});

test("Back cannot return to sign-in after signing in", async () => {
  await openAppAndSignIn("trucker");
  await sees("Get Help");
  expect(router.canGoBack()).toBe(false);
});

test("Back in New Request returns to the previous step", async () => {
  await openHome();
  await navigateTo("/new-request?type=tire");
  await sees("Step 2 of 4");

  await triggerSystemBack();

  await sees("Step 1 of 4");
});

test("Back is ignored until a payment request has settled", async () => {
  let rejectPayment;
  const authorize = () => new Promise((_resolve, reject) => (rejectPayment = reject));
  await openHome({ paymentGateway: { authorize } });
  await navigateTo(`/request/${request.id}/pay?quote=${quote.id}`);
  await sees("Visa •••• 4242");
  await tapOn("Confirm and hold $250.00");
  await screen.findByRole("button", { busy: true });

  await triggerSystemBack();
  rejectPayment({ status: 402, code: "declined", message: "Your card was declined." });
  await sees(/Your card was declined/);

  await triggerSystemBack();
  await sees("Get Help");
});

test("Android's Back and VoiceOver's escape gesture close a sheet, not its screen", async () => {
  await openHome();
  await tapOn("Settings");
  await tapOn("Sign out");
  const title = await screen.findByText("Sign out of this phone?");

  if (Platform.OS === "android") fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  else fireEvent(title, "accessibilityEscape");

  expect(screen.queryByText("Sign out of this phone?")).toBeNull();
  await sees("Dana Reyes");
});

test("an unknown link shows a page that leads back to Home", async () => {
  await openHome();
  await navigateTo("/no/such/route");
  await sees("This road doesn't go through");

  await tapOn("Back to Fourways");

  await sees("Get Help");
});

describe("a screen that crashes on a cached response", () => {
  beforeEach(async () => {
    // React logs every error that an error boundary catches.
    jest.spyOn(console, "error").mockImplementation(() => {});
    await openHome();
    const { queryClient } = useSession.getState();
    queryClient.setQueryData(queryKeys.request(request.id), { id: request.id });
    await navigateTo(`/request/${request.id}`);
    await sees("This screen hit a snag");
  });
  afterEach(() => console.error.mockRestore());

  test("leads back to Home, and then opens with a fresh response", async () => {
    await tapOn("Back to Fourways");
    await sees("Get Help");

    await navigateTo(`/request/${request.id}`);
    await sees("Accept quote");
  });
});

test("a notification that launched the app opens its request", async () => {
  function onOpen(handler) {
    handler({ type: "quote_received", request_id: request.id });
    return () => {};
  }
  await openApp("trucker", { notifier: { onOpen } });

  await sees("Accept quote");
});

test("a notification for the current screen is announced to the screen reader", async () => {
  const { push } = await openHome();
  await navigateTo(`/request/${request.id}`);
  await sees("Accept quote");

  push.emit({ type: "quote_received", request_id: request.id, title: "New quote", body: "$250" });

  const announce = Platform.select({
    ios: AccessibilityInfo.announceForAccessibilityWithOptions,
    android: AccessibilityInfo.announceForAccessibility,
  });
  await waitFor(() => expect(announce.mock.lastCall[0]).toBe("New quote. $250"));
});
