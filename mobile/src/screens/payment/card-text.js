/** "Visa •••• 4242" */
export const cardName = ({ brand, last4 }) => `${brand} •••• ${last4}`;

/** What pays for a request: "Visa •••• 4242", "2 cards" or "the company's card". The receipt lists each. */
export function formatCards({ cards, payer }, formatCard = cardName) {
  const ownCards = cards.length === 1 ? formatCard(cards[0]) : `${cards.length} cards`;
  if (!payer?.covered_cents) return ownCards;
  return cards.length > 0 ? `the company's card and ${ownCards}` : "the company's card";
}

/** `cardName` for a screen reader, which would read out each dot. */
export const spokenCardName = ({ brand, last4 }) => `${brand} ending in ${last4}`;

/** The props with which a Button names the `card` that it charges. */
export const getCardProps = (card) =>
  card && { caption: `on ${cardName(card)}`, accessibilityHint: `Uses ${spokenCardName(card)}` };
