import { usePagedQuery } from "@fourways/mobile/hooks/use-paged-query";
import { Ports } from "@fourways/mobile/hooks/use-ports";
import { openQueryCache } from "@fourways/mobile/services/query-cache";
import { useConnection } from "@fourways/mobile/state/connection";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";

const QUERY_KEY = ["leads"];

const runTimers = () => act(() => jest.advanceTimersByTimeAsync(5000));

beforeEach(async () => {
  jest.useFakeTimers();
  useConnection.setState({ isOnline: true });
  await AsyncStorage.clear();
});

/** Renders a list with two pages loaded. Each page's only item is its index. */
async function renderTwoPages() {
  const api = { get: async (_path, { cursor }) => ({ items: [cursor ?? 0], next: cursor + 1 }) };
  const { queryClient } = await openQueryCache(AsyncStorage, "dana");
  const { result } = renderHook(() => usePagedQuery({ queryKey: QUERY_KEY, path: "/leads" }), {
    wrapper: ({ children }) => (
      <Ports value={{ api }}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </Ports>
    ),
  });
  await runTimers();
  result.current.fetchNextPage();
  await runTimers();
  expect(result.current.data.items).toEqual([0, 1]);
  return result;
}

test("dropLaterPages keeps only the first page", async () => {
  const result = await renderTwoPages();

  result.current.dropLaterPages();
  await runTimers();

  expect(result.current).toMatchObject({ data: { items: [0] }, hasNextPage: true });
});

test("dropLaterPages keeps every page while offline", async () => {
  const result = await renderTwoPages();
  useConnection.setState({ isOnline: false });

  result.current.dropLaterPages();
  await runTimers();

  expect(result.current.data.items).toEqual([0, 1]);
});

test("only the first page is restored after a restart", async () => {
  await renderTwoPages();

  const { queryClient } = await openQueryCache(AsyncStorage, "dana");

  expect(queryClient.getQueryData(QUERY_KEY).pages).toEqual([{ items: [0], next: 1 }]);
});
