/** "Visa •••• 4242" */
export const cardName = ({ brand, last4 }) => `${brand} •••• ${last4}`;

/** The same for a screen reader, which would read out each dot. */
export const spokenCardName = ({ brand, last4 }) => `${brand} ending in ${last4}`;
