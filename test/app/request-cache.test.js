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

const id = "request-id";
const ASSIGNED = { id, version: 1, status: "assigned" };
const EN_ROUTE = { id, version: 2, status: "en_route" };
const CANCELLED = { id, version: 3, status: "cancelled" };

const advanceTimers = (milliseconds = 2000) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

beforeEach(() => jest.useFakeTimers());

/** Mounts a request, its lists and a write, over a server whose `request` the test sets. */
async function renderRequest() {
  const server = { request: ASSIGNED, paths: [] };
  const realtime = createLocalRealtime();
  const api = {
    async get(path, query) {
      server.paths.push(path);
      if (path !== "/requests") return server.request;
      return { items: query.group === "active" ? [server.request] : [], next: null };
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
