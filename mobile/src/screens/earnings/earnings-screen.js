import { useFocusEffect } from "expo-router";
import { memo, useCallback, useState } from "react";

import { TabHeader } from "#src/components/header";
import { QueryList } from "#src/components/query-list";
import { Screen } from "#src/components/screen";
import { EmptyState } from "#src/components/states";
import { useEarnings, usePayouts, useRefreshEarnings } from "#src/hooks/use-earnings";
import { useNow } from "#src/hooks/use-now";
import { SeeLeadsButton } from "#src/screens/request/see-leads-button";

import { ExportButton } from "./export-button.js";
import { JobEarningsRow, JobEarningsSheet } from "./job-earnings.js";
import { MonthCard } from "./month-card.js";
import { MonthPicker } from "./month-picker.js";
import { monthName } from "./months.js";
import { FailedPayoutCard, PayoutCard } from "./payout-card.js";

export const EarningsScreen = memo(function EarningsScreen() {
  const [pastMonth, setPastMonth] = useState(null);
  const [openId, setOpenId] = useState(null);
  const current = useEarnings(null).data;
  const query = useEarnings(pastMonth);
  const payouts = usePayouts();
  const now = useNow();
  const refresh = useRefreshEarnings();
  useFocusEffect(useCallback(() => void refresh(), [refresh]));

  const earnings = query.data;
  const jobs = earnings?.items.map((job) => ({ ...job, id: job.request_id }));
  const openJob = jobs?.find((job) => job.id === openId);
  const month = pastMonth ?? current?.month;

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader title="Earnings">
          {current && (
            <>
              <MonthPicker
                month={month}
                first={current.first_month}
                last={current.month}
                onPick={(picked) => setPastMonth(picked === current.month ? null : picked)}
              />
              <ExportButton month={month} />
            </>
          )}
        </TabHeader>
      }
    >
      <QueryList
        key={pastMonth}
        query={{ ...query, refetch: refresh }}
        items={jobs}
        renderItem={(job) => (
          <JobEarningsRow job={job} now={now} onPress={() => setOpenId(job.id)} />
        )}
        header={
          earnings && (
            <>
              {payouts.data?.payout_failed && <FailedPayoutCard />}
              <MonthCard earnings={earnings} />
              {!pastMonth && <PayoutCard query={payouts} />}
            </>
          )
        }
        empty={month && <NothingEarned month={month} />}
      />
      {openJob && <JobEarningsSheet job={openJob} now={now} onClose={() => setOpenId(null)} />}
    </Screen>
  );
});

const NothingEarned = ({ month }) => (
  <EmptyState
    icon="wallet"
    title={`No earnings in ${monthName(month)}`}
    message="A job shows here as soon as it's paid."
  >
    <SeeLeadsButton />
  </EmptyState>
);
