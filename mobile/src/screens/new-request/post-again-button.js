import { scheduleProblem } from "@fourways/domain/schemas/requests";
import { readAnswers } from "@fourways/domain/service-types/answers";
import { descriptionOf } from "@fourways/domain/service-types/read-back";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState } from "react";

import { Button } from "#src/components/button";
import { useActiveRepost } from "#src/hooks/use-requests";
import { useServiceType } from "#src/hooks/use-service-types";
import { hasEntries, startDraft, STEP, useRequestDraft } from "#src/state/request-draft";

import { DiscardDraftSheet } from "./discard-draft-sheet.js";

function draftLike(request, type) {
  const { service_type, answers, description, urgency, scheduled_for, lat, lng, address } = request;
  return {
    step: STEP.review,
    service_type,
    repost_of: request.repost_of ?? request.id,
    // An emergency was wherever the truck was, and the truck may have moved since.
    place: {
      lat,
      lng,
      address,
      source: "hand",
      isApproximate: request.location_approximate,
      anchor: urgency === "emergency" ? { lat, lng } : null,
    },
    answers,
    description,
    isDescriptionEdited: description !== descriptionOf(type, readAnswers(type, answers).answers),
    urgency,
    scheduled_for: scheduleProblem(scheduled_for, Date.now()) ? null : scheduled_for,
    // The server copies them, so none has to cross a weak link twice more.
    photos: request.photos
      .filter((photo) => photo.kind === "request")
      .map(({ storage_key }) => ({ id: randomUUID(), storage_key, status: "waiting" })),
  };
}

/** Opens a new draft with the answers, place and photos of an ended `request`, or its live copy. */
export function PostAgainButton({ request, ...button }) {
  const type = useServiceType(request.service_type);
  const hasDraft = useRequestDraft(({ draft }) => hasEntries(draft));
  const [isAsking, setAsking] = useState(false);
  const repost = useActiveRepost(request);

  if (repost) {
    const openRepost = () => router.replace(`/request/${repost.id}`);
    return <Button label="See the new request" icon="radar" onPress={openRepost} {...button} />;
  }

  function postAgain() {
    startDraft(draftLike(request, type));
    router.replace("/new-request");
  }

  return (
    <>
      <Button
        label="Post again"
        icon="rotate-ccw"
        onPress={hasDraft ? () => setAsking(true) : postAgain}
        {...button}
      />
      {isAsking && (
        <DiscardDraftSheet
          confirmLabel="Discard it and post again"
          onDiscarded={postAgain}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
