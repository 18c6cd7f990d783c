import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, gutter, radius, space } from "#src/design/tokens";

import { Button, IconButton } from "./button.js";
import { Frost } from "./frost.js";
import { Column, Row } from "./layout.js";
import { ErrorNotice } from "./notice.js";
import { useFootMargin } from "./screen.js";
import { Text } from "./text.js";

/** A panel over the foot of the screen. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children }) {
  const paddingTop = useSafeAreaInsets().top + space.xl;
  const paddingBottom = useFootMargin();

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Column style={[styles.sheet, { paddingBottom }]}>
          <Frost />
          <Row style={styles.inset}>
            <Text role="heading" variant="section" grow>
              {title}
            </Text>
            <IconButton icon="x" label="Close" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.inset}>
            <Column>{children}</Column>
          </ScrollView>
          {footer && (
            <Column gap="xs" style={styles.inset}>
              {footer}
            </Column>
          )}
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Asks before an action. `confirm` holds the props of its Button; `error` is its last failure. */
export function ConfirmSheet({
  title,
  message,
  confirm,
  dismissLabel = "Not now",
  error,
  onClose,
  children,
}) {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button {...confirm} />
          <Button label={dismissLabel} variant="link" onPress={onClose} />
        </>
      }
    >
      {message && <Text tone="soft">{message}</Text>}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    paddingTop: space.md,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.leadingBorder,
    borderTopLeftRadius: radius.leading,
    borderTopRightRadius: radius.leading,
    overflow: "hidden",
  },
  inset: { paddingHorizontal: gutter },
});
