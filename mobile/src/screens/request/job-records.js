import { Panel } from "#src/components/panel";
import { RefundSection } from "#src/screens/earnings/refund-section";
import { Review } from "#src/screens/rating/review";
import { ReceiptRow } from "#src/screens/receipt/receipt-row";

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
