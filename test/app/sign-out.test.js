import { useSignOut, useSessionCleanup } from "@fourways/mobile/hooks/use-account";
import { Ports } from "@fourways/mobile/hooks/use-ports";
import { createPorts } from "@fourways/mobile/services/ports";
import { useConnection } from "@fourways/mobile/state/connection";
import { writeFormDraft } from "@fourways/mobile/state/form-drafts";
import { useSession } from "@fourways/mobile/state/session";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderHook } from "@testing-library/react-native";

import { createTestLocation } from "./support/location.js";

let keychainToken, revokedHeaders, isReachable, isAccountDeleted;

async function handleFetch(url, { headers }) {
  if (!isReachable) throw new TypeError("Network request failed");
  if (url.endsWith("/auth/sign-out")) revokedHeaders.push(headers.Authorization);
  if (url.endsWith("/deletion")) return Response.json({ deleted: isAccountDeleted });
  return new Response(null, { status: 204 });
}

const runPendingTimers = () => act(() => jest.advanceTimersByTimeAsync(20_000));

async function launchApp() {
  useSession.setState(useSession.getInitialState());
  useConnection.setState(useConnection.getInitialState());
  const ports = createPorts("https://api.example.com", {
    storage: AsyncStorage,
    location: createTestLocation(),
    camera: { discardAll: async () => {} },
    files: { clearCache: async () => {} },
    tokenStore: {
      read: async () => keychainToken,
      write: async (token) => (keychainToken = token),
      clear: async () => (keychainToken = null),
    },
  });
  await ports.session.restore();
  const { result, unmount } = renderHook(
    () => {
      useSessionCleanup();
      return useSignOut();
    },
    { wrapper: (props) => <Ports value={ports} {...props} /> },
  );
  await runPendingTimers();
  return { ...ports, signOut: result.current, unmount };
}

async function reconnect({ api }) {
  isReachable = true;
  await act(api.checkConnection);
  await runPendingTimers();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, "fetch").mockImplementation(handleFetch);
  [keychainToken, revokedHeaders, isReachable, isAccountDeleted] = [null, [], false, false];
});
afterEach(() => globalThis.fetch.mockRestore());

describe("the drafts of an account whose token was refused", () => {
  const user = { id: "1dab3fc4-4a42-49ec-8bb9-8f9351d857d6" };
  const draftKey = `${user.id}/form-drafts`;
  let app;

  beforeEach(async () => {
    app = await launchApp();
    await act(() => app.session.begin({ token: "dana-token", user }));
    writeFormDraft("chat/1", { text: "Half a thought" });
    await act(app.session.end);
    await runPendingTimers();
  });

  test("are erased if another phone deleted the account", async () => {
    isAccountDeleted = true;
    await reconnect(app);

    expect(await AsyncStorage.getItem(draftKey)).toBeNull();
  });

  test("are kept otherwise", async () => {
    await reconnect(app);

    expect(await AsyncStorage.getItem(draftKey)).toContain("Half a thought");
  });
});

describe("after a sign-out while offline", () => {
  let app;

  beforeEach(async () => {
    app = await launchApp();
    await act(() => app.session.begin({ token: "dana-token", user: { id: "dana" } }));
    await act(app.signOut);
    await runPendingTimers();
  });

  test("the token is revoked and deleted on reconnecting", async () => {
    await reconnect(app);

    expect([revokedHeaders, keychainToken]).toEqual([["Bearer dana-token"], null]);
  });

  test("the token is revoked and deleted on the next launch", async () => {
    app.unmount();
    isReachable = true;
    await launchApp();

    expect([revokedHeaders, keychainToken]).toEqual([["Bearer dana-token"], null]);
  });

  test("an offline launch is signed out", async () => {
    app.unmount();
    await launchApp();

    expect(useSession.getState()).toMatchObject({ token: null, user: null });
  });

  test("a late revocation keeps the next account's token", async () => {
    await act(() => app.session.begin({ token: "lee-token", user: { id: "lee" } }));
    await reconnect(app);

    expect([revokedHeaders, keychainToken]).toEqual([["Bearer dana-token"], "lee-token"]);
  });
});
