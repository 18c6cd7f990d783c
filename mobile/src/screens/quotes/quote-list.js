import { promisedArrival } from "@fourways/domain/lifecycle";
import { getRatingScore } from "@fourways/domain/track-record";
import { useState } from "react";

import { Button } from "#src/components/button";
import { Chip, ChipGroup } from "#src/components/chip";
import { SectionTitle } from "#src/components/header";
import { ListRow } from "#src/components/list-row";
import { countOf } from "#src/design/format";
import { useNow } from "#src/hooks/use-now";

import { QuoteCard } from "./quote-card.js";

/** The ways to compare quotes. The lowest `rank` sorts first, and earns the `mark`. */
const ORDERS = [
  { label: "Soonest", rank: (quote) => quote.arrival.getTime(), mark: "Soonest" },
  { label: "Cheapest", rank: (quote) => quote.price_cents, mark: "Lowest price" },
  { label: "Top rated", rank: (quote) => -getRatingScore(quote.provider) },
];

function marksOf(quote, quotes) {
  const leads = ({ rank }) =>
    quotes.every((other) => rank(quote) <= rank(other)) &&
    quotes.some((other) => rank(quote) < rank(other));
  return ORDERS.filter((order) => order.mark && leads(order)).map((order) => order.mark);
}

export function QuoteList({ request }) {
  const [order, setOrder] = useState(ORDERS[0]);
  const [isSorting, setSorting] = useState(false);
  const now = useNow();
  const quotes = request.quotes
    .filter(({ status }) => status === "pending")
    .map((quote) => ({ ...quote, arrival: promisedArrival(request, quote, now) }))
    .sort((a, b) => order.rank(a) - order.rank(b));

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
          {ORDERS.map((option) => (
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
        <QuoteCard key={quote.id} request={request} quote={quote} marks={marksOf(quote, quotes)} />
      ))}
    </>
  );
}
