import { useLocalSearchParams } from "expo-router";
import { useEffect } from "react";

import { goBack } from "#src/components/header";
import { startDraft, STEP, updateDraft, useRequestDraft } from "#src/state/request-draft";

import { StepFrame, StepScreen } from "./step-screen.js";
import { stepScreens } from "./steps.js";

export function NewRequestScreen() {
  const { type } = useLocalSearchParams();
  const { draft, errors } = useRequestDraft();

  useEffect(() => {
    if (type) startDraft({ service_type: type, step: STEP.location });
    else if (!useRequestDraft.getState().draft) startDraft();
  }, [type]);
  if (!draft) return null;

  const { step } = draft;
  const Step = stepScreens[step] ?? StepScreen;
  const onBack = () => (step === STEP.service ? goBack() : updateDraft({ step: step - 1 }));
  return (
    <StepFrame value={{ step, formTitle: "New request", onBack }}>
      <Step
        draft={draft}
        update={updateDraft}
        errors={errors}
        onNext={() => updateDraft({ step: step + 1 })}
      />
    </StepFrame>
  );
}
