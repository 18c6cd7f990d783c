import { MAX_REQUEST_PHOTOS } from "@fourways/domain/limits";

import { Button } from "#src/components/button";
import { Row } from "#src/components/layout";
import { Notice } from "#src/components/notice";
import { useAddedPhotos } from "#src/hooks/use-added-photos";

import { PhotoField } from "./photo-field.js";

const BUTTON = { variant: "secondary", size: "compact", grow: true };

/** The photos of an open request, and the buttons that add more. */
export function AddedPhotos({ request }) {
  const { photos, picker, hasFailed, error, retryFailed, removeFailed } = useAddedPhotos(request);
  return (
    <PhotoField
      label="Photos"
      hint={`Up to ${MAX_REQUEST_PHOTOS}`}
      photos={photos}
      limit={MAX_REQUEST_PHOTOS}
      picker={picker}
    >
      {hasFailed && (
        <Notice
          tone="danger"
          icon="circle-alert"
          title="A photo didn't upload"
          message={error?.message}
        >
          <Row gap="xs">
            <Button {...BUTTON} label="Retry" onPress={retryFailed} />
            <Button {...BUTTON} label="Remove" onPress={removeFailed} />
          </Row>
        </Notice>
      )}
    </PhotoField>
  );
}
