import { parseJobNumber } from "@fourways/domain/job-number";
import { Navigate } from "react-router";

import { AccountsTable } from "#console/accounts/accounts-table.jsx";
import { Page } from "#console/components/page.jsx";
import { usePagedQuery } from "#console/queries.js";
import { useSearchParam } from "#console/use-search-param.js";
import { Choices } from "#shared/components/choices.jsx";

import { JobsTable } from "./jobs-table.jsx";

const FILTERS = [
  { value: "", label: "All" },
  { value: "open", label: "Open" },
  { value: "running", label: "Running" },
  { value: "disputed", label: "Disputed" },
];

const NO_JOBS = {
  title: "No jobs yet",
  text: "Every request appears here as soon as a driver posts it.",
};
const NO_MATCH = {
  title: "No job matches",
  text: "Try another filter, the job number, the start of a name, or a whole phone number or email.",
};

/** A caller may have an account and no job. */
function MatchingAccounts({ search }) {
  const query = usePagedQuery("/accounts", { q: search, limit: 3 });
  return query.data?.items.length > 0 && <AccountsTable query={query} />;
}

export function JobsPage() {
  const [search] = useSearchParam("q");
  const [filter, setFilter] = useSearchParam("filter");
  const query = usePagedQuery("/jobs", { q: search, filter });

  const numberedJob = query.data?.items.find(
    (job) => Number(job.number) === parseJobNumber(search),
  );
  if (numberedJob) return <Navigate to={`/jobs/${numberedJob.id}`} replace />;

  return (
    <Page title="Jobs" badges={<p className="muted">Newest first</p>}>
      {search && <MatchingAccounts search={search} />}
      <div className="filters">
        <Choices label="Show" isLabelHidden options={FILTERS} value={filter} onChange={setFilter} />
      </div>
      <JobsTable query={query} empty={search || filter ? NO_MATCH : NO_JOBS} />
    </Page>
  );
}
