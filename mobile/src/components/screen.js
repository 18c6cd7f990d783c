import { LinearGradient } from "expo-linear-gradient";
import { createContext, use, useState } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardStickyView,
  useKeyboardState,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, gradients, gutter, space } from "#src/design/tokens";

import { FormScrollView } from "./form-scroll-view.js";
import { Column } from "./layout.js";
import { useLayoutHeight } from "./use-layout-height.js";

/** How much of the screen's foot the floating tab bar covers. */
export const TabBarClearance = createContext(0);

/** The bottom margin: the safe-area inset, plus a gap above Android's navigation bar. */
export const useFootMargin = () => Math.max(useSafeAreaInsets().bottom + space.xs, space.lg);

/** The padding after which scrolled content clears both the home bar and the tab bar. */
export const useFootClearance = () => useFootMargin() + use(TabBarClearance);

/** How much of the bottom margin the keyboard may cover, since it hides the home bar. */
const useKeyboardOverlap = () => useFootClearance() - space.sm;

/** A scroll view's `refreshControl`, which spins until `onRefresh` settles. */
export function usePullToRefresh(onRefresh) {
  const [isRefreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  function refresh() {
    setRefreshing(true);
    onRefresh().finally(() => setRefreshing(false));
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.sheet}
    />
  );
}

const Footer = (props) => (
  <Column gap="xs" style={[styles.footer, { marginBottom: useKeyboardOverlap() }]} {...props} />
);

function ScrollingBody({ footer, scrollRef, onRefresh, contentStyle, children }) {
  const paddingBottom = useFootClearance();
  const overlap = useKeyboardOverlap();
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, onFooterLayout] = useLayoutHeight();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  return (
    <>
      <FormScrollView
        ref={scrollRef}
        footerHeight={footer ? footerHeight : 0}
        extraKeyboardSpace={-overlap}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, !footer && { paddingBottom }, contentStyle]}
      >
        {children}
      </FormScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: overlap }} style={isKeyboardVisible && styles.opaque}>
          <Footer onLayout={onFooterLayout}>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}

const FixedBody = ({ footer, children }) => (
  <KeyboardAvoidingView
    behavior="padding"
    automaticOffset
    keyboardVerticalOffset={-useKeyboardOverlap()}
    style={styles.fill}
  >
    <View style={styles.fill}>{children}</View>
    {footer && <Footer>{footer}</Footer>}
  </KeyboardAvoidingView>
);

/**
 * A page with a pinned `header`, content that scrolls, and a `footer` for its main button, pinned
 * above the keyboard. With `scroll={false}` the content fills the page and scrolls itself, as a
 * list does.
 */
export function Screen({ header, scroll = true, ...body }) {
  return (
    <LinearGradient colors={gradients.page} style={styles.fill}>
      {header && <Column style={styles.header}>{header}</Column>}
      {scroll ? <ScrollingBody {...body} /> : <FixedBody {...body} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: gutter, paddingTop: space.md, paddingBottom: space.sm },
  content: { flexGrow: 1, gap: space.sm, paddingHorizontal: gutter, paddingBottom: space.sm },
  footer: { paddingHorizontal: gutter, paddingVertical: space.sm },
  // Above the keyboard, the footer covers scrolled content.
  opaque: { backgroundColor: colors.sheet },
});
