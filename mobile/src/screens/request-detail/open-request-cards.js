import { listWaitingInquiries } from "@fourways/domain/inquiries";
import { useState } from "react";

import { InquiryPrompt } from "#src/screens/inquiries/inquiry-prompt";
import { PaymentLinkRow } from "#src/screens/payment/payment-link-row";
import { QuoteList } from "#src/screens/quotes/quote-list";
import { ReportSheet } from "#src/screens/reports/report-sheet";

import { MissedScheduleNotice } from "./missed-schedule-notice.js";
import { WaitingCard } from "./waiting-card.js";

/** The wait for quotes. A provider's question takes the radar's spot until it is answered. */
export function OpenRequestCards({ request }) {
  const hasInquiry = listWaitingInquiries(request).length > 0;
  // A block removes the prompt, and its sheet has to stay.
  const [reportedId, setReportedId] = useState(null);
  return (
    <>
      {hasInquiry ? (
        <InquiryPrompt request={request} onReport={setReportedId} />
      ) : (
        <WaitingCard request={request} />
      )}
      <MissedScheduleNotice request={request} />
      <QuoteList request={request} />
      <PaymentLinkRow request={request} />
      {hasInquiry && <WaitingCard request={request} isCompact />}
      {reportedId && (
        <ReportSheet
          subject="question"
          id={reportedId}
          authorName="this provider"
          onClose={() => setReportedId(null)}
        />
      )}
    </>
  );
}
