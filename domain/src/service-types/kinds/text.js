import { NAME_LENGTH } from "../../limits.js";
import { text } from "../../schemas/fields.js";

const shortText = text(NAME_LENGTH, "Use text here.");

export const freeText = {
  read(given) {
    const { data, error } = shortText.safeParse(typeof given === "number" ? String(given) : given);
    return error ? { problem: error.issues[0].message } : { answer: data.replace(/\s+/g, " ") };
  },

  readBack: (answer) => ({ value: answer }),
};
