import { useState } from "react";

import { useIsAttended } from "#src/hooks/use-is-attended";
import { useIsLooking } from "#src/hooks/use-is-looking";
import { useReadMark } from "#src/hooks/use-thread";

/** Marks the thread read while its end is in view. Returns how many messages came since it was. */
export function useSeen(requestId, rows, isAtEnd) {
  const isLooking = useIsLooking();
  const isAttended = useIsAttended();
  const [seenSeq, setSeenSeq] = useState(0);
  const unseen = rows.filter((message) => !message.isOwn && message.seq > seenSeq);
  if (isLooking && isAttended && isAtEnd && unseen.length > 0) setSeenSeq(unseen.at(-1).seq);

  useReadMark(requestId, seenSeq);
  return unseen.length;
}
