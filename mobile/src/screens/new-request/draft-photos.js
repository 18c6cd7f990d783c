import { MAX_REQUEST_PHOTOS } from "@fourways/domain/limits";
import { use } from "react";

import { usePorts } from "#src/hooks/use-ports";
import { PhotoField } from "#src/screens/photos/photo-field";
import { removeDraftPhotos, useRequestDraft } from "#src/state/request-draft";

import { FailedPhotos } from "./failed-photos.js";
import { StepFrame } from "./step-screen.js";

export function DraftPhotos() {
  const { camera } = usePorts();
  const { picker } = use(StepFrame);
  const { draft, submission } = useRequestDraft();
  if (!draft) return null;

  return (
    <PhotoField
      label="Photos"
      photos={draft.photos}
      limit={MAX_REQUEST_PHOTOS}
      picker={submission ? null : picker}
      onRemove={submission ? null : (photo) => removeDraftPhotos(camera, [photo])}
    >
      <FailedPhotos draft={draft} />
    </PhotoField>
  );
}
