import { Button } from "#src/components/button";
import { ErrorNotice, Notice } from "#src/components/notice";

import { PhotoField } from "./photo-field.js";

/** Takes what `useFinalPhoto` returns. */
export const FinalPhoto = ({ photo, picker, error, retry, remove }) => (
  <PhotoField
    label="Final photo"
    photos={photo ? [photo] : []}
    limit={1}
    picker={picker}
    onRemove={remove}
  >
    {photo?.status === "failed" ? (
      <Notice
        tone="danger"
        icon="circle-alert"
        title="The photo didn't upload"
        message={error?.message}
      >
        <Button
          label="Retry"
          icon="refresh-cw"
          variant="secondary"
          size="compact"
          onPress={retry}
        />
      </Notice>
    ) : (
      <ErrorNotice error={error} />
    )}
  </PhotoField>
);
