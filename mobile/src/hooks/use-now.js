import { SECOND } from "@fourways/domain/time";
import { useEffect, useState } from "react";

/** The time, kept fresh enough for ages and countdowns. */
export function useNow(interval = 15 * SECOND) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), interval);
    return () => clearInterval(timer);
  }, [interval]);
  return now;
}
