import { useEffect, useImperativeHandle, useRef } from "react";
import { Keyboard, Platform, ScrollView, TextInput } from "react-native";

import { space } from "#src/design/tokens";

const LABEL_OFFSET = space.xxl;

// `contains` is not enough: on Android, a sheet is a descendant of its screen's scroll view.
function isNearestScrollView(scrollView, input) {
  let ancestor = input.parentElement;
  while (ancestor && ancestor.tagName !== scrollView.tagName) ancestor = ancestor.parentElement;
  return ancestor === scrollView;
}

/** Moves a focused input from the lower half to the top, so its error or suggestions are visible. */
function scrollToFocusedInput(scrollView) {
  if (!Keyboard.isVisible()) return;
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView || !isNearestScrollView(scrollView, input)) return;

  const viewport = scrollView.getBoundingClientRect();
  const inputRect = input.getBoundingClientRect();
  if (inputRect.bottom > viewport.top + viewport.height / 2) {
    scrollView.scrollTo({ y: scrollView.scrollTop + inputRect.top - viewport.top - LABEL_OFFSET });
  }
}

/** A ScrollView that keeps the focused input visible when the keyboard resizes it. */
export function FormScrollView({ ref, ...props }) {
  const scrollViewRef = useRef(null);
  useImperativeHandle(ref, () => scrollViewRef.current);

  // iOS emits `keyboardDidShow` after the resize and Android before it, so `onLayout` scrolls too.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      scrollToFocusedInput(scrollViewRef.current),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={() => scrollToFocusedInput(scrollViewRef.current)}
      keyboardShouldPersistTaps="handled"
      // iOS has no system Back button to dismiss the keyboard of a multiline input.
      keyboardDismissMode={Platform.select({ ios: "on-drag" })}
      {...props}
    />
  );
}
