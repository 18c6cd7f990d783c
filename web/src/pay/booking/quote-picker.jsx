import { listPendingQuotes, listQuoteMarks } from "@fourways/domain/quote-comparison";
import { countOf } from "@fourways/mobile/design/format";
import { Hourglass, Radar } from "lucide-react";

import { LiveMark } from "#pay/components/page.jsx";
import { Footnote, Summary } from "#pay/components/rows.jsx";

import { QuoteCard } from "./quote-card.jsx";

export function QuotePicker({ request, now, isLive, quoteId, onPick }) {
  // Oldest first, so that a new quote moves none of the others.
  const quotes = listPendingQuotes(request, now).sort((a, b) =>
    a.created_at.localeCompare(b.created_at),
  );
  // A provider who came on duty later was not notified, but can still have quoted.
  const providerCount = Math.max(request.providers_notified, quotes.length);

  return (
    <section className="stack quote-picker" aria-label="Quotes">
      <header className="row spread">
        <h2 className="section-title">1. Pick a quote</h2>
        {isLive && <LiveMark>Live · {quotes.length} so far</LiveMark>}
      </header>
      {quotes.map((quote) => (
        <QuoteCard
          key={quote.id}
          {...{ request, quote, now }}
          marks={listQuoteMarks(quote, quotes)}
          isPicked={quote.id === quoteId}
          onPick={() => onPick(quote.id)}
        />
      ))}
      {quotes.length === 0 && (
        <div className="panel">
          <Summary
            icon={Hourglass}
            tone="muted"
            title="No quotes yet"
            caption="You can fill in your details while you wait."
          />
        </div>
      )}
      <Footnote icon={Radar} tone="accent">
        {countOf(providerCount, "provider")} notified. New quotes show up here.
      </Footnote>
    </section>
  );
}
