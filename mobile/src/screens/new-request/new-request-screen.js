import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, useState } from "react";

import { goBack } from "#src/components/header";
import { Screen } from "#src/components/screen";
import { useBackOverride } from "#src/hooks/use-back-override";
import { usePhotoPicker } from "#src/hooks/use-photo-picker";
import { useServiceType } from "#src/hooks/use-service-types";
import { chooseService } from "#src/screens/questions/draft-changes";
import {
  addDraftPhoto,
  hasEntries,
  resumeDraft,
  STEP,
  updateDraft,
  useRequestDraft,
} from "#src/state/request-draft";

import { DetailsStep } from "./details-step.js";
import { LocationStep } from "./location-step.js";
import { ReviewStep } from "./review-step.js";
import { ServiceStep } from "./service-step.js";
import { StepFrame } from "./step-screen.js";
import { UnsentScreen } from "./unsent-screen.js";

const STEP_SCREENS = {
  [STEP.service]: ServiceStep,
  [STEP.location]: LocationStep,
  [STEP.details]: DetailsStep,
  [STEP.review]: ReviewStep,
};

export function NewRequestScreen() {
  const { type } = useLocalSearchParams();
  const { default_urgency } = useServiceType(type);
  const { draft, errors, submission } = useRequestDraft();
  const [isOpen, setOpen] = useState(false);

  useFocusEffect(
    useCallback(() => {
      setOpen(true);
      if (useRequestDraft.getState().submission) return;
      resumeDraft();
      if (hasEntries(useRequestDraft.getState().draft)) return;
      const service = { code: type, default_urgency };
      if (type) updateDraft((open) => ({ ...chooseService(open, service), step: STEP.location }));
    }, [type, default_urgency]),
  );

  if (!isOpen || !draft) return <Screen />;
  if (submission?.isDelayed) return <UnsentScreen draft={draft} />;
  return <Form draft={draft} errors={errors} isSending={Boolean(submission)} />;
}

function Form({ draft, errors, isSending }) {
  const { step } = draft;
  const { type: shortcutType } = useLocalSearchParams();
  const picker = usePhotoPicker(`request/${draft.id}`, addDraftPhoto);
  const { label } = useServiceType(draft.service_type);

  function showStep(next) {
    updateDraft({ step: next });
    // Clear the shortcut's `type` parameter, so that refocusing the screen does not reapply it.
    if (shortcutType) router.setParams({ type: undefined });
  }

  const canStepBack = step > STEP.service && !isSending;
  const showPreviousStep = () => showStep(step - 1);
  useBackOverride(canStepBack, showPreviousStep);

  const Step = STEP_SCREENS[step];
  const formTitle = step === STEP.service ? "New request" : label;
  return (
    <StepFrame value={{ step, formTitle, picker, onBack: canStepBack ? showPreviousStep : goBack }}>
      <Step draft={draft} update={updateDraft} errors={errors} onNext={() => showStep(step + 1)} />
    </StepFrame>
  );
}
