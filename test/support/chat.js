/** "cab 1", "cab 2", ... */
export const numbered = (word, count) =>
  Array.from({ length: count }, (_, index) => `${word} ${index + 1}`);

export const textsOf = (messages) => messages.map(({ text }) => text);

/** Every message of a thread, or every one after `last`. */
export async function readThread(person, request, last) {
  const after = last ? `&after=${last.id}` : "";
  const { items, next } = await person.get(`/requests/${request.id}/messages?limit=100${after}`);
  return next ? [...items, ...(await readThread(person, request, items.at(-1)))] : items;
}
