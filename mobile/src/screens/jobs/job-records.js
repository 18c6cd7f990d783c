import { Panel } from "#src/components/panel";
import { RefundSection } from "#src/screens/earnings/refund-section";
import { ReceiptRow } from "#src/screens/receipt/receipt-row";
import { Review } from "#src/screens/reviews/review";

/** What both parties come back to a job for. */
export const JobRecords = ({ request }) => (
  <>
    {request.rating && (
      <Panel>
        <Review rating={request.rating} />
      </Panel>
    )}
    <ReceiptRow request={request} />
    <RefundSection request={request} />
  </>
);
