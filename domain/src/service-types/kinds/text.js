import { NAME_LENGTH } from "../../limits.js";
import { text } from "../../schemas/fields.js";

/** Returns a `read` function that keeps text of up to `max` characters as it was typed. */
export function createVerbatimReader({ max }) {
  const schema = text({ min: 1, max }, "Use text here.");
  return (given) => {
    const { data, error } = schema.safeParse(typeof given === "number" ? String(given) : given);
    return error ? { problem: error.issues[0].message } : { answer: data.replace(/\s+/g, " ") };
  };
}

export const readVerbatim = createVerbatimReader(NAME_LENGTH);

export const freeText = {
  read: readVerbatim,
  readBack: (answer) => ({ value: answer }),
};
