import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "#src/services/query-keys";

import { usePorts } from "./use-ports.js";

const queryKey = queryKeys.sessions;

/** The account's signed-in phones, this one first. */
export function useSessions() {
  const { api } = usePorts();
  return useQuery({
    queryKey,
    queryFn: async () => (await api.get("/me/sessions")).items,
    staleTime: 0,
  });
}

export function useSignOutOthers() {
  const { api } = usePorts();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post("/auth/sign-out-others"),
    async onSuccess() {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (sessions) => sessions.filter(({ current }) => current));
    },
  });
}
