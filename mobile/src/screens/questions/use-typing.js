import { useState } from "react";

/** Half-typed text cannot be read yet, so its error is held back until the typing is over. */
export function useTyping({ error, onChange }) {
  const [isTyping, setTyping] = useState(false);
  return {
    error: isTyping ? undefined : error,
    onBlur: () => setTyping(false),
    onChangeText(text) {
      setTyping(true);
      onChange(text);
    },
  };
}
