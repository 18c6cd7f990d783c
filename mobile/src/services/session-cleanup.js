import { useSession } from "#src/state/session";

import { startTasks } from "./task-runner.js";

/**
 * Revokes a signed-out token, and erases the drafts of signed-out accounts that have since been
 * deleted. Returns a function that stops.
 */
export function startSessionCleanup({ api, auth, session }) {
  const createRevocationTask = (token) => ({
    id: token,
    run: () => auth.signOut(token),
    onSuccess: () => session.deleteRevokedToken(token),
    onRefusal: ({ status }) => status === 401 && session.deleteRevokedToken(token),
  });

  const createDeletionCheckTask = (userId) => ({
    id: userId,
    run: (signal) => api.get(`/accounts/${userId}/deletion`, null, { signal, token: null }),
    onSuccess: ({ deleted }) => session.finishDeletionCheck(userId, deleted),
    onRefusal: () => session.finishDeletionCheck(userId, false),
  });

  return startTasks(useSession, ({ tokenToRevoke, signedOutUserIds }) => [
    ...(tokenToRevoke ? [createRevocationTask(tokenToRevoke)] : []),
    ...signedOutUserIds.map(createDeletionCheckTask),
  ]);
}
