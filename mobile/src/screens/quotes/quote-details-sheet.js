import { useState } from "react";

import { Button } from "#src/components/button";
import { Footnote } from "#src/components/notice";
import { Panel } from "#src/components/panel";
import { Sheet } from "#src/components/sheet";
import { ReportSheet } from "#src/screens/reports/report-sheet";
import { ProviderComments } from "#src/screens/reviews/provider-comments";

import { QuoteTerms } from "./quote-terms.js";

export function QuoteDetailsSheet({ request, quote, onAccept, onClose }) {
  const { provider, provider_id } = quote;
  const [reportedId, setReportedId] = useState(null);

  if (reportedId) {
    return <ReportSheet subject="comment" id={reportedId} onClose={() => setReportedId(null)} />;
  }
  return (
    <Sheet
      title={provider.business_name}
      onClose={onClose}
      footer={<Button label="Accept quote" onPress={onAccept} />}
    >
      <Panel>
        <QuoteTerms request={request} quote={quote} priceCaption="Firm, tax included" />
      </Panel>
      {provider.verified ? (
        <Footnote icon="badge-check" tone="success">
          We have checked this business and its insurance.
        </Footnote>
      ) : (
        <Footnote>{"We haven't checked this business or its insurance."}</Footnote>
      )}
      <ProviderComments providerId={provider_id} provider={provider} onReport={setReportedId} />
    </Sheet>
  );
}
