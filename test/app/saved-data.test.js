import { openQueryCache } from "@fourways/mobile/services/query-cache";
import { createAccountStore } from "@fourways/mobile/state/account-store";
import AsyncStorage from "@react-native-async-storage/async-storage";

const letCacheSave = () => jest.advanceTimersByTimeAsync(5000);

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

test("the saved cache keeps the newest responses that fit", async () => {
  const { queryClient } = await openQueryCache(AsyncStorage, "dana");
  for (let age = 0; age < 300; age++) {
    queryClient.setQueryData([age], "x".repeat(10_000), { updatedAt: Date.now() - age });
  }
  await letCacheSave();

  const restarted = (await openQueryCache(AsyncStorage, "dana")).queryClient;
  expect([0, 40, 50].map((age) => restarted.getQueryData([age])?.length)).toEqual([
    10_000,
    10_000,
    undefined,
  ]);
  expect((await AsyncStorage.getItem("dana/query-cache")).length).toBeLessThan(501_000);
});

test("a cache of another format is dropped", async () => {
  (await openQueryCache(AsyncStorage, "dana")).queryClient.setQueryData(["leads"], []);
  await letCacheSave();
  await AsyncStorage.mergeItem("dana/query-cache", JSON.stringify({ buster: "0" }));

  const { queryClient } = await openQueryCache(AsyncStorage, "dana");
  expect(queryClient.getQueryData(["leads"])).toBeUndefined();
});

test("a save that falls due after sign-out leaves nothing behind", async () => {
  const cache = await openQueryCache(AsyncStorage, "dana");
  for (const key of ["leads", "requests"]) cache.queryClient.setQueryData([key], []);
  await cache.close();
  await letCacheSave();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

describe("an account's store", () => {
  const OLD = JSON.stringify({ version: 1, state: { note: "Flat" } });
  const store = createAccountStore({
    name: "notes",
    version: 2,
    migrate: ({ note }) => ({ notes: [note] }),
    initial: { notes: [] },
  });
  beforeEach(() => AsyncStorage.setItem("dana/notes", OLD));

  test("carries an older shape over, for its own account only", async () => {
    await store.open(AsyncStorage, "dana");
    expect(store.getState()).toEqual({ notes: ["Flat"] });

    await store.open(AsyncStorage, "lee");
    expect(store.getState()).toEqual({ notes: [] });
  });

  test("never writes over what it failed to read", async () => {
    await store.open({ ...AsyncStorage, getItem: () => Promise.reject(new Error()) }, "dana");
    store.setState({ notes: ["Blowout"] });

    expect(await AsyncStorage.getItem("dana/notes")).toBe(OLD);
  });
});
