import { describePlace } from "@fourways/domain/address";
import { router } from "expo-router";
import { useState } from "react";

import { Button, IconButton } from "#src/components/button";
import { Row } from "#src/components/layout";
import { Summary } from "#src/components/list-row";
import { ErrorNotice } from "#src/components/notice";
import { Panel } from "#src/components/panel";
import { Pill } from "#src/components/pill";
import { dotted } from "#src/design/format";
import { useServiceType } from "#src/hooks/use-service-types";
import { getDraftPlace, useRequestDraft } from "#src/state/request-draft";

import { DiscardDraftSheet } from "./discard-draft-sheet.js";
import { SubmissionStatus } from "./submission-status.js";

/** For Home: a request that is still on the phone, whether unfinished or waiting to go out. */
export function DraftCard() {
  const { draft, submission, errors } = useRequestDraft();
  const { label, icon } = useServiceType(draft.service_type);

  const place = getDraftPlace(draft);
  const where = place && describePlace(place).short;
  if (submission) {
    return (
      <SubmissionStatus caption={dotted(label, where)}>
        <Actions openLabel="View request" />
      </SubmissionStatus>
    );
  }

  const [message] = Object.values(errors);
  return (
    <Panel tone={message && "danger"}>
      <Summary icon={icon} iconTone="violet" title={label} caption={dotted("Not sent", where)}>
        <Pill label="Draft" tone="violet" />
      </Summary>
      <ErrorNotice error={message && { message }} />
      <Actions openLabel="Continue draft" />
    </Panel>
  );
}

function Actions({ openLabel }) {
  const [isDiscarding, setDiscarding] = useState(false);
  return (
    <Row gap="xs">
      <Button
        label={openLabel}
        variant="secondary"
        size="compact"
        grow
        onPress={() => router.navigate("/new-request")}
      />
      <IconButton icon="trash-2" label="Discard" onPress={() => setDiscarding(true)} />
      {isDiscarding && <DiscardDraftSheet onClose={() => setDiscarding(false)} />}
    </Row>
  );
}
