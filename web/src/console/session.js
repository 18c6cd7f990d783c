import { create } from "zustand";
import { persist } from "zustand/middleware";

const SIGNED_OUT = { token: null, name: null };

/** The signed-in operator. The token is not a cookie, so another site cannot make the browser send it. */
export const useSession = create(
  persist(() => SIGNED_OUT, { name: "fourways-console", version: 1 }),
);

export const startSession = ({ token, name }) => useSession.setState({ token, name });
export const endSession = () => useSession.setState(SIGNED_OUT);
