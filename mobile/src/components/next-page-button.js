import { Button } from "./button.js";

/** Loads the next page of an infinite `query`, for a list that does not load on scroll. */
export const NextPageButton = ({ query, label }) =>
  query.hasNextPage && (
    <Button
      label={label}
      variant="link"
      busy={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
