import { ADD_A_CERTIFICATE } from "@fourways/domain/schemas/verification";
import { getExpiryProblem, isLegalIdentityChange } from "@fourways/domain/verification";

import { publishAccountChange } from "#src/features/accounts/account-events";
import { lockUser } from "#src/features/accounts/account-sql";
import { withFile } from "#src/features/photos/add-photo";
import { cleanJpeg } from "#src/features/photos/jpeg";
import { deleteLooseFiles } from "#src/features/photos/loose-file-sql";
import { newStorageKey } from "#src/features/photos/storage-keys";
import { transact } from "#src/platform/context";
import { invalid, unauthenticated } from "#src/platform/errors";

import { clearVerifiedUntil, selectVerification, upsertSubmission } from "./verification-sql.js";

/** Replaces the provider's submission. Without a `photo`, the previous one's is kept. */
export async function submitVerification(context, actor, { photo, ...details }) {
  const problem = getExpiryProblem(details.insurance_expires_on, context.clock.now());
  if (problem) throw invalid({ insurance_expires_on: problem });
  if (!photo) return transact(context, (tx) => saveSubmission(tx, actor.id, details));

  const { bytes } = await cleanJpeg(photo, actor.id);
  const storage_key = newStorageKey();
  return withFile(context, storage_key, bytes, async (tx) => {
    await saveSubmission(tx, actor.id, { ...details, storage_key });
    await deleteLooseFiles(tx.db, [storage_key]);
  });
}

async function saveSubmission(tx, providerId, details) {
  if (!(await lockUser(tx.db, providerId))) throw unauthenticated();
  const { submission: previous } = await selectVerification(tx.db, providerId);
  const submission = { storage_key: previous?.storage_key, ...details };
  if (!submission.storage_key) throw invalid({ photo: ADD_A_CERTIFICATE });

  await upsertSubmission(tx.db, providerId, submission, tx.clock.now());
  publishAccountChange(tx, [providerId]);
  if (previous && isLegalIdentityChange(previous, submission)) {
    await clearVerifiedUntil(tx.db, providerId);
  }
}
