import { useState } from "react";

import { Button, IconButton } from "#src/components/button";
import { goBack, Header } from "#src/components/header";
import { Row } from "#src/components/layout";
import { Pill } from "#src/components/pill";
import { Screen } from "#src/components/screen";
import { touch } from "#src/design/tokens";
import { useServiceType } from "#src/hooks/use-service-types";
import { PhotoStrip } from "#src/screens/photos/photo-strip";
import { SafetyActions } from "#src/screens/request/safety-actions";
import { withdrawSubmission } from "#src/state/draft-submission";
import { getDraftPlace } from "#src/state/request-draft";

import { DiscardDraftSheet } from "./discard-draft-sheet.js";
import { DraftSummary } from "./draft-summary.js";
import { SubmissionStatus } from "./submission-status.js";

/** A submitted draft that is still on the phone. Calls and texts often work where data does not. */
export function UnsentScreen({ draft }) {
  const { label } = useServiceType(draft.service_type);
  const [isDiscarding, setDiscarding] = useState(false);

  return (
    <Screen
      header={<Header title={label} badge={<Pill label="Not sent" tone="amber" />} />}
      footer={
        <Row gap="xs">
          <Button
            label="Edit request"
            icon="pencil"
            variant="secondary"
            grow
            onPress={withdrawSubmission}
          />
          <IconButton
            icon="trash-2"
            label="Discard"
            tone="danger"
            onPress={() => setDiscarding(true)}
            style={{ width: touch.main, height: touch.main }}
          />
        </Row>
      }
    >
      <SubmissionStatus caption="Your request is saved on this phone" />
      <SafetyActions request={{ ...getDraftPlace(draft), answers: draft.answers }} />
      <DraftSummary draft={draft} />
      <PhotoStrip photos={draft.photos} />
      {isDiscarding && (
        <DiscardDraftSheet onDiscarded={goBack} onClose={() => setDiscarding(false)} />
      )}
    </Screen>
  );
}
