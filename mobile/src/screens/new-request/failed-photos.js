import { Button } from "#src/components/button";
import { Row } from "#src/components/layout";
import { Notice } from "#src/components/notice";
import { countOf } from "#src/design/format";
import { usePorts } from "#src/hooks/use-ports";
import { markDraftPhotos, photosThatAre, removeDraftPhotos } from "#src/state/request-draft";

const WEAK_SIGNAL = "The signal may be too weak for photos.";
const STILL_TRYING = "We're still trying. Your request goes out as soon as that works.";

/** The way on from uploads that failed. A submitted draft goes out as soon as either is taken. */
export function FailedPhotos({ draft, isSubmitted }) {
  const { camera } = usePorts();
  const failed = photosThatAre("failed", draft);
  if (failed.length === 0) return null;

  const isRetrying = isSubmitted && failed.every((photo) => !photo.isRefused);
  const button = { size: "compact", variant: "secondary", style: { flexGrow: 1 } };
  return (
    <Notice
      tone="danger"
      icon="circle-alert"
      title={`${countOf(failed.length, "photo")} didn't upload`}
      message={isRetrying ? STILL_TRYING : (failed[0].problem ?? WEAK_SIGNAL)}
    >
      <Row gap="xs" wrap>
        <Button {...button} label="Retry" onPress={() => markDraftPhotos(failed, "waiting")} />
        <Button
          {...button}
          label={isSubmitted ? `Send without ${failed.length > 1 ? "them" : "it"}` : "Remove"}
          variant={isSubmitted ? "primary" : "secondary"}
          onPress={() => removeDraftPhotos(camera, failed)}
        />
      </Row>
    </Notice>
  );
}
