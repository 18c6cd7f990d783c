import { findBankCheck } from "@fourways/domain/payment-attempts";
import { useEffect } from "react";

import { useRequestMutation } from "#pay/queries.js";
import { returnedPayment, session } from "#pay/session.js";

import { resumePayment } from "./send-payment.js";

/**
 * A payment by the route at `path`. `start(pay)` runs `pay(call)`, one of send-payment.js's
 * functions. It resumes by itself on the way back from a processor's page.
 */
export function usePayment(request, path, body = {}) {
  const { mutate, isPending, error } = useRequestMutation((run) => run());
  const isBankCheckOpen = Boolean(findBankCheck(request));

  useEffect(() => {
    const isResumed = session.getState().interruptedPayment !== returnedPayment;
    if (isResumed || returnedPayment?.path !== path) return;
    session.setState({ interruptedPayment: null });
    mutate(() => resumePayment(returnedPayment, { isBankCheckOpen }));
  }, [path, mutate, isBankCheckOpen]);

  return { start: (pay) => mutate(() => pay({ path, body })), isPending, error };
}
