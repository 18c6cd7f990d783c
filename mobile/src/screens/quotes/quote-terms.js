import { describeRate, FEE_PERCENT, formatMoney, netOf } from "@fourways/domain/money";

import { Fact } from "#src/components/facts";
import { Divider } from "#src/components/layout";
import { Summary } from "#src/components/list-row";
import { Text } from "#src/components/text";

import { formatArrival } from "./format-arrival.js";
import { QuoteNotes } from "./quote-notes.js";

export const calloutTerms = ({ callout_fee_cents }) =>
  callout_fee_cents ? `${formatMoney(callout_fee_cents)} callout included.` : "No callout fee.";

export const netTerms = (priceCents) =>
  `You get ${formatMoney(netOf(priceCents))} after the ${FEE_PERCENT}% fee`;

export const PriceRow = ({ cents, caption }) => (
  <Summary title="Price" caption={caption}>
    <Text variant="price">{formatMoney(cents)}</Text>
  </Summary>
);

/** All that a sent quote says, for either side to read. */
export const QuoteTerms = ({ request, quote, priceCaption }) => (
  <>
    {quote.line_items.map((line, index) => (
      <Fact
        key={index}
        label={line.label}
        caption={describeRate(line)}
        value={formatMoney(line.amount_cents)}
      />
    ))}
    {quote.line_items.length > 0 && <Divider />}
    <PriceRow cents={quote.price_cents} caption={priceCaption} />
    <Fact
      label={request.promised_at ? "Promised arrival" : "Arrival"}
      value={formatArrival(request, quote)}
    />
    {quote.callout_fee_cents > 0 && (
      <Fact
        label="Callout fee"
        caption="Part of the price. Charged if the job is called off after the provider leaves, or can't be done once they arrive."
        value={formatMoney(quote.callout_fee_cents)}
      />
    )}
    <QuoteNotes request={request} quote={quote} />
    {quote.note && <Text tone="soft">“{quote.note}”</Text>}
  </>
);
