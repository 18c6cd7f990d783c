import { listPendingQuotes, listQuoteMarks, QUOTE_ORDERS } from "@fourways/domain/quote-comparison";
import { useState } from "react";

import { Button } from "#src/components/button";
import { Chip, ChipGroup } from "#src/components/chip";
import { SectionTitle } from "#src/components/header";
import { ListRow } from "#src/components/list-row";
import { countOf } from "#src/design/format";
import { useNow } from "#src/hooks/use-now";

import { QuoteCard } from "./quote-card.js";

export function QuoteList({ request }) {
  const [order, setOrder] = useState(QUOTE_ORDERS[0]);
  const [isSorting, setSorting] = useState(false);
  const now = useNow();
  const quotes = listPendingQuotes(request, now).sort((a, b) => order.rank(a) - order.rank(b));

  if (quotes.length === 0) {
    return (
      <ListRow
        icon="hourglass"
        iconTone="muted"
        title="No quotes yet"
        caption="Each firm price shows here as it comes in. You pay nothing until you pick one."
      />
    );
  }

  function choose(chosen) {
    setOrder(chosen);
    setSorting(false);
  }

  return (
    <>
      <SectionTitle title={countOf(quotes.length, "quote")}>
        {quotes.length > 1 && (
          <Button
            label={`${order.label} first`}
            spokenLabel={`Sort: ${order.label} first`}
            icon="arrow-down-up"
            variant="link"
            aria-expanded={isSorting}
            onPress={() => setSorting(!isSorting)}
          />
        )}
      </SectionTitle>
      {isSorting && (
        <ChipGroup label="Sort quotes">
          {QUOTE_ORDERS.map((option) => (
            <Chip
              key={option.label}
              label={option.label}
              spokenLabel={`${option.label} first`}
              selected={option === order}
              onPress={() => choose(option)}
            />
          ))}
        </ChipGroup>
      )}
      {quotes.map((quote) => (
        <QuoteCard
          key={quote.id}
          request={request}
          quote={quote}
          marks={listQuoteMarks(quote, quotes)}
        />
      ))}
    </>
  );
}
