// Android cannot read back a stored value of 2 MB, and a character can take three bytes.
const MAX_CHARACTERS = 500_000;

/** A paged query's `data` with only its first page. Any other data is returned unchanged. */
export const keepFirstPage = (data) =>
  data?.pageParams
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;

/** A query as the next start should find it: with its data, no failure, and due for a refresh. */
const atRest = (query) => ({
  ...query,
  state: {
    ...query.state,
    data: keepFirstPage(query.state.data),
    status: "success",
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  },
});

/** react-query's cache as text of a bounded size. The most recent responses get the room. */
export function packCache({ clientState, ...stamp }) {
  let room = MAX_CHARACTERS;
  const queries = clientState.queries
    .map(atRest)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length + 1;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...stamp, clientState: { mutations: [], queries } });
}

export function unpackCache(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
