import { describePlace } from "@fourways/domain/address";
import { router } from "expo-router";

import { Button } from "#src/components/button";
import { Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { Sheet } from "#src/components/sheet";
import { Text } from "#src/components/text";
import { dotted } from "#src/design/format";
import { useServiceType } from "#src/hooks/use-service-types";

import { useDiscardWarning } from "./discard-draft-sheet.js";

/** Asks before a new request replaces the unsent `draft`. */
export function ExistingDraftSheet({ draft, onReplace, onClose }) {
  const { label, icon } = useServiceType(draft.service_type);
  const warning = useDiscardWarning();

  function continueDraft() {
    onClose();
    router.push("/new-request");
  }

  const choices = (
    <>
      <Button label="Start a new request" icon="siren" guardKey={draft.id} onPress={onReplace} />
      <Button label="Continue draft" variant="secondary" onPress={continueDraft} />
    </>
  );
  return (
    <Sheet title="Replace your unsent request?" footer={choices} onClose={onClose}>
      <Panel>
        <Summary
          icon={icon}
          iconTone="violet"
          title={label}
          caption={dotted(
            draft.urgency === "scheduled" && "Scheduled",
            draft.place && describePlace(draft.place).short,
          )}
        />
      </Panel>
      <Text tone="soft">A new request discards this draft. {warning}</Text>
    </Sheet>
  );
}
