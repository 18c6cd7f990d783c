import { getDriverEnding } from "@fourways/domain/endings";
import { useState } from "react";

import { Button } from "#src/components/button";
import { useNow } from "#src/hooks/use-now";

import { EndingSheet } from "./ending-sheet.js";
import { getEndingTerms } from "./ending-terms.js";

/** The trucker's one way out of an open or running request, or `fallback` once there is none. */
export function DriverEndingLink({ request, fallback }) {
  const [askedAction, setAskedAction] = useState(null);
  const now = useNow();
  const action = getDriverEnding(request, now);

  return (
    <>
      {action ? (
        <Button
          label={getEndingTerms(action, request, now).label}
          variant="link"
          tone="danger"
          onPress={() => setAskedAction(action)}
        />
      ) : (
        fallback
      )}
      {askedAction && (
        <EndingSheet
          request={request}
          action={askedAction}
          now={now}
          onCallOff={() => setAskedAction("call_off")}
          onClose={() => setAskedAction(null)}
        />
      )}
    </>
  );
}
