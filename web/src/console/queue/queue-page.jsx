import { formatMoney } from "@fourways/domain/money";
import { QUEUE_KINDS, QUEUE_LIMIT } from "@fourways/domain/operator-queue";
import { CircleCheck, ClipboardCheck } from "lucide-react";

import { StatStrip } from "#console/components/figures.jsx";
import { Page, SplitView } from "#console/components/page.jsx";
import { formatWait, LOCAL_ZONE } from "#console/format.js";
import { POLL_INTERVALS, useConsoleQuery } from "#console/queries.js";
import { useSearchParam } from "#console/use-search-param.js";
import { Button } from "#shared/components/button.jsx";
import { Choices } from "#shared/components/choices.jsx";
import { Panel } from "#shared/components/panel.jsx";
import { Pill } from "#shared/components/pill.jsx";
import { EmptyState, QueryState } from "#shared/components/states.jsx";

import { QUEUE_KIND_STYLES } from "./queue-kinds.js";
import { QueueTable } from "./queue-table.jsx";
import { ReviewPane, useSelectedItem } from "./review-pane.jsx";
import { filterQueue, formatQueueCount, useQueue, useQueueLimit } from "./use-queue.js";

function MissingPlacesNotice({ today: { has_roads, has_exits } }) {
  const missingKinds = [!has_roads && "roads", !has_exits && "exits"].filter(Boolean);
  if (missingKinds.length === 0) return null;
  return (
    <Panel label="Map data">
      <p>
        <Pill tone="amber">No {missingKinds.join(" or ")} loaded</Pill> Drivers can&apos;t search by
        exit or mile marker until you import them. See “Roads and exits” in the deployment guide.
      </p>
    </Panel>
  );
}

function TodayStats() {
  const { data: today } = useConsoleQuery("/today", {
    refetchInterval: POLL_INTERVALS.slow,
    search: { tz: LOCAL_ZONE },
  });
  return (
    <>
      {today && <MissingPlacesNotice today={today} />}
      <StatStrip
        values={{
          "Requests today": today?.request_count,
          "Got a quote": today?.request_count ? `${today.quoted_percent}%` : null,
          "Median wait for a quote": today?.quoted_percent
            ? formatWait(today.median_wait_minutes)
            : null,
          "Jobs running": today?.running_count,
          "Charged today": today && formatMoney(today.charged_cents),
        }}
      />
    </>
  );
}

const NoPaperwork = () => (
  <Panel variant="leading">
    <EmptyState
      icon={ClipboardCheck}
      tone="violet"
      title="No paperwork here"
      text="Verifications and reports open in this pane. Other rows open their job."
    />
  </Panel>
);

function QueueView({ queue }) {
  const [kind, setKind] = useSearchParam("kind");
  const limit = useQueueLimit();
  const { items, isTruncated } = filterQueue(queue, kind);
  const selectedItem = useSelectedItem(items);
  const filters = ["", ...QUEUE_KINDS].map((value) => ({
    value,
    label: QUEUE_KIND_STYLES[value]?.plural ?? "All",
    count: formatQueueCount(queue, value),
  }));

  return (
    <SplitView pane={selectedItem ? <ReviewPane item={selectedItem} /> : <NoPaperwork />}>
      <Choices label="Show" isLabelHidden options={filters} value={kind} onChange={setKind} />
      <Panel variant="flush" label="Waiting">
        {items.length > 0 ? (
          <QueueTable items={items} selectedId={selectedItem?.id} />
        ) : (
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title="Nothing is waiting"
            text="This page updates itself. A new emergency or dispute also sends you an alert."
          />
        )}
        {isTruncated && limit < QUEUE_LIMIT.max && (
          <Button
            variant="link"
            onClick={() => useQueueLimit.setState(limit + QUEUE_LIMIT.default)}
          >
            Show more
          </Button>
        )}
      </Panel>
    </SplitView>
  );
}

export function QueuePage() {
  const query = useQueue();
  const count = query.data?.items.length > 0 && formatQueueCount(query.data);
  return (
    <Page
      title="Queue"
      tabTitle={count ? `(${count}) Queue` : "Queue"}
      badges={count && <p className="muted">{count} waiting, oldest first</p>}
    >
      <QueryState query={query}>
        {(queue) => (
          <>
            <TodayStats />
            <QueueView queue={queue} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
