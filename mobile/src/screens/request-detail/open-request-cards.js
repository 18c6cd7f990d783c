import { listWaitingInquiries } from "@fourways/domain/inquiries";

import { InquiryPrompt } from "#src/screens/inquiries/inquiry-prompt";
import { QuoteList } from "#src/screens/quotes/quote-list";

import { MissedScheduleNotice } from "./missed-schedule-notice.js";
import { WaitingCard } from "./waiting-card.js";

/** The wait for quotes. A provider's question takes the radar's spot until it is answered. */
export function OpenRequestCards({ request }) {
  const hasInquiry = listWaitingInquiries(request).length > 0;
  return (
    <>
      {hasInquiry ? <InquiryPrompt request={request} /> : <WaitingCard request={request} />}
      <MissedScheduleNotice request={request} />
      <QuoteList request={request} />
      {hasInquiry && <WaitingCard request={request} isCompact />}
    </>
  );
}
