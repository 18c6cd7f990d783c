import { formatMoney } from "@fourways/domain/money";
import { formatContact } from "@fourways/domain/phone";
import { REPORT_REASONS } from "@fourways/domain/schemas/reports";
import { describeTrackRecord } from "@fourways/domain/track-record";

import { JobLink, PhoneLink } from "#console/components/links.jsx";
import { countOf, dotted, formatLocalDate } from "#console/format.js";
import { Fact, Panel } from "#shared/components/panel.jsx";
import { Pill } from "#shared/components/pill.jsx";

const listProviderFacts = ({ provider, balance }) => ({
  Base: dotted(
    provider.base_address,
    `${provider.radius_miles} mi`,
    !provider.available && "Off duty",
  ),
  "Track record": describeTrackRecord(provider),
  Rating:
    provider.rating_count > 0 &&
    `${provider.rating_avg.toFixed(1)} from ${countOf(provider.rating_count, "rating")}`,
  Services: provider.services.join(", "),
  Balance: formatMoney(balance.balance_cents),
  "Of that, held": formatMoney(balance.held_cents),
  "Of that, frozen": formatMoney(balance.frozen_cents),
});

export function ProfilePanel({ account }) {
  const facts = {
    Phone: account.phone && <PhoneLink phone={account.phone} />,
    "Signs in with": account.sign_in_address && formatContact(account.sign_in_address),
    Truck: account.truck_unit,
    Deleted: account.deleted_at && formatLocalDate(account.deleted_at),
    ...(account.provider && listProviderFacts(account)),
  };
  return (
    <Panel title="Profile">
      <div className="fact-grid">
        {Object.entries(facts).map(
          ([label, value]) =>
            value && (
              <Fact key={label} label={label}>
                {value}
              </Fact>
            ),
        )}
      </div>
    </Panel>
  );
}

export const ReportsPanel = ({ reports }) =>
  reports.length > 0 && (
    <Panel title="Reports about this account">
      <ul className="divided">
        {reports.map((report) => (
          <li key={report.id}>
            <p className="row wrap">
              <strong>{REPORT_REASONS[report.reason]}</strong>
              <Pill tone={report.is_open ? "amber" : "soft"}>
                {report.is_open ? "In the queue" : "Closed"}
              </Pill>
            </p>
            {report.description && <q className="user-text">{report.description}</q>}
            <p className="caption">
              {dotted(
                report.reporter_name,
                `a ${report.subject}`,
                formatLocalDate(report.reported_at),
              )}{" "}
              · <JobLink id={report.request_id} />
            </p>
          </li>
        ))}
      </ul>
    </Panel>
  );
