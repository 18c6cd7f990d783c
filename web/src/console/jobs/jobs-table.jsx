import { describePlace } from "@fourways/domain/address";
import { formatInZone } from "@fourways/domain/job-time";
import { formatMoney } from "@fourways/domain/money";
import { Flag, Wrench } from "lucide-react";

import { CHEVRON_COLUMN, PagedTable, RowLink } from "#console/components/table.jsx";
import { dotted } from "#console/format.js";
import { Pill, StatusPill } from "#shared/components/pill.jsx";

const COLUMNS = [
  {
    header: "Job",
    className: "primary",
    render: (job) => (
      <RowLink to={`/jobs/${job.id}`} detail={describePlace(job).short}>
        {dotted(job.number, job.service_label)}
      </RowLink>
    ),
  },
  {
    header: "Driver and provider",
    render: (job) => (
      <>
        {dotted(job.trucker_name, job.payer_company)}
        <p className="caption">{job.provider_name ?? "No provider"}</p>
      </>
    ),
  },
  {
    header: "Posted",
    className: "narrow",
    render: ({ created_at, time_zone }) => (
      <>
        {formatInZone(created_at, time_zone, "date")}
        <p className="caption">{formatInZone(created_at, time_zone, "clockWithZone")}</p>
      </>
    ),
  },
  {
    header: "Status",
    className: "narrow",
    render: (job) =>
      job.disputed ? (
        <Pill tone="danger" icon={Flag}>
          Dispute
        </Pill>
      ) : (
        <StatusPill status={job.status} />
      ),
  },
  {
    header: "Total",
    className: "amount",
    render: (job) => job.total_cents > 0 && formatMoney(job.total_cents),
  },
  CHEVRON_COLUMN,
];

export const JobsTable = ({ empty, ...props }) => (
  <PagedTable label="Jobs" columns={COLUMNS} empty={{ icon: Wrench, ...empty }} {...props} />
);
