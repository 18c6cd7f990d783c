import { Brand } from "#shared/components/brand.jsx";
import { StatusPill } from "#shared/components/pill.jsx";

export const Page = ({ link, children }) => (
  <>
    <header className="top-bar">
      <div className="row spread">
        <Brand caption="Roadside help for trucks" />
        {link && (
          <p className="row">
            <span>Job {link.number}</span> <StatusPill status={link.status} />
          </p>
        )}
      </div>
    </header>
    <main className="stack">{children}</main>
  </>
);

export const PageTitle = ({ title, subtitle }) => (
  <div className="page-title">
    <h1>{title}</h1>
    <p data-tone="soft">{subtitle}</p>
  </div>
);

export const LiveMark = ({ children }) => <p className="caption row live-mark">{children}</p>;
