export const formatCard = ({ brand, last4 }) => `${brand} •••• ${last4}`;
