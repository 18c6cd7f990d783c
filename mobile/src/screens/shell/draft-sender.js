import { useQueryClient } from "@tanstack/react-query";
import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

import { Button } from "#src/components/button";
import { Sheet } from "#src/components/sheet";
import { Text } from "#src/components/text";
import { usePorts } from "#src/hooks/use-ports";
import { buzz } from "#src/services/haptics";
import { queryKeys } from "#src/services/query-keys";
import { storeRequest } from "#src/services/request-cache";
import { startDraftSender } from "#src/services/send-draft";
import { clearDraft } from "#src/state/request-draft";

/** Sends the draft from whichever screen is open, and shows the request that it became. */
export function DraftSender() {
  const ports = usePorts();
  const queryClient = useQueryClient();
  const pathname = usePathname();
  const [wasSentEarlier, setSentEarlier] = useState(false);

  const onSaved = useEffectEvent((request, { isEarlier }) => {
    storeRequest(queryClient, request);
    // A quote's event can arrive before a delayed response, while there is no query to refetch.
    queryClient.invalidateQueries({ queryKey: queryKeys.request(request.id) });
    clearDraft(ports.camera);
    buzz();
    setSentEarlier(isEarlier);
    if (pathname === "/new-request") router.replace(`/request/${request.id}`);
    else if (pathname === "/home") router.push(`/request/${request.id}`);
  });
  useEffect(() => startDraftSender(ports, (...saved) => onSaved(...saved)), [ports]);

  if (!wasSentEarlier) return null;
  const close = () => setSentEarlier(false);
  return (
    <Sheet
      title="Your request was already sent"
      onClose={close}
      footer={<Button label="Got it" onPress={close} />}
    >
      <Text tone="soft">
        An earlier try got through, so providers see it as it was then. If you changed something
        that matters since, cancel it and post again.
      </Text>
    </Sheet>
  );
}
