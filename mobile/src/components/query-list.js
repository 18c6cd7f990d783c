import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { gutter, space } from "#src/design/tokens";

import { useIsPastFirstFrame } from "./deferred.js";
import { SectionTitle } from "./header.js";
import { LastUpdated } from "./last-updated.js";
import { Column } from "./layout.js";
import { NextPageButton } from "./next-page-button.js";
import { useFootClearance, usePullToRefresh } from "./screen.js";
import { Skeleton } from "./skeleton.js";
import { QueryFallback } from "./states.js";

// New rows arrive at the top, where they must come into view.
const FOLLOW_NEW_ROWS = { disabled: true };
const NO_ITEMS = [];

/** Items under a heading, for a QueryList. A section with no items leaves no heading. */
export const section = (title, items) =>
  items.length > 0 ? [{ id: title, sectionTitle: title }, ...items] : [];

/**
 * A react-query result as a list with every state: skeleton, `empty`, error with Retry, pull to
 * refresh, further pages and "last updated". It goes in a `<Screen scroll={false}>`.
 */
export function QueryList({ query, items, renderItem, header, empty }) {
  const paddingBottom = useFootClearance();
  const refreshControl = usePullToRefresh(query.refetch);
  // FlashList mounts and measures its first rows in several passes, which would block the first frame.
  const showsRows = useIsPastFirstFrame();
  // A failure resizes the footer, which reports the end of the list again.
  const canLoadNextPage = query.hasNextPage && !query.isFetchingNextPage && !query.isError;

  return (
    <FlashList
      data={(showsRows && items) || NO_ITEMS}
      keyExtractor={(item) => item.id}
      // When its size changes, FlashList asks for the type of row 0 even if there is none.
      getItemType={(item) => (item?.sectionTitle ? "title" : "row")}
      renderItem={({ item }) => (
        <View style={styles.row}>
          {item.sectionTitle ? <SectionTitle title={item.sectionTitle} /> : renderItem(item)}
        </View>
      )}
      ListHeaderComponent={
        <Column style={header ? styles.row : styles.bareHeader}>
          <LastUpdated query={query} />
          {header}
        </Column>
      }
      ListEmptyComponent={query.data ? showsRows && empty : <QueryFallback query={query} />}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={() => canLoadNextPage && query.fetchNextPage()}
      onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y <= 0 && query.dropLaterPages()}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={FOLLOW_NEW_ROWS}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: gutter, paddingBottom }}
    />
  );
}

function NextPageStatus({ query }) {
  if (query.isFetchingNextPage) return <Skeleton rows={1} />;
  return query.isError && <NextPageButton query={query} label="Load more" />;
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.sm },
  bareHeader: { paddingBottom: space.xxs },
});
