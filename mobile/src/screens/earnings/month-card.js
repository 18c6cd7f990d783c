import { monthOf } from "@fourways/domain/earnings";
import { formatMoney } from "@fourways/domain/money";

import { Stat } from "#src/components/facts";
import { Column, Row } from "#src/components/layout";
import { Panel } from "#src/components/panel";
import { Text } from "#src/components/text";
import { countOf, dotted } from "#src/design/format";

import { DayChart } from "./day-chart.js";
import { monthAndYear } from "./months.js";

export function MonthCard({ earnings }) {
  const { month, today, days, job_count, month_refunded_cents } = earnings;
  const period = month === monthOf(today) ? "this month" : `for ${monthAndYear(month)}`;

  return (
    <Panel leading>
      <Column gap="none">
        <Text variant="caption">
          {dotted(`Total ${period}, after fees`, job_count > 0 && countOf(job_count, "job"))}
        </Text>
        <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(earnings.month_total_cents)}
        </Text>
      </Column>
      {earnings.month_total_cents > 0 && <DayChart days={days} today={today} />}
      {job_count > 0 && (
        <Row gap="xs" wrap>
          <Stat
            label="Billed"
            value={formatMoney(earnings.month_gross_cents + month_refunded_cents)}
          />
          {month_refunded_cents > 0 && (
            <Stat label="Refunds" value={formatMoney(month_refunded_cents)} />
          )}
          <Stat label="Fees" value={formatMoney(earnings.month_fee_cents)} />
        </Row>
      )}
    </Panel>
  );
}
