import { Ports } from "@fourways/mobile/hooks/use-ports";
import { useRequest, useRequestMutation } from "@fourways/mobile/hooks/use-requests";
import { createQueryClient } from "@fourways/mobile/services/query-cache";
import { refreshQueries } from "@fourways/mobile/services/refresh-queries";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";

const id = "request-id";

const runPendingTimers = () => act(() => jest.advanceTimersByTimeAsync(1000));

beforeEach(() => jest.useFakeTimers());

test("a write's delayed response does not hide a status that arrived before it", async () => {
  let serverStatus = "assigned";
  let respond;
  const api = { get: async () => ({ id, status: serverStatus }) };
  const queryClient = createQueryClient();
  const { result } = renderHook(
    () => ({
      status: useRequest(id).data?.status,
      mutation: useRequestMutation(id, () => new Promise((resolve) => (respond = resolve))),
    }),
    {
      wrapper: ({ children }) => (
        <Ports value={{ api }}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </Ports>
      ),
    },
  );
  act(() => result.current.mutation.mutate());
  await runPendingTimers();
  serverStatus = "cancelled";
  refreshQueries(queryClient);
  await runPendingTimers();

  respond({ id, status: "en_route" });
  await runPendingTimers();

  expect(result.current.status).toBe("cancelled");
});
