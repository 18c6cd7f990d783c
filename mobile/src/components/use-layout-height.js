import { useState } from "react";

/** Returns `[height, onLayout]`, where `height` is that of the view which is given `onLayout`. */
export function useLayoutHeight() {
  const [height, setHeight] = useState(0);
  return [height, ({ nativeEvent }) => setHeight(nativeEvent.layout.height)];
}
