import { queueMessage } from "@fourways/mobile/hooks/use-chat-outbox";
import { queryKeys } from "@fourways/mobile/services/query-keys";
import { useSession } from "@fourways/mobile/state/session";
import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { enter, getApi, openApp, sees, tapOn } from "./support/phone.js";
import { createQuote, createTowRequest } from "./support/requests.js";

const getCached = (queryKey) => useSession.getState().queryClient.getQueryData(queryKey);

async function openSyncedApp(role) {
  const ports = await openApp(role);
  await waitFor(() => expect(getCached(queryKeys.notifications)).toBeDefined());
  await waitFor(() => expect(useSession.getState().queryClient.isFetching()).toBe(0));
  return ports;
}

test("going off duty on another phone shows on this one", async () => {
  const { realtime } = await openSyncedApp("provider");

  await getApi("provider").put("/me/availability", { available: false });
  realtime.emit({ type: "account" });

  await sees("Off duty");
});

describe("a profile whose name is edited while another phone changes the unit", () => {
  let ports;

  beforeEach(async () => {
    ports = await openSyncedApp("trucker");
    for (const label of ["Settings", "Edit profile"]) await tapOn(label);
    await enter("Your name", "Dana Ortiz");
    const { user } = useSession.getState();
    await getApi("trucker").put("/me/profile", { ...user, truck_unit: "Unit 9" });
  });

  test("saves only the name", async () => {
    await tapOn("Save");

    await waitFor(() => expect(useSession.getState().user.display_name).toBe("Dana Ortiz"));
    expect((await getApi("trucker").get("/me")).truck_unit).toBe("Unit 9");
  });

  test("shows the new unit beside the edit", async () => {
    ports.realtime.emit({ type: "account" });

    await screen.findByDisplayValue("Unit 9");
    expect(screen.getByDisplayValue("Dana Ortiz")).toBeOnTheScreen();
  });
});

describe("a job that is won while Leads is open", () => {
  let ports, request;

  beforeEach(async () => {
    request = await createTowRequest();
    const quote = await createQuote(request, 25_000);
    ports = await openSyncedApp("provider");
    await getApi("trucker").post(`/requests/${request.id}/accept`, { quote_id: quote.id });
    ports.realtime.emit({ type: "status", request_id: request.id });
    await waitFor(() => expect(getCached(queryKeys.messages(request.id))).toEqual([]));
  });

  const receiveText = (text) =>
    act(async () => ports.realtime.emit({ type: "message", request_id: request.id, text }));

  test("is saved", () => {
    expect(getCached(queryKeys.request(request.id)).status).toBe("assigned");
  });

  test("shows no error for a step that went through without a response", async () => {
    await act(async () => router.push(`/request/${request.id}`));
    const { post } = ports.api;
    jest.spyOn(ports.api, "post").mockImplementation(async (path, body) => {
      const response = await post(path, body);
      if (path.endsWith("/status")) throw Object.assign(new Error("No connection."), { status: 0 });
      return response;
    });

    await tapOn("En route");
    await screen.findByRole("button", { name: "On site" });

    expect(screen.queryByText("No connection.")).toBeNull();
  });

  test("has its messages saved and counted as they arrive", async () => {
    await receiveText("Past the overpass");

    expect(getCached(queryKeys.messages(request.id))).toMatchObject([
      { text: "Past the overpass" },
    ]);
    expect(getCached(queryKeys.request(request.id)).unread_messages).toBe(1);
  });
});

test("a saved thread is dropped when its other party deletes their account", async () => {
  const request = await createTowRequest();
  await createQuote(request, 25_000);
  const { realtime } = await openSyncedApp("provider");
  const threadKey = queryKeys.messages(request.id);
  useSession.getState().queryClient.setQueryData(threadKey, [{ seq: 1, text: "I'm at exit 284" }]);

  await getApi("trucker").delete("/me");
  realtime.emit({ type: "connected" });

  await waitFor(() => expect(getCached(threadKey)).toBeUndefined());
});

test("notifications read with no signal are marked at the server once it returns", async () => {
  await createTowRequest();
  const { api } = await openSyncedApp("provider");
  const fetchMock = jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError());
  await tapOn(/^Notifications/);
  await sees(/You're offline/);

  fetchMock.mockRestore();
  await api.checkConnection();

  await waitFor(async () =>
    expect((await getApi("provider").get("/notifications")).unread).toBe(0),
  );
});

test("the deletion sheet follows a change to a request", async () => {
  const { realtime } = await openSyncedApp("trucker");
  for (const label of ["Settings", "Delete account"]) await tapOn(label);
  await waitFor(() => expect(getCached(queryKeys.deletion)).toBeDefined());

  const request = await createTowRequest();
  realtime.emit({ type: "status", request_id: request.id });

  await sees(/1 open request/);
});

test("Sign out mentions unsent messages", async () => {
  const { realtime } = await openSyncedApp("trucker");
  jest.spyOn(realtime, "send").mockImplementation(() => {});
  queueMessage("job", { text: "Flashers are on" });

  for (const label of ["Settings", "Sign out"]) await tapOn(label);

  await sees("You have 1 unsent message");
});
