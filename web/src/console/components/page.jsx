import { SEARCH_LENGTH } from "@fourways/domain/schemas/console";
import { ChevronLeft, Search } from "lucide-react";
import { createSearchParams, useLocation, useNavigate } from "react-router";

import { useSearchParam } from "#console/use-search-param.js";
import { IconButton } from "#shared/components/button.jsx";

const SEARCH_HINTS = {
  "/jobs": "Job number, name, phone or email",
  "/accounts": "Name, phone or email",
};

export const focusOnMount = (element) => element?.focus();

function SearchForm({ path }) {
  const [search] = useSearchParam("q");
  const navigate = useNavigate();

  function submitSearch(event) {
    event.preventDefault();
    const q = new FormData(event.currentTarget).get("q").trim();
    navigate({ pathname: path, search: q && `?${createSearchParams({ q })}` });
  }

  return (
    <form role="search" className="input-frame" onSubmit={submitSearch}>
      <Search size={20} />
      <input
        key={search}
        name="q"
        type="search"
        aria-label="Search"
        placeholder={SEARCH_HINTS[path]}
        defaultValue={search}
        maxLength={SEARCH_LENGTH.max}
        autoComplete="off"
      />
    </form>
  );
}

function BackButton({ fallbackPath }) {
  const navigate = useNavigate();
  const hasHistory = useLocation().key !== "default";
  return (
    <IconButton
      icon={ChevronLeft}
      label="Back"
      onClick={() => navigate(hasHistory ? -1 : fallbackPath)}
    />
  );
}

/** A page with a `parentPath` shows one record, and has Back. `badges` follow the title. */
export const Page = ({
  title,
  tabTitle = title,
  badges,
  subtitle,
  parentPath,
  searchPath = "/jobs",
  children,
}) => (
  <main className="page">
    <title>{`${tabTitle} · Fourways Console`}</title>
    <div className="split page-header" data-has-parent={Boolean(parentPath)}>
      <div className="row">
        {parentPath && <BackButton fallbackPath={parentPath} />}
        <div>
          <div className="row wrap">
            <h1 tabIndex={-1} ref={focusOnMount}>
              {title}
            </h1>
            {badges}
          </div>
          {subtitle && <p className="caption">{subtitle}</p>}
        </div>
      </div>
      <SearchForm path={searchPath} />
    </div>
    {children}
  </main>
);

/** The records on the left, and every decision in the `pane` on the right. */
export const SplitView = ({ pane, children }) => (
  <div className="split">
    <div className="stack">{children}</div>
    <aside className="stack pane" aria-label="Decisions">
      {pane}
    </aside>
  </div>
);
