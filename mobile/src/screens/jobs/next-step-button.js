import { getFreeCallOffEnd } from "@fourways/domain/endings";
import { getAcceptedQuote, stepFrom, TRANSITIONS } from "@fourways/domain/lifecycle";
import { useState } from "react";

import { Button } from "#src/components/button";
import { ErrorNotice } from "#src/components/notice";
import { useIsOffline } from "#src/hooks/use-connection";
import { useJobStep } from "#src/hooks/use-job-step";
import { useNow } from "#src/hooks/use-now";
import { usePorts } from "#src/hooks/use-ports";
import { useSavedValue } from "#src/hooks/use-saved-value";

import { CompleteSheet } from "./complete-sheet.js";
import { EarlyDepartureSheet } from "./early-departure-sheet.js";
import { UnheldDepartureSheet } from "./unheld-departure-sheet.js";

const BUTTONS = {
  depart: { label: "En route", icon: "navigation" },
  arrive: { label: "On site", icon: "map-pin-check" },
  complete: { label: "Complete", icon: "circle-check" },
};

export function NextStepButton({ request }) {
  const { positionSharing } = usePorts();
  const step = useJobStep(request.id);
  const isOffline = useIsOffline();
  const now = useNow();
  const [isConfirming, setConfirming] = useState(false);
  const [typedAmount, setTypedAmount] = useSavedValue(`final-amount/${request.id}`, null);

  const action = stepFrom(request.status);
  const freeUntil =
    action === "depart" && getFreeCallOffEnd(request, getAcceptedQuote(request), now);
  const isUnheld = action === "depart" && request.unheld_cents > 0;
  const takeStep = (fields) => step.mutate({ status: TRANSITIONS[action].to, ...fields });
  const confirm = { busy: step.isPending, offline: isOffline, onPress: () => takeStep() };
  // A step whose response was lost may have gone through.
  const error = step.variables?.status === request.status ? null : step.error;

  if (action !== "complete" && !freeUntil && !isUnheld) {
    return (
      <>
        <ErrorNotice error={error} />
        <Button {...BUTTONS[action]} {...confirm} guardKey={action} />
      </>
    );
  }

  function openSheet() {
    positionSharing.prepareStepPosition();
    setConfirming(true);
  }

  const sheet = { request, confirm, error, onClose: () => setConfirming(false) };
  return (
    <>
      <Button
        {...BUTTONS[action]}
        variant={isUnheld || request.disputed ? "secondary" : "primary"}
        offline={isOffline}
        onPress={openSheet}
      />
      {isConfirming && isUnheld && <UnheldDepartureSheet {...sheet} />}
      {isConfirming && freeUntil && !isUnheld && (
        <EarlyDepartureSheet {...sheet} freeUntil={freeUntil} />
      )}
      {isConfirming && action === "complete" && (
        <CompleteSheet
          {...sheet}
          typedAmount={typedAmount}
          onTypeAmount={setTypedAmount}
          onComplete={takeStep}
        />
      )}
    </>
  );
}
