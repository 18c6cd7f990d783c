import { createAccountStore } from "./account-store.js";

/**
 * What the user has read and the server has yet to hear of, oldest first. A mark is one of:
 *
 *   { request_id, seq }   a chat, up to that message
 *   { ids }               some notifications
 *   { through }           every notification up to that time
 */
export const useReadMarks = createAccountStore({
  name: "read-marks",
  version: 1,
  initial: { marks: [] },
});

export const getMarkId = (mark) => JSON.stringify(mark);

export function addReadMark(mark) {
  const { marks } = useReadMarks.getState();
  if (marks.some((queued) => getMarkId(queued) === getMarkId(mark))) return;
  useReadMarks.setState({ marks: [...marks, mark] });
}

export const removeReadMark = (mark) =>
  useReadMarks.setState(({ marks }) => ({ marks: marks.filter((queued) => queued !== mark) }));
