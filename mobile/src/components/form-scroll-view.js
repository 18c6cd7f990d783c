import { useEffect, useRef, useState } from "react";
import { Platform } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardEvents,
  useKeyboardState,
} from "react-native-keyboard-controller";

import { space, touch } from "#src/design/tokens";

// Below the caret: the rest of its field, and the field's error or first suggestion.
const CARET_CLEARANCE = space.xl + touch.min;

/** Keeps the focused input above the keyboard, and above a footer of `footerHeight` on top of it. */
export const FormScrollView = ({ footerHeight, ...props }) => (
  <KeyboardAwareScrollView
    bottomOffset={footerHeight + CARET_CLEARANCE}
    // Scrolling back would undo a form's own scroll, to its map or its first error.
    disableScrollOnKeyboardHide
    keyboardShouldPersistTaps="handled"
    // iOS has no system Back button to dismiss the keyboard of a multiline input.
    keyboardDismissMode={Platform.select({ ios: "on-drag" })}
    {...props}
  />
);

function useIsKeyboardFullyOpen() {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener("keyboardDidShow", () => setOpen(true)),
      KeyboardEvents.addListener("keyboardWillHide", () => setOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}

/**
 * A FormScrollView inside a KeyboardAvoidingView. Its input rises with the keyboard, so it is
 * measured only once both have stopped. Android's own ScrollView follows the input as it resizes.
 */
export function SheetScrollView(props) {
  const scrollViewRef = useRef(null);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const isEnabled = useIsKeyboardFullyOpen() && Platform.OS === "ios";
  useEffect(() => {
    if (isEnabled) scrollViewRef.current.assureFocusedInputVisible();
  }, [isEnabled]);

  return (
    <FormScrollView
      ref={scrollViewRef}
      enabled={isEnabled}
      extraKeyboardSpace={-keyboardHeight}
      {...props}
    />
  );
}
