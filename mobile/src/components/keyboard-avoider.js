import { KeyboardAvoidingView } from "react-native";

import { space } from "#src/design/tokens";

import { useFootMargin } from "./screen.js";

/**
 * A full-window view that pads its content above the keyboard. Android needs it as well as iOS,
 * because an edge-to-edge window is not resized.
 */
export function KeyboardAvoider(props) {
  // The keyboard covers the bottom safe area, so it may overlap the margin reserved for that.
  const overlap = useFootMargin() - space.sm;
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-overlap} {...props} />;
}
