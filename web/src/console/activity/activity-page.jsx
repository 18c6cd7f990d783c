import { formatInZone } from "@fourways/domain/job-time";
import { History } from "lucide-react";

import { AccountLink, JobLink } from "#console/components/links.jsx";
import { Page } from "#console/components/page.jsx";
import { PagedTable } from "#console/components/table.jsx";
import { formatLocalDate, LOCAL_ZONE } from "#console/format.js";
import { usePagedQuery } from "#console/queries.js";

import { describeAction, getOperatorName } from "./describe-action.js";

const COLUMNS = [
  {
    header: "When",
    className: "narrow",
    render: ({ created_at }) => (
      <>
        {formatInZone(created_at, LOCAL_ZONE, "clockWithZone")}
        <p className="caption">{formatLocalDate(created_at)}</p>
      </>
    ),
  },
  { header: "Who", render: getOperatorName },
  {
    header: "What, and why",
    className: "primary",
    render: (entry) => (
      <>
        <strong>{describeAction(entry)}</strong>
        {entry.reason && <q className="user-text">{entry.reason}</q>}
      </>
    ),
  },
  {
    header: "On",
    render: ({ request_id, number, user_id, subject_name }) => (
      <>
        <p>
          {user_id ? (
            <AccountLink id={user_id}>{subject_name ?? "Account"}</AccountLink>
          ) : (
            subject_name
          )}
        </p>
        {request_id && <JobLink id={request_id} number={number} />}
      </>
    ),
  },
];

const NO_ACTIVITY = {
  icon: History,
  title: "No activity yet",
  text: "Every action, here or on the command line, is logged with its operator and reason.",
};

export function ActivityPage() {
  const query = usePagedQuery("/activity", { limit: 50 });
  return (
    <Page title="Activity" badges={<p className="muted">Who did what, and why</p>}>
      <PagedTable label="Actions" query={query} columns={COLUMNS} empty={NO_ACTIVITY} />
    </Page>
  );
}
