import { router, useFocusEffect, useLocalSearchParams, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useState } from "react";

import { goBack } from "#src/components/header";
import { Screen } from "#src/components/screen";
import { useDraftPicker } from "#src/hooks/use-draft-picker";
import { useServiceType } from "#src/hooks/use-service-types";
import { chooseService } from "#src/screens/questions/draft-changes";
import { resumeDraft, STEP, updateDraft, useRequestDraft } from "#src/state/request-draft";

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
  const { draft, errors, submission } = useRequestDraft();
  const [isOpen, setOpen] = useState(false);

  useFocusEffect(
    useCallback(() => {
      setOpen(true);
      if (useRequestDraft.getState().submission) return;
      resumeDraft();
      if (type) updateDraft((open) => ({ ...chooseService(open, type), step: STEP.location }));
    }, [type]),
  );

  if (!isOpen || !draft) return <Screen />;
  if (submission?.isDelayed) return <UnsentScreen draft={draft} />;
  return <Form draft={draft} errors={errors} isSending={Boolean(submission)} />;
}

function Form({ draft, errors, isSending }) {
  const { step } = draft;
  const picker = useDraftPicker();
  const navigation = useNavigation();
  const { label } = useServiceType(draft.service_type);

  function goTo(next) {
    updateDraft({ step: next });
    // A shortcut is spent by now: reloading this address must not lead back to its step.
    router.setParams({ type: undefined });
  }

  const canStepBack = step > STEP.service && !isSending;
  const stepBack = () => goTo(step - 1);
  // Android's back button and the iOS swipe do what the header's Back does.
  usePreventRemove(canStepBack, ({ data: { action } }) =>
    ["GO_BACK", "POP"].includes(action.type) ? stepBack() : navigation.dispatch(action),
  );

  const Step = STEP_SCREENS[step];
  const formTitle = step === STEP.service ? "New request" : label;
  return (
    <StepFrame value={{ step, formTitle, picker, onBack: canStepBack ? stepBack : goBack }}>
      <Step draft={draft} update={updateDraft} errors={errors} onNext={() => goTo(step + 1)} />
    </StepFrame>
  );
}
