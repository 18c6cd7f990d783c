/** Whether `answers` meet a condition, which is `{ key, is: [values] }`. */
export const isConditionMet = ({ key, is }, answers) =>
  [answers[key]].flat().some((answer) => is.includes(answer));
