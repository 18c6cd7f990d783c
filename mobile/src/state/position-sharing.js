import * as z from "zod";
import { create } from "zustand";

import { createAccountStore } from "./account-store.js";

/**
 * This phone's switch, and the jobs that it shares its position with. A shop's phones have one
 * account, so only the phone can know which job's truck it is in.
 */
export const useSharingSettings = createAccountStore({
  name: "position-sharing",
  version: 1,
  schema: z.object({ isOn: z.boolean(), requestIds: z.array(z.string()) }),
  initial: { isOn: true, requestIds: [] },
});

/** The phone's newest position in the API's shape, and whether the system refused to track it. */
export const useOwnPosition = create(() => ({ position: null, isUnavailable: false }));
