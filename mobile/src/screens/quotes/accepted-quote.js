import { getAcceptedQuote } from "@fourways/domain/lifecycle";

import { SectionTitle } from "#src/components/header";
import { Panel } from "#src/components/panel";

import { QuoteTerms } from "./quote-terms.js";

/** The line items, callout fee and note that both parties agreed to. */
export function AcceptedQuote({ request }) {
  const quote = getAcceptedQuote(request);
  if (!quote) return null;

  return (
    <>
      <SectionTitle title="Accepted quote" />
      <Panel>
        <QuoteTerms request={request} quote={quote} priceCaption="Firm, tax included" />
      </Panel>
    </>
  );
}
