function toInquiryView({ asker_ids, ...inquiry }, actor, answers) {
  const view = { ...inquiry, asker_count: asker_ids.length, is_own: asker_ids.includes(actor.id) };
  if (inquiry.kind !== "question" || inquiry.status === "waiting") return view;

  // The driver can since have added or removed the answer by editing the request.
  const answer = answers[inquiry.question_key] ?? null;
  return { ...view, answer, status: answer === null ? "skipped" : "answered" };
}

/**
 * Gives a request's `view` its inquiries as `actor` may see them, with no asker's id. Call it last:
 * answers come from `view.answers`, so they hide whatever that does.
 */
export function withInquiries(view, actor) {
  if (view.inquiries.length === 0) return view;
  const isVisible = ({ kind, answer, is_own }) =>
    actor.kind !== "provider" || is_own || kind !== "text" || answer !== null;
  const inquiries = view.inquiries.map((inquiry) => toInquiryView(inquiry, actor, view.answers));
  return { ...view, inquiries: inquiries.filter(isVisible) };
}
