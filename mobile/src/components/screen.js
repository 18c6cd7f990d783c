import { LinearGradient } from "expo-linear-gradient";
import { createContext, use, useState } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, gradients, gutter, space } from "#src/design/tokens";

import { FormScrollView } from "./form-scroll-view.js";
import { Column } from "./layout.js";

/** How much of the screen's foot the floating tab bar covers. */
export const TabBarClearance = createContext(0);

/** The bottom margin: the safe-area inset, plus a gap above Android's navigation bar. */
export const useFootMargin = () => Math.max(useSafeAreaInsets().bottom + space.xs, space.lg);

/** The padding after which scrolled content clears both the home bar and the tab bar. */
export const useFootClearance = () => useFootMargin() + use(TabBarClearance);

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

/**
 * A page with a pinned `header`, content that scrolls, and a pinned `footer` for its main button.
 * With `scroll={false}` the content fills the page and does its own scrolling, as a list does.
 */
export function Screen({
  header,
  footer,
  scroll = true,
  scrollRef,
  onRefresh,
  contentStyle,
  children,
}) {
  const paddingBottom = useFootClearance();
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <LinearGradient colors={gradients.page} style={styles.fill}>
      {header && <Column style={styles.header}>{header}</Column>}
      {scroll ? (
        <FormScrollView
          ref={scrollRef}
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, !footer && { paddingBottom }, contentStyle]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <Column gap="xs" style={[styles.footer, { paddingBottom }]}>
          {footer}
        </Column>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: gutter, paddingTop: space.md, paddingBottom: space.sm },
  content: { flexGrow: 1, gap: space.sm, paddingHorizontal: gutter, paddingBottom: space.sm },
  footer: { paddingHorizontal: gutter, paddingTop: space.sm },
});
