import { Ports } from "@fourways/mobile/hooks/use-ports";
import { useThread } from "@fourways/mobile/hooks/use-thread";
import { createQueryClient } from "@fourways/mobile/services/query-cache";
import { receiveMessage } from "@fourways/mobile/services/thread-cache";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";

const REQUEST_ID = "request-1";

const createMessage = (seq) => ({ id: seq, seq, request_id: REQUEST_ID });
const runTimers = () => act(() => jest.advanceTimersByTimeAsync(1000));

beforeEach(() => jest.useFakeTimers());

test("an empty thread that receives message 2 fetches the missed message 1", async () => {
  const storedMessages = [];
  const api = { get: async (_path, { after = 0 }) => ({ items: storedMessages.slice(after) }) };
  const queryClient = createQueryClient();
  const { result } = renderHook(() => useThread(REQUEST_ID).query.data, {
    wrapper: ({ children }) => (
      <Ports value={{ api }}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </Ports>
    ),
  });
  await runTimers();
  expect(result.current).toEqual([]);

  storedMessages.push(createMessage(1), createMessage(2));
  receiveMessage(queryClient, createMessage(2));
  await runTimers();

  expect(result.current).toEqual([createMessage(1), createMessage(2)]);
});
