import { Column, Row } from "#src/components/layout";
import { Panel } from "#src/components/panel";
import { useUser } from "#src/hooks/use-account";
import { RefundSection } from "#src/screens/earnings/refund-section";
import { ReceiptRow } from "#src/screens/receipt/receipt-row";
import { ReportButton } from "#src/screens/reports/report-button";
import { Review } from "#src/screens/reviews/review";

/** What both parties come back to a job for. */
export const JobRecords = ({ request }) => (
  <>
    {request.rating && <RatingCard rating={request.rating} />}
    <ReceiptRow request={request} />
    <RefundSection request={request} />
  </>
);

function RatingCard({ rating }) {
  const isAboutUser = useUser().id === rating.provider_id;
  return (
    <Panel>
      <Row align="flex-start">
        <Column grow>
          <Review rating={rating} />
        </Column>
        {isAboutUser && rating.comment && (
          <ReportButton isIconOnly subject="comment" id={rating.id} />
        )}
      </Row>
    </Panel>
  );
}
