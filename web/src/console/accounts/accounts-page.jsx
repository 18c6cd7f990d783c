import { Page } from "#console/components/page.jsx";
import { usePagedQuery } from "#console/queries.js";
import { useSearchParam } from "#console/use-search-param.js";
import { Choices } from "#shared/components/choices.jsx";

import { AccountsTable } from "./accounts-table.jsx";

const FILTERS = [
  { value: "", label: "All" },
  { value: "truckers", label: "Drivers" },
  { value: "providers", label: "Providers" },
  { value: "suspended", label: "Suspended" },
];

const NO_ACCOUNTS = {
  title: "No accounts yet",
  text: "Drivers and providers appear here when they sign up.",
};
const NO_MATCH = {
  title: "No account matches",
  text: "Try another filter, the start of a name, or a whole phone number or email.",
};

export function AccountsPage() {
  const [search] = useSearchParam("q");
  const [filter, setFilter] = useSearchParam("filter");
  const query = usePagedQuery("/accounts", { q: search, filter });
  return (
    <Page title="Accounts" searchPath="/accounts" badges={<p className="muted">Newest first</p>}>
      <div className="filters">
        <Choices label="Show" isLabelHidden options={FILTERS} value={filter} onChange={setFilter} />
      </div>
      <AccountsTable query={query} empty={search || filter ? NO_MATCH : NO_ACCOUNTS} />
    </Page>
  );
}
