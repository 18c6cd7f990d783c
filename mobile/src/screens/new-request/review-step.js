import { use } from "react";

import { Button } from "#src/components/button";
import { ErrorNotice, Footnote } from "#src/components/notice";
import { useIsOffline } from "#src/hooks/use-connection";
import { MapCard } from "#src/screens/places/map-card";
import { getPinAnchor } from "#src/services/pin";
import { submitDraft } from "#src/state/draft-submission";
import { photosThatAre, useRequestDraft } from "#src/state/request-draft";

import { DraftPhotos } from "./draft-photos.js";
import { DraftSummary } from "./draft-summary.js";
import { StepFrame, StepScreen } from "./step-screen.js";

export function ReviewStep({ draft, update, errors }) {
  const isSending = useRequestDraft(({ submission }) => Boolean(submission));
  const truck = { id: "truck", ...draft.place, icon: "truck", tone: "amber", label: "Your truck" };

  return (
    <StepScreen
      title="Ready to send?"
      footer={
        <>
          <ErrorNotice error={errors.form && { message: errors.form }} />
          <Submit draft={draft} isSending={isSending} />
        </>
      }
    >
      {draft.place && <MapCard markers={[truck]} height={124} />}
      <DraftSummary draft={draft} onEdit={(step) => isSending || update({ step })} />
      <DraftPhotos />
    </StepScreen>
  );
}

/** What Submit will do, or what it `isBlocked` by. */
function readiness(draft, { isOffline, isPreparing }) {
  const waiting = photosThatAre("waiting", draft).length;
  if (isPreparing || (waiting > 0 && !isOffline)) {
    const note = "Photos are uploading. Remove any that you can't wait for.";
    return { isBlocked: true, icon: "cloud-upload", tone: "accent", note };
  }
  if (photosThatAre("failed", draft).length > 0) {
    const note = "Retry or remove the photo that didn't upload.";
    return { isBlocked: true, icon: "circle-alert", tone: "danger", note };
  }
  return isOffline
    ? { icon: "wifi-off", tone: "amber", note: "It waits on this phone until you have signal." }
    : { icon: "shield-check", tone: "success", note: "Free to post. You choose whether to book." };
}

function Submit({ draft, isSending }) {
  const { picker } = use(StepFrame);
  const { isBlocked, note, ...look } = readiness(draft, {
    isOffline: useIsOffline(),
    isPreparing: picker.preparing > 0,
  });

  return (
    <>
      <Footnote {...look}>{note}</Footnote>
      <Button
        label="Submit"
        icon="send"
        busy={isSending}
        disabled={isBlocked}
        onPress={() => submitDraft(getPinAnchor(draft.place))}
      />
    </>
  );
}
