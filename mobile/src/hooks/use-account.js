import { HOUR } from "@fourways/domain/time";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { keepTrying } from "#src/services/keep-trying";
import { queryKeys } from "#src/services/query-keys";
import { useSession } from "#src/state/session";

import { usePorts } from "./use-ports.js";

const UNTIL_KNOWN = { sign_in_channels: ["phone", "email"], support_contact: null };

export const useUser = () => useSession((session) => session.user);

/** Keeps the user in step with changes made on the account's other phones. */
export function useAccountSync() {
  const { api, session } = usePorts();
  useQuery({
    queryKey: queryKeys.account,
    async queryFn({ signal }) {
      const user = await api.get("/me", {}, { signal });
      if (!signal.aborted) await session.updateUser(user);
      return user.id;
    },
  });
}

/** A write that is answered with the user as they now stand. */
export function useAccountChange(path, { onSaved, onError } = {}) {
  const { api, session } = usePorts();
  const queryClient = useQueryClient();
  return useMutation({
    // The server then asks before it withdraws a quote.
    mutationFn: (changes) => api.put(path, { keep_quotes: true, ...changes }),
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: queryKeys.account });
      if (queryClient !== useSession.getState().queryClient) return;
      onSaved?.();
      await session.updateUser(user);
      queryClient.invalidateQueries();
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

/** Revokes a signed-out token at the server, retrying whenever the app is online. */
export function useTokenRevocation() {
  const { auth, session } = usePorts();
  const token = useSession((state) => state.tokenToRevoke);

  useEffect(() => {
    if (!token) return;
    const controller = new AbortController();
    keepTrying(controller.signal, async () => {
      const isRevoked = await auth.signOut(token).then(
        () => true,
        (error) => error.status === 401,
      );
      if (isRevoked) await session.deleteRevokedToken(token);
    });
    return () => controller.abort();
  }, [auth, session, token]);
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
