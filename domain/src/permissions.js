/**
 * What each role on a request allows. A role belongs to one request, not to an account, and an
 * actor can hold several.
 */
const PERMISSIONS_BY_ROLE = {
  requester: [
    ...["view", "view_all_quotes", "edit", "book", "cancel"],
    ...["answer_extra", "pay", "chat", "rate", "dispute"],
    ...["authorize_work", "view_position", "share_link", "edit_billing"],
  ],
  payer: [
    ...["view", "view_all_quotes", "book", "answer_extra", "pay"],
    ...["view_position", "dispute", "edit_billing"],
  ],
  linkHolder: ["view_shared", "view_all_quotes"],
  // Anyone with the link can become one, so it sees no more than the link does.
  prospectivePayer: ["view_shared", "view_all_quotes", "book"],
  debtor: ["view", "pay"],
  provider: ["view", "work", "refund", "chat"],
  bidder: ["view_lead", "quote"],
  operator: ["view", "view_all_quotes", "override", "refund", "view_position"],
  system: ["automate", "override"],
};

function getRoles({ kind, id, link_id }, request, isMatch) {
  const hasOpenLink = request.status === "open" && link_id === request.payment_link_id;
  const isHeldByRole = {
    requester: kind === "trucker" && id === request.trucker_id,
    payer: kind === "payer" && id === request.payer_id,
    linkHolder: kind === "link" && hasOpenLink,
    prospectivePayer: kind === "payer" && hasOpenLink,
    debtor: kind === "trucker" && id === request.debtor_id,
    provider: kind === "provider" && id === request.provider_id,
    bidder: kind === "provider" && isMatch && request.status === "open",
    operator: kind === "operator",
    system: kind === "system",
  };
  return Object.keys(isHeldByRole).filter((role) => isHeldByRole[role]);
}

/**
 * The set of permissions that `actor`, a `{ kind, id }`, has on `request`. `isMatch` is whether the
 * actor is a provider that matches the request's service and place.
 */
export const getPermissions = (actor, request, { isMatch = false } = {}) =>
  new Set(getRoles(actor, request, isMatch).flatMap((role) => PERMISSIONS_BY_ROLE[role]));

/** The id of the payer who booked `request` through its payment link, or null. */
export const getCompanyPayerId = ({ payer_id, trucker_id }) =>
  payer_id && payer_id !== trucker_id ? payer_id : null;
