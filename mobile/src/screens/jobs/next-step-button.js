import { stepFrom, TRANSITIONS } from "@fourways/domain/lifecycle";
import { useState } from "react";

import { Button } from "#src/components/button";
import { ErrorNotice } from "#src/components/notice";
import { useIsOffline } from "#src/hooks/use-connection";
import { useJobStep } from "#src/hooks/use-job-step";

import { CompleteSheet } from "./complete-sheet.js";

const BUTTONS = {
  depart: { label: "En route", icon: "navigation" },
  arrive: { label: "On site", icon: "map-pin-check" },
  complete: { label: "Complete", icon: "circle-check" },
};

export function NextStepButton({ request }) {
  const step = useJobStep(request.id);
  const [isConfirming, setConfirming] = useState(false);
  const action = stepFrom(request.status);
  const take = {
    busy: step.isPending,
    offline: useIsOffline(),
    onPress: () => step.mutate(TRANSITIONS[action].to),
  };

  if (action !== "complete") {
    return (
      <>
        <ErrorNotice error={step.error} />
        <Button {...BUTTONS[action]} {...take} />
      </>
    );
  }
  return (
    <>
      <Button {...BUTTONS[action]} offline={take.offline} onPress={() => setConfirming(true)} />
      {isConfirming && (
        <CompleteSheet
          request={request}
          confirm={take}
          error={step.error}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
