import { isVerifiedAt } from "@fourways/domain/verification";

import { notFound } from "#src/platform/errors";

import { selectVerification } from "./verification-sql.js";

function getStatus({ verified_until, submission }, isVerified) {
  if (submission && submission.status !== "approved") return submission.status;
  if (isVerified) return "verified";
  return submission || verified_until ? "lapsed" : "none";
}

export async function showVerification({ db, clock }, providerId) {
  const verification = await selectVerification(db, providerId);
  if (!verification) throw notFound("provider");

  const isVerified = isVerifiedAt(verification, clock.now());
  return {
    status: getStatus(verification, isVerified),
    verified_until: isVerified ? verification.verified_until : null,
    submission: verification.submission,
  };
}

/** Resolves to the JPEG. The caller checks that the actor is the provider or an operator. */
export async function readInsurancePhoto({ db, photoStore }, providerId) {
  const storageKey = (await selectVerification(db, providerId))?.submission?.storage_key;
  const jpeg = storageKey && (await photoStore.get(storageKey));
  if (!jpeg) throw notFound("photo");
  return jpeg;
}
