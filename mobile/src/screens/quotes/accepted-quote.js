import { getAcceptedQuote } from "@fourways/domain/lifecycle";
import { formatMoney } from "@fourways/domain/money";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "#src/components/icon";
import { Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { Tap } from "#src/components/tap";
import { space, touch } from "#src/design/tokens";

import { QuoteTerms } from "./quote-terms.js";

/** The line items, callout fee and note that both parties agreed to, folded into one row. */
export function AcceptedQuote({ request }) {
  const [isOpen, setOpen] = useState(false);
  const quote = getAcceptedQuote(request);
  if (!quote) return null;
  const price = formatMoney(quote.price_cents);

  return (
    <Panel>
      <Tap
        label={`Accepted quote, ${price}`}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.row}
      >
        <Summary title="Accepted quote" caption={!isOpen && `${price} firm, tax included`}>
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} tone="muted" />
        </Summary>
      </Tap>
      {isOpen && <QuoteTerms request={request} quote={quote} priceCaption="Firm, tax included" />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: touch.min, justifyContent: "center", marginVertical: -space.xxs },
});
