import { HOUR } from "@fourways/domain/time";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { dropSavedCopies } from "#src/services/query-cache";
import { queryKeys } from "#src/services/query-keys";
import { refreshQueries } from "#src/services/refresh-queries";
import { startSessionCleanup } from "#src/services/session-cleanup";
import { useSession } from "#src/state/session";

import { usePorts } from "./use-ports.js";

const UNTIL_KNOWN = { sign_in_channels: ["phone", "email"], support_contact: null };

export const useUser = () => useSession((session) => session.user);

/**
 * Keeps the user in step with the server. The query's data is the `erasure_count` that the cache
 * reflects, so the two are saved together.
 */
export function useAccountSync() {
  const { api, session, files } = usePorts();
  useQuery({
    queryKey: queryKeys.account,
    async queryFn({ signal, client }) {
      const user = await api.get("/me", {}, { signal });
      if (signal.aborted) return user.erasure_count;

      const knownCount =
        client.getQueryData(queryKeys.account) ?? useSession.getState().user?.erasure_count;
      if (user.erasure_count > knownCount) {
        dropSavedCopies(client);
        await files.clearCache();
      }
      await session.updateUser(user);
      return user.erasure_count;
    },
  });
}

/** A write that is answered with the user as they now stand. */
export function useAccountChange(path, { method = "put", onSaved, onError } = {}) {
  const { api, session } = usePorts();
  const queryClient = useQueryClient();
  return useMutation({
    // The server then asks before it withdraws a quote.
    mutationFn: (changes) => api[method](path, { keep_quotes: true, ...changes }),
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: queryKeys.account });
      if (queryClient !== useSession.getState().queryClient) return;
      onSaved?.();
      await session.updateUser(user);
      refreshQueries(queryClient);
    },
    onError,
  });
}

export const isAboutQuotes = (error) => error?.code === "quotes_at_stake";

/** What the operator has set up: the ways to sign in, and whom to ask for help. */
export function useServerConfig() {
  const { api } = usePorts();
  const { data } = useQuery({
    queryKey: queryKeys.config,
    queryFn: () => api.get("/config"),
    staleTime: HOUR,
  });
  return data ?? UNTIL_KNOWN;
}

/** Signs out at once, whatever the signal: a phone that is handed on must not stay signed in. */
export const useSignOut = () => usePorts().session.signOut;

export function useSessionCleanup() {
  const ports = usePorts();
  useEffect(() => startSessionCleanup(ports), [ports]);
}

/** The query of what deleting the account would do as things stand, and the mutation that does it. */
export function useAccountDeletion() {
  const { api, session } = usePorts();
  return {
    preview: useQuery({
      queryKey: queryKeys.deletion,
      queryFn: () => api.get("/me/deletion"),
      gcTime: 0,
    }),
    deletion: useMutation({ mutationFn: () => session.endForGood(() => api.delete("/me")) }),
  };
}
