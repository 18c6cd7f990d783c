export const OfflineBanner = () => null;
