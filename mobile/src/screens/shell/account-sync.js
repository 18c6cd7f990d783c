export const AccountSync = () => null;
