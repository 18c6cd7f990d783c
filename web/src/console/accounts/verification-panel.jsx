import { formatCalendarDate } from "@fourways/domain/calendar-date";
import { getExpiryDate } from "@fourways/domain/verification";

import { API_ROOT } from "#console/api.js";
import { DecisionForm } from "#console/components/decision-form.jsx";
import { dotted } from "#console/format.js";
import { Fact, Panel } from "#shared/components/panel.jsx";
import { Photo } from "#shared/components/photo.jsx";

function describeStatus({ status, verified_until, submission }) {
  if (verified_until)
    return `Verified through ${formatCalendarDate(getExpiryDate(verified_until))}`;
  if (status === "rejected") return dotted("Rejected", submission.rejection_reason);
  if (status === "lapsed") return "Its verification has lapsed.";
  return status === "none" && "No papers sent. Approving verifies it for a year.";
}

const Submission = ({ accountId, submission }) => (
  <>
    <Photo
      path={`${API_ROOT}/accounts/${accountId}/insurance-photo`}
      version={submission.storage_key}
      label="Insurance certificate"
      caption="Insurance certificate · Click to enlarge"
    />
    <Fact label="Legal name">{submission.legal_name}</Fact>
    <Fact label="Street address">{submission.street_address}</Fact>
    <div className="columns">
      <Fact label="Insurance expires">{formatCalendarDate(submission.insurance_expires_on)}</Fact>
      <Fact label="USDOT or license">{submission.license_number ?? "Not given"}</Fact>
    </div>
  </>
);

export function VerificationPanel({ account: { id, name, verification }, title, children }) {
  const { status, submission } = verification;
  const isPending = status === "pending";
  const body = { verification_id: submission?.id };
  const statusText = describeStatus(verification);

  const rejection = {
    label: isPending ? "Reject" : "Revoke verification",
    variant: "danger",
    path: `/accounts/${id}/reject`,
    body,
    confirmation: `${name} is not verified, and can read why.`,
  };
  const approval = {
    label: "Approve",
    variant: isPending ? "primary" : "secondary",
    path: `/accounts/${id}/verify`,
    body,
    confirmation: `${name} is verified.`,
  };
  const canReject = isPending || status === "verified";

  return (
    <Panel variant={isPending ? "leading" : undefined} title={title}>
      {children}
      {statusText && <p className="caption">{statusText}</p>}
      {submission && <Submission accountId={id} submission={submission} />}
      <DecisionForm
        hint={
          canReject
            ? `Logged. If you ${isPending ? "reject" : "revoke"}, the provider reads it.`
            : undefined
        }
        actions={[canReject && rejection, status !== "verified" && approval]}
      />
    </Panel>
  );
}
