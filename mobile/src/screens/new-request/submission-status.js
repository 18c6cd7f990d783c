import { milesBetween } from "@fourways/domain/geo";

import { Button } from "#src/components/button";
import { Summary } from "#src/components/list-row";
import { Notice } from "#src/components/notice";
import { Panel } from "#src/components/panel";
import { Text } from "#src/components/text";
import { countOf, formatMiles } from "#src/design/format";
import { useIsOffline } from "#src/hooks/use-connection";
import { usePorts } from "#src/hooks/use-ports";
import { pinFromFix } from "#src/services/pin";
import { changePlace } from "#src/services/place-change";
import { confirmPlace } from "#src/state/draft-submission";
import { photosThatAre, removeDraftPhotos, useRequestDraft } from "#src/state/request-draft";

import { FailedPhotos } from "./failed-photos.js";

/** Why a submitted draft has not gone out, and what the trucker can do about it. */
export function SubmissionStatus({ caption, children }) {
  const { draft, submission, mayHaveArrived } = useRequestDraft();
  if (!submission) return null;

  return (
    <Panel leading tone="amber">
      <Summary
        icon="hourglass"
        iconTone="amber"
        title={mayHaveArrived ? "Assume nobody has been told yet" : "Nobody has been told yet"}
        caption={caption}
      />
      <Holdup draft={draft} submission={submission} />
      {children}
    </Panel>
  );
}

function Holdup({ draft, submission }) {
  const { camera } = usePorts();
  const isOffline = useIsOffline();
  const waiting = photosThatAre("waiting", draft);

  if (submission.movedTo) return <MovedQuestion draft={draft} submission={submission} />;
  if (photosThatAre("failed", draft).length > 0) return <FailedPhotos draft={draft} isSubmitted />;
  if (isOffline) {
    return <Text tone="soft">Keep Fourways open. It goes out as soon as you have signal.</Text>;
  }
  if (waiting.length === 0) return <Text tone="soft">Trying to send it now…</Text>;
  return (
    <>
      <Text tone="soft">Uploading {countOf(waiting.length, "photo")} first…</Text>
      <Button
        label={`Skip ${waiting.length > 1 ? "them" : "it"} and send now`}
        variant="secondary"
        size="compact"
        onPress={() => removeDraftPhotos(camera, waiting)}
      />
    </>
  );
}

function MovedQuestion({ draft, submission: { from, movedTo } }) {
  const miles = milesBetween(from ?? draft.place, movedTo);
  const choice = { size: "compact", guardKey: draft.id };

  return (
    <Notice
      icon="map-pin"
      title={`You've moved ${formatMiles(miles)} since you wrote it`}
      message="Where should help come?"
    >
      <Button
        {...choice}
        label="Where I am now"
        onPress={() => confirmPlace(changePlace(draft, pinFromFix(movedTo)))}
      />
      <Button
        {...choice}
        label="The original spot"
        variant="secondary"
        onPress={() => confirmPlace()}
      />
    </Notice>
  );
}
