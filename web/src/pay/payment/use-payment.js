import { useEffect } from "react";

import { useRequestMutation } from "#pay/queries.js";
import { session } from "#pay/session.js";

import { resumePayment } from "./send-payment.js";

/**
 * A payment by the route at `path`. `start(pay)` runs `pay(call)`, one of send-payment.js's
 * functions. It resumes by itself on the way back from a processor's page.
 */
export function usePayment(path, body = {}) {
  const { mutate, isPending, error } = useRequestMutation((run) => run());

  useEffect(() => {
    const { interruptedPayment } = session.getState();
    if (interruptedPayment?.path !== path) return;
    session.setState({ interruptedPayment: null });
    mutate(() => resumePayment(interruptedPayment));
  }, [path, mutate]);

  return { start: (pay) => mutate(() => pay({ path, body })), isPending, error };
}
