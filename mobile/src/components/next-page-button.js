import { Button } from "./button.js";
import { Column } from "./layout.js";
import { Text } from "./text.js";

/** Loads the next page of an infinite `query`, and says why the last attempt failed. */
export function NextPageButton({ query, label }) {
  if (!query.hasNextPage) return null;
  return (
    <Column gap="none">
      {query.isError && (
        <Text variant="caption" align="center">
          {query.error.code === "offline" ? "The rest needs a signal." : query.error.message}
        </Text>
      )}
      <Button
        label={label}
        variant="link"
        busy={query.isFetchingNextPage}
        onPress={() => query.fetchNextPage()}
      />
    </Column>
  );
}
