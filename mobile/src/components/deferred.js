import { useDeferredValue } from "react";

/** False in a component's first frame, and true from the background render that follows it. */
export const useIsPastFirstFrame = () => useDeferredValue(true, false);

/** Keeps a list, or the lower part of a page, out of the first frame, so that the page opens sooner. */
export const Deferred = ({ children }) => useIsPastFirstFrame() && children;
