import { QueryClient } from "@tanstack/react-query";

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
      mutations: { networkMode: "always" },
    },
  });

/** One account's cache of server data. */
export async function openQueryCache(_storage, _userId) {
  const queryClient = createQueryClient();
  return { queryClient, close: async () => queryClient.clear() };
}
