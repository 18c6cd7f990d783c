import { describeRate, formatMoney } from "@fourways/domain/money";

import { FactRow } from "./rows.jsx";

export const QuoteLines = ({ quote }) =>
  quote.line_items.map((line, index) => (
    <FactRow
      key={index}
      label={line.label}
      caption={describeRate(line)}
      value={formatMoney(line.amount_cents)}
    />
  ));
