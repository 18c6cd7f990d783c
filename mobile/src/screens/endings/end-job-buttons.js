import { canTake } from "@fourways/domain/lifecycle";
import { useState } from "react";

import { Button } from "#src/components/button";
import { Sheet } from "#src/components/sheet";
import { Text } from "#src/components/text";
import { useUser } from "#src/hooks/use-account";
import { useNow } from "#src/hooks/use-now";

import { BackOutButton } from "./back-out-button.js";
import { EndingSheet } from "./ending-sheet.js";
import { endingTerms } from "./ending-terms.js";

const TRUCKER_ENDINGS = ["cancel", "no_show", "call_off"];

/** Replaces the free Cancel under a thumb that may be on its way down, so no tap here costs money. */
const ProviderLeftSheet = ({ request, onCallOff, onClose }) => (
  <Sheet
    title={`${request.provider.business_name} just left`}
    onClose={onClose}
    footer={
      <>
        <Button label="Keep the job" onPress={onClose} />
        <Button
          label={endingTerms("call_off", request).label}
          variant="danger"
          onPress={onCallOff}
        />
      </>
    }
  >
    <Text tone="soft">
      They set out before you cancelled. The job is still on, and nothing was charged.
    </Text>
  </Sheet>
);

function TruckerEndings({ request }) {
  const [asked, setAsked] = useState(null);
  const now = useNow();
  const offered = TRUCKER_ENDINGS.filter((action) => canTake(action, request, now));
  const close = () => setAsked(null);

  return (
    <>
      {offered.map((action) => (
        <Button
          key={action}
          label={endingTerms(action, request).label}
          variant={action === "no_show" ? "secondary" : "danger"}
          onPress={() => setAsked(action)}
        />
      ))}
      {offered.includes(asked) && (
        <EndingSheet request={request} terms={endingTerms(asked, request)} onClose={close} />
      )}
      {asked === "cancel" && offered.includes("call_off") && (
        <ProviderLeftSheet
          request={request}
          onCallOff={() => setAsked("call_off")}
          onClose={close}
        />
      )}
    </>
  );
}

/** The ways in which this person can end the request now, each behind a sheet with its cost. */
export function EndJobButtons({ request }) {
  if (useUser()?.role === "trucker") return <TruckerEndings request={request} />;
  return canTake("back_out", request) ? <BackOutButton request={request} /> : null;
}
