import { DAY, SECOND } from "@fourways/domain/time";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";

import { useConnection } from "#src/state/connection";

import { packCache, unpackCache } from "./cache-format.js";
import { queryKeys } from "./query-keys.js";
import { keepNewerRequest } from "./request-cache.js";

// Raise this when a screen starts to rely on something that earlier responses lacked.
const FORMAT = "2";
const KEPT_FOR = 7 * DAY;

const isWorthRetrying = (failures, { status }) =>
  failures < 1 && (status === 0 || status >= 500) && useConnection.getState().isOnline;

// Data whose refresh failed is kept: that is just when it is needed.
const isWorthSaving = ({ state, options }) => state.data !== undefined && options.gcTime !== 0;

export function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Every call is tried, even offline: it may be the first to get through.
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        retry: isWorthRetrying,
        // Long enough that the parts of one screen share a response.
        staleTime: 2 * SECOND,
        gcTime: KEPT_FOR,
      },
      mutations: { networkMode: "always" },
    },
  });
  queryClient.setQueryDefaults(queryKeys.requests, { structuralSharing: keepNewerRequest });
  return queryClient;
}

/** One account's cache of server data. It survives a restart, and `close` leaves nothing of it. */
export async function openQueryCache(storage, userId) {
  const queryClient = createQueryClient();
  let isOpen = true;

  const persister = createAsyncStoragePersister({
    key: `${userId}/query-cache`,
    storage: {
      getItem: (key) => storage.getItem(key).catch(() => null),
      // Saves are throttled, so one can fall due after the cache was closed.
      setItem: (key, value) => isOpen && storage.setItem(key, value),
      removeItem: (key) => storage.removeItem(key),
    },
    serialize: packCache,
    deserialize: unpackCache,
  });
  const saved = { queryClient, persister, buster: FORMAT };

  // A cache that cannot be restored is dropped, and fills again from the server.
  await persistQueryClientRestore({ ...saved, maxAge: KEPT_FOR }).catch(() => {});
  const stopSaving = persistQueryClientSubscribe({
    ...saved,
    dehydrateOptions: { shouldDehydrateQuery: isWorthSaving, shouldDehydrateMutation: () => false },
  });

  return {
    queryClient,
    async close() {
      isOpen = false;
      stopSaving();
      queryClient.clear();
      await persister.removeClient();
    },
  };
}

/**
 * For when another party's data has been erased. Responses in use are left to their refetch, except
 * threads, which only ever fetch newer messages.
 */
export function dropSavedCopies(queryClient) {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  queryClient.resetQueries({ queryKey: queryKeys.threads });
}
