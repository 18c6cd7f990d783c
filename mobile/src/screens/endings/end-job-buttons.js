import { getEndingRefusal } from "@fourways/domain/endings";
import { canTake } from "@fourways/domain/lifecycle";
import { useState } from "react";

import { Button } from "#src/components/button";
import { useUser } from "#src/hooks/use-account";
import { useNow } from "#src/hooks/use-now";

import { BackOutButton } from "./back-out-button.js";
import { EndingSheet, isOvertaken } from "./ending-sheet.js";
import { endingTerms } from "./ending-terms.js";

const TRUCKER_ENDINGS = ["cancel", "no_show", "call_off"];

function TruckerEndings({ request }) {
  const [asked, setAsked] = useState(null);
  const now = useNow();
  const offered = TRUCKER_ENDINGS.filter((action) => !getEndingRefusal(action, request, now));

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
      {(offered.includes(asked) || isOvertaken(asked, request)) && (
        <EndingSheet
          request={request}
          action={asked}
          onCallOff={() => setAsked("call_off")}
          onClose={() => setAsked(null)}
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
