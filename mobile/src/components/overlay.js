import { useIsFocused } from "expo-router";
import { createContext, use, useEffect, useId, useLayoutEffect, useRef, useState } from "react";
import { AccessibilityInfo, Modal, Platform, StyleSheet } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";

import { DoubleTapGuard } from "./double-tap-guard.js";

const SetLayersContext = createContext(null);

/**
 * Renders the iOS overlays above `children`. Their content reads only the contexts above this host
 * and receives its props one commit late, so a text input in an overlay must be a FormField, which
 * subscribes to its own value.
 */
export function OverlayHost({ children }) {
  const [layers, setLayers] = useState({});
  return (
    <SetLayersContext value={setLayers}>
      {children}
      {Object.entries(layers).map(([id, props]) => (
        <Layer key={id} {...props} />
      ))}
      <DoubleTapGuard />
    </SetLayersContext>
  );
}

function Layer({ label, onClose, children }) {
  const viewRef = useRef(null);
  useEffect(() => {
    AccessibilityInfo.sendAccessibilityEvent(viewRef.current, "focus");
  }, []);

  return (
    <Animated.View
      ref={viewRef}
      aria-label={label}
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(180)}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Animated.View>
  );
}

function PortalOverlay(props) {
  const id = useId();
  const setLayers = use(SetLayersContext);
  useLayoutEffect(() => {
    setLayers((layers) => ({ ...layers, [id]: props }));
  }, [id, props, setLayers]);
  useLayoutEffect(() => {
    return () => setLayers(({ [id]: removed, ...remaining }) => remaining);
  }, [id, setLayers]);
  return null;
}

const ModalOverlay = ({ label, onClose, children }) => (
  <Modal
    aria-label={label}
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    animationType="fade"
    onRequestClose={onClose}
  >
    {children}
    <DoubleTapGuard />
  </Modal>
);

// An iOS Modal is a presented view controller. If it unmounts while presenting the camera, or
// mounts while another is being dismissed, an empty controller remains and blocks all touches.
const PlatformOverlay = Platform.OS === "ios" ? PortalOverlay : ModalOverlay;

/** Covers the window while it is mounted and its screen is focused. */
export function Overlay(props) {
  const isFocused = useIsFocused();
  // An open keyboard belongs to an input that the overlay now covers.
  useEffect(() => {
    if (isFocused) KeyboardController.dismiss();
  }, [isFocused]);
  return isFocused && <PlatformOverlay {...props} />;
}
