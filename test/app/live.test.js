import { createLocalPush } from "@fourways/dev/stand-ins/push";
import { SECOND } from "@fourways/domain/time";
import { openSocket } from "@fourways/mobile/device/socket";
import { createRealtime } from "@fourways/mobile/services/realtime";
import { act, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { openApp, sees } from "./support/phone.js";

describe("the socket", () => {
  let sockets, disconnect;

  beforeEach(() => {
    sockets = [];
    jest.useFakeTimers();
    jest.spyOn(Math, "random").mockReturnValue(1);
    globalThis.WebSocket = class {
      send = jest.fn();
      close = jest.fn();
      openedAt = Date.now();
      constructor(url, _protocols, { headers }) {
        Object.assign(this, { url, headers });
        sockets.push(this);
      }
    };
    disconnect = createRealtime({ baseUrl: "https://api.example.com" }, openSocket).connect(
      "token",
    );
  });

  afterEach(() => {
    disconnect();
    Math.random.mockRestore();
    jest.useRealTimers();
  });

  function failAndWait() {
    const failedAt = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    jest.runOnlyPendingTimers();
    return (sockets.at(-1).openedAt - failedAt) / SECOND;
  }

  test("carries its token in a header, and not in its URL", () => {
    expect(sockets[0].url).toBe("wss://api.example.com/ws");
    expect(sockets[0].headers).toEqual({ Authorization: "Bearer token" });
  });

  test("retries ever more slowly, and starts over once the server has answered", () => {
    expect(Array.from({ length: 7 }, failAndWait)).toEqual([1, 2, 4, 8, 16, 20, 20]);

    sockets.at(-1).onopen();
    sockets.at(-1).onmessage({ data: '{"type":"pong"}' });
    expect(failAndWait()).toBe(1);
  });

  test("pings a quiet link, and replaces it when no answer comes", () => {
    sockets[0].onopen();

    jest.advanceTimersByTime(20 * SECOND);
    expect(sockets[0].send.mock.calls).toEqual([['{"type":"ping"}']]);
    jest.advanceTimersByTime(11 * SECOND);

    expect(sockets[0].close).toHaveBeenCalled();
    expect(sockets).toHaveLength(2);
  });
});

describe("behind another app", () => {
  const moveTo = (state) =>
    act(() => {
      AppState.currentState = state;
      for (const [type, listener] of AppState.addEventListener.mock.calls) {
        if (type === "change") listener(state);
      }
    });

  async function openLeads(status) {
    const notifier = { onOpen: () => () => {}, show: jest.fn() };
    const ports = await openApp("provider", { notifier, push: createLocalPush({ status }) });
    await sees("Available");
    return ports;
  }

  test("news goes to the tray, and coming back renews the socket", async () => {
    const { push, notifier, realtime } = await openLeads("granted");
    const reconnect = jest.spyOn(realtime, "reconnect");
    const lead = { id: "1", type: "new_lead", request_id: "2", title: "New lead", body: "Walcott" };

    moveTo("background");
    push.emit(lead);
    expect(notifier.show.mock.calls).toEqual([[lead]]);

    moveTo("active");
    await waitFor(() => expect(reconnect).toHaveBeenCalled());
  });

  test("without permission it closes the socket", async () => {
    const { realtime } = await openLeads("denied");
    const heard = [];
    realtime.onEvent(({ type }) => heard.push(type));

    moveTo("background");
    expect(heard).toEqual(["disconnected"]);
    moveTo("active");
    expect(heard).toEqual(["disconnected", "connected"]);
  });
});
