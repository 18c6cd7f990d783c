import { isRunning } from "@fourways/domain/lifecycle";
import { Ban, CircleCheck, Hourglass, Unlink } from "lucide-react";

import { EmptyState, QueryState } from "#shared/components/states.jsx";

import { BookingPage } from "./booking/booking-page.jsx";
import { createLazyPart } from "./components/lazy-part.jsx";
import { Page } from "./components/page.jsx";
import { usePageQuery } from "./queries.js";

const JobPage = createLazyPart(async () => (await import("./job/job-page.jsx")).JobPage);

const ENDED_LINK = {
  icon: Unlink,
  tone: "amber",
  title: "This link no longer works",
  text: "The driver revoked it, or it has expired. If they still need help, ask them for a new one.",
};

function describeClosedLink(status) {
  if (status === "cancelled") {
    return {
      icon: Ban,
      tone: "danger",
      title: "This request was cancelled",
      text: "There's nothing to book here. If you paid, see the private link that we sent you.",
    };
  }
  if (status === "expired") {
    return {
      icon: Hourglass,
      tone: "amber",
      title: "This request expired",
      text: "Nobody booked it in time. If the driver posts it again, ask them for a new link.",
    };
  }
  return {
    icon: CircleCheck,
    tone: "success",
    title: isRunning(status) ? "This job is already booked" : "This job is done",
    text: "If you paid for it, follow it on the private link that we sent you.",
  };
}

export function App() {
  const query = usePageQuery();
  if (query.error?.status === 401) {
    return (
      <Page>
        <EmptyState {...ENDED_LINK} />
      </Page>
    );
  }

  // Each poll moves this on, whether or not it succeeds.
  const now = Math.max(query.dataUpdatedAt, query.errorUpdatedAt);
  function renderContent({ link, request }) {
    if (!request) return <EmptyState {...describeClosedLink(link.status)} />;
    const Content = request.status === "open" ? BookingPage : JobPage;
    return <Content link={link} request={request} now={now} isLive={!query.isError} />;
  }

  return (
    <Page link={query.data?.link}>
      <QueryState query={query}>{renderContent}</QueryState>
    </Page>
  );
}
