import { formatContact } from "@fourways/domain/phone";
import { BadgeCheck, Ban, Users } from "lucide-react";

import { CHEVRON_COLUMN, PagedTable, RowLink } from "#console/components/table.jsx";
import { dotted, formatLocalDate, ROLE_LABELS } from "#console/format.js";
import { Pill } from "#shared/components/pill.jsx";

export const getAccountName = ({ name }) => name ?? "No profile yet";

export const AccountPills = ({ account }) => (
  <span className="row wrap">
    {account.is_verified && (
      <Pill tone="success" icon={BadgeCheck}>
        Verified
      </Pill>
    )}
    {account.suspended_at && (
      <Pill tone="danger" icon={Ban}>
        Suspended
      </Pill>
    )}
    {account.deleted_at && <Pill tone="soft">Deleted</Pill>}
  </span>
);

const COLUMNS = [
  {
    header: "Account",
    className: "primary",
    render: (account) => (
      <RowLink
        to={`/accounts/${account.id}`}
        detail={dotted(ROLE_LABELS[account.role], account.base_town)}
      >
        {getAccountName(account)}
      </RowLink>
    ),
  },
  {
    header: "Contact",
    render: ({ phone, sign_in_address }) => (
      <>
        {phone && formatContact(phone)}
        {sign_in_address && sign_in_address !== phone && (
          <p className="caption">{formatContact(sign_in_address)}</p>
        )}
      </>
    ),
  },
  {
    header: "Joined",
    className: "narrow",
    render: (account) => formatLocalDate(account.created_at),
  },
  {
    header: "Status",
    className: "narrow",
    render: (account) => <AccountPills account={account} />,
  },
  CHEVRON_COLUMN,
];

export const AccountsTable = ({ query, empty }) => (
  <PagedTable label="Accounts" query={query} columns={COLUMNS} empty={{ icon: Users, ...empty }} />
);
