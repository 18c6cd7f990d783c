export const INQUIRY_KINDS = ["question", "photo", "text"];
export const INQUIRY_STATUSES = ["waiting", "answered", "skipped"];

/** Asked like a question of the type, and answered by adding a photo to the request. */
export const PHOTO_INQUIRY = { kind: "photo", question_key: "photo", text: "Can you add a photo?" };

/** The inquiry that asks one of a type's questions. */
export const toQuestionInquiry = ({ key, prompt, label }) => ({
  kind: "question",
  question_key: key,
  text: prompt ?? label,
});

export const listWaitingInquiries = ({ inquiries }) =>
  inquiries.filter(({ status }) => status === "waiting");

// A quote's `later_facts` name these as well as answers. No question's key can contain a period.
export const PHOTOS_FACT = { key: "request.photos", label: "Photo" };
export const LOCATION_FACT = { key: "request.location", label: "Location" };
export const toReplyFact = (inquiry) => ({ key: `inquiry.${inquiry.id}`, label: "Reply" });

/** One of a quote's `later_facts`, as `request` now has it: "Load: Loaded". */
export function describeLaterFact({ key, label }, request) {
  const inquiry = request.inquiries.find((each) => toReplyFact(each).key === key);
  if (inquiry?.answer) return `${inquiry.text} “${inquiry.answer}”`;
  const fact = request.facts.find((each) => each.key === key);
  return fact ? `${label}: ${fact.value}` : label;
}
