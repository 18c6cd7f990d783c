export const DraftSender = () => null;
