import { create } from "zustand";

/** Whether our API answers. `isServerDown` means that something else answered in its place. */
export const useConnection = create(() => ({ isOnline: true, isServerDown: false }));
