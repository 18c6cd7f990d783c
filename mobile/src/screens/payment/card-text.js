/** "Visa •••• 4242" */
export const cardName = ({ brand, last4 }) => `${brand} •••• ${last4}`;

/** "Visa •••• 4242" or, for several `cards`, "2 cards". The receipt lists each. */
export const formatCards = (cards) =>
  cards.length === 1 ? cardName(cards[0]) : `${cards.length} cards`;

/** `cardName` for a screen reader, which would read out each dot. */
export const spokenCardName = ({ brand, last4 }) => `${brand} ending in ${last4}`;

/** The props with which a Button names the `card` that it charges. */
export const getCardProps = (card) =>
  card && { caption: `on ${cardName(card)}`, accessibilityHint: `Uses ${spokenCardName(card)}` };
