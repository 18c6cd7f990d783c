import { createLocalRealtime } from "@fourways/dev/stand-ins/realtime";
import { useLiveQueries } from "@fourways/mobile/hooks/use-live-queries";
import { Ports } from "@fourways/mobile/hooks/use-ports";
import {
  useOwnRequests,
  useRequest,
  useRequestMutation,
} from "@fourways/mobile/hooks/use-requests";
import { createQueryClient } from "@fourways/mobile/services/query-cache";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";

const mockNavigation = { isFocused: jest.fn(), addListener: jest.fn(() => () => {}) };
jest.mock("expo-router", () => ({ useNavigation: () => mockNavigation }));

const id = "request-id";
const JOB = { id, trucker_id: "trucker-id", provider_id: "provider-id", quotes: [] };
const ASSIGNED = { ...JOB, version: 1, status: "assigned" };
const EN_ROUTE = { ...JOB, version: 2, status: "en_route" };
const CANCELLED = { ...JOB, version: 3, status: "cancelled" };

const advanceTimers = (milliseconds = 2000) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

beforeEach(() => {
  jest.useFakeTimers();
  mockNavigation.isFocused.mockReturnValue(true);
  mockNavigation.addListener.mockClear();
});

/** Mounts a request, its lists and a write, over a server whose `request` the test sets. */
async function renderRequest({ isListed = true } = {}) {
  const server = { request: ASSIGNED, isListed, paths: [] };
  const realtime = createLocalRealtime();
  const api = {
    async get(path, query) {
      server.paths.push(path);
      if (path !== "/requests") return server.request;
      const hasRow = server.isListed && query.group === "active";
      return { items: hasRow ? [server.request] : [], next: null };
    },
  };
  const queryClient = createQueryClient();
  const { result } = renderHook(
    () => {
      useLiveQueries();
      const { data, refetch } = useRequest(id);
      return {
        status: data?.status,
        refetch,
        listedStatus: useOwnRequests().data?.active[0]?.status,
        mutation: useRequestMutation(
          id,
          () => new Promise((resolve) => (server.respond = resolve)),
        ),
      };
    },
    {
      wrapper: ({ children }) => (
        <Ports value={{ api, realtime }}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </Ports>
      ),
    },
  );
  await advanceTimers();
  server.paths = [];

  function publishChange(request) {
    server.request = request;
    realtime.emit({ type: "status", request_id: id, version: request.version });
  }
  async function startWrite() {
    act(() => result.current.mutation.mutate());
    await advanceTimers(0);
  }
  return { result, server, publishChange, startWrite };
}

test("a write's delayed response does not hide a status that arrived before it", async () => {
  const { result, server, publishChange, startWrite } = await renderRequest();
  await startWrite();
  publishChange(CANCELLED);
  await advanceTimers();

  server.respond(EN_ROUTE);
  await advanceTimers();

  expect(result.current.status).toBe("cancelled");
});

test("a write's response is shown with no refetch, though its event came first", async () => {
  const { result, server, publishChange, startWrite } = await renderRequest();
  await startWrite();
  publishChange(EN_ROUTE);
  await advanceTimers(300);

  server.respond(EN_ROUTE);
  await advanceTimers();

  expect(result.current.status).toBe("en_route");
  expect(server.paths).not.toContain(`/requests/${id}`);
});

test("a write whose response is lost is shown through its event", async () => {
  const { result, publishChange, startWrite } = await renderRequest();
  await startWrite();

  publishChange(EN_ROUTE);
  await advanceTimers();

  expect(result.current.status).toBe("en_route");
});

test("an event for the cached version causes no call", async () => {
  const { server, publishChange } = await renderRequest();

  publishChange(ASSIGNED);
  await advanceTimers();

  expect(server.paths).toEqual([]);
});

test("a list follows a fetch that was ahead of its event", async () => {
  const { result, server, publishChange } = await renderRequest();
  server.request = EN_ROUTE;
  await act(() => result.current.refetch());

  publishChange(EN_ROUTE);
  await advanceTimers();

  expect(result.current.listedStatus).toBe("en_route");
});

describe("a hidden list", () => {
  beforeEach(() => mockNavigation.isFocused.mockReturnValue(false));

  async function focusScreen() {
    mockNavigation.isFocused.mockReturnValue(true);
    for (const [, listener] of mockNavigation.addListener.mock.calls) listener();
    await advanceTimers();
  }

  test("takes a change from the request's own response, with no call", async () => {
    const { result, server, publishChange } = await renderRequest();

    publishChange(EN_ROUTE);
    await advanceTimers();

    expect(result.current.listedStatus).toBe("en_route");
    expect(server.paths).toEqual([`/requests/${id}`]);
  });

  test("is refetched on focus after a change", async () => {
    const { server, publishChange } = await renderRequest();
    publishChange(EN_ROUTE);
    await advanceTimers();

    await focusScreen();

    expect(server.paths).toContain("/requests");
  });

  test("is not refetched on focus if nothing changed", async () => {
    const { server } = await renderRequest();

    await focusScreen();

    expect(server.paths).toEqual([]);
  });

  test("is refetched at once if it has no row for an active request", async () => {
    const { result, server, publishChange } = await renderRequest({ isListed: false });
    server.isListed = true;

    publishChange(EN_ROUTE);
    await advanceTimers();

    expect(result.current.listedStatus).toBe("en_route");
  });
});
