/** Each action that the activity log records, as the console words it. */
export const OPERATOR_ACTION_LABELS = {
  approve_verification: "Verified a provider",
  reject_verification: "Rejected a verification",
  suspend_account: "Suspended an account",
  unsuspend_account: "Lifted a suspension",
  waive_debt: "Waived a debt",
  remove_rating: "Removed a rating",
  remove_comment: "Removed a comment",
  close_report: "Closed a report",
  resolve_dispute: "Resolved a dispute",
  refund_job: "Refunded a job",
  cancel_job: "Cancelled a job",
  complete_job: "Completed a job",
  open_chat: "Opened a chat",
  run_payouts: "Ran payouts",
  add_operator: "Added an operator",
  remove_operator: "Removed an operator",
};
