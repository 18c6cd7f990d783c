import { useSession } from "#src/state/session";

export const useUser = () => useSession((session) => session.user);
