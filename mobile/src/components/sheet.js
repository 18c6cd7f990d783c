import { Pressable, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, gutter, radius, space } from "#src/design/tokens";

import { Button, IconButton } from "./button.js";
import { SheetScrollView } from "./form-scroll-view.js";
import { Frost } from "./frost.js";
import { Column, Row } from "./layout.js";
import { ErrorNotice } from "./notice.js";
import { Overlay } from "./overlay.js";
import { useFootMargin } from "./screen.js";
import { Text } from "./text.js";
import { useLayoutHeight } from "./use-layout-height.js";

/** A bottom sheet. It is open while it is mounted. */
export function Sheet({ title, onClose, footer, children }) {
  const paddingTop = useSafeAreaInsets().top + space.xl;
  const paddingBottom = useFootMargin();
  const [footerHeight, onFooterLayout] = useLayoutHeight();

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={space.sm - paddingBottom}
        style={[styles.scrim, { paddingTop }]}
      >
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
          <SheetScrollView footerHeight={footerHeight} contentContainerStyle={styles.inset}>
            <Column>{children}</Column>
          </SheetScrollView>
          {footer && (
            <Column gap="xs" onLayout={onFooterLayout} style={[styles.inset, styles.footer]}>
              {footer}
            </Column>
          )}
        </Column>
      </KeyboardAvoidingView>
    </Overlay>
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
  footer: { paddingTop: space.xs },
});
