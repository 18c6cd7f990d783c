import { ShowingCache } from "@fourways/mobile/components/last-updated";
import { QueryList } from "@fourways/mobile/components/query-list";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

const ITEMS = [{ id: "first" }];
const OFFLINE_FAILURE = { hasNextPage: true, isError: true, error: { code: "offline" } };

async function renderList(queryFields, { isOffline = false } = {}) {
  const query = {
    data: ITEMS,
    dataUpdatedAt: Date.now(),
    fetchNextPage: jest.fn(),
    ...queryFields,
  };
  render(
    <ShowingCache value={isOffline}>
      <QueryList query={query} items={ITEMS} renderItem={({ id }) => <Text>{id}</Text>} />
    </ShowingCache>,
    { wrapper: (props) => <SafeAreaInsetsContext value={{ bottom: 0 }} {...props} /> },
  );
  await screen.findByText("first");
  return query;
}

test("the end of the list does not fetch a page again after it failed", async () => {
  const query = await renderList(OFFLINE_FAILURE);

  fireEvent(screen.getByText("first"), "endReached");

  expect(query.fetchNextPage).not.toHaveBeenCalled();
});

test("a page that failed offline leaves a note", async () => {
  await renderList(OFFLINE_FAILURE);

  expect(screen.getByText("The rest needs a signal.")).toBeOnTheScreen();
});

test.each([
  [false, 0],
  [true, 1],
])("with isOffline %s, Last updated appears %d times", async (isOffline, expectedCount) => {
  await renderList({}, { isOffline });

  expect(screen.queryAllByText(/^Last updated/)).toHaveLength(expectedCount);
});
