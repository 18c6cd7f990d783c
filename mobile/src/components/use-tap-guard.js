import { useEffect, useState } from "react";

// Longer than it takes to notice a change and stop a thumb.
const GUARD_DURATION_MS = 1000;

/** True for a moment after mounting and after each change of `key`. Always false with no `key`. */
export function useTapGuard(key) {
  const [guard, setGuard] = useState({ key, isActive: true });
  if (guard.key !== key) setGuard({ key, isActive: true });

  useEffect(() => {
    if (key === undefined) return;
    const timer = setTimeout(() => setGuard({ key, isActive: false }), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [key]);

  return key !== undefined && guard.isActive;
}
