import { listOf } from "../words.js";

const wordsFor = (option) => option.says ?? option.label;
const labelsOf = (options) => options.map((option) => option.label).join(", ");

export const choice = {
  read: (given, { options }) =>
    options.some((option) => option.value === given)
      ? { answer: given }
      : { problem: `Pick one of these: ${labelsOf(options)}.` },

  readBack(answer, question) {
    const option = question.options.find(({ value }) => value === answer);
    const standsAlone = option.says && !question.says;
    return { value: option.label, [standsAlone ? "sentence" : "words"]: wordsFor(option) };
  },
};

export const choices = {
  read(given, { options }) {
    const values = options.map((option) => option.value);
    return Array.isArray(given) && given.every((value) => values.includes(value))
      ? { answer: values.filter((value) => given.includes(value)) }
      : { problem: `Pick any of these: ${labelsOf(options)}.` };
  },

  readBack(answer, { options }) {
    const picked = options.filter(({ value }) => answer.includes(value));
    return { value: labelsOf(picked), words: listOf(picked.map(wordsFor)) };
  },
};

export const yesNo = {
  read: (given) =>
    typeof given === "boolean" ? { answer: given } : { problem: "Pick yes or no." },

  readBack: (answer, { label, says_yes, says_no }) =>
    answer
      ? { value: "Yes", words: "yes", sentence: says_yes, brief: label }
      : { value: "No", words: "no", sentence: says_no, brief: "" },
};
