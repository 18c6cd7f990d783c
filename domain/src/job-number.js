// At most nine digits, so that a phone number is never taken for a job number.
const JOB_NUMBER = /^(?:job|receipt)?\s*(?:#|no\.?|number)?\s*(\d{1,9})$/i;

/** The number in "100021", "#100021" or "Job No. 100,021", or null. */
export function parseJobNumber(text) {
  const withoutGrouping = text.trim().replace(/(?<=\d)[, ](?=\d{3}\b)/g, "");
  const digits = withoutGrouping.match(JOB_NUMBER)?.[1];
  return digits ? Number(digits) : null;
}
