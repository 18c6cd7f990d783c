import { useConnection } from "#src/state/connection";

export const useIsOffline = () => useConnection((connection) => !connection.isOnline);
