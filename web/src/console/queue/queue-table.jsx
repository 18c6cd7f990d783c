import { useSearchParams } from "react-router";

import { CHEVRON_COLUMN, RowLink, Rows, Table } from "#console/components/table.jsx";
import { formatWait } from "#console/format.js";
import { Pill } from "#shared/components/pill.jsx";

import { QUEUE_KIND_STYLES } from "./queue-kinds.js";

function KindPill({ kind }) {
  const { label, tone, icon } = QUEUE_KIND_STYLES[kind];
  return (
    <Pill tone={tone} icon={icon}>
      {label}
    </Pill>
  );
}

function ItemLink({ item }) {
  const [params] = useSearchParams();
  const { opensJob } = QUEUE_KIND_STYLES[item.kind];
  const search = `?${new URLSearchParams({ ...Object.fromEntries(params), item: item.id })}`;
  return (
    <RowLink
      to={opensJob ? `/jobs/${item.request_id}` : { search }}
      replace={!opensJob}
      detail={item.detail}
    >
      {item.title}
    </RowLink>
  );
}

const COLUMNS = [
  {
    header: "Waiting",
    className: "narrow",
    render: (item) => <strong>{formatWait(item.waiting_minutes)}</strong>,
  },
  { header: "Kind", className: "narrow", render: (item) => <KindPill kind={item.kind} /> },
  { header: "What", className: "primary", render: (item) => <ItemLink item={item} /> },
  { header: "Job", className: "narrow", render: (item) => item.number },
  CHEVRON_COLUMN,
];

const isUrgent = (item) => QUEUE_KIND_STYLES[item.kind].isUrgent;

/** Two groups, so that paperwork never buries a stranded driver. */
export const QueueTable = ({ items, selectedId }) => (
  <Table columns={COLUMNS}>
    <Rows
      columns={COLUMNS}
      heading="A driver is waiting"
      tone="amber"
      rows={items.filter(isUrgent)}
    />
    <Rows
      columns={COLUMNS}
      heading="To review"
      tone="soft"
      rows={items.filter((item) => !isUrgent(item))}
      selectedId={selectedId}
    />
  </Table>
);
