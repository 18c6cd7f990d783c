const unreachable = () => Promise.reject(new Error("The stand-in processor was told to fail."));

// `act` carries the call out. `act(true)` carries it out as a refusal.
const FAULTS = {
  /** The call never arrives. */
  fail: unreachable,
  /** The call takes effect, and its response is lost. */
  lose_response: (act) => act().then(unreachable),
  /** The call takes effect, and is never answered. */
  hang: (act) => act().then(() => new Promise(() => {})),
  /** The call takes effect, and is answered with `pending`. */
  pending: (act) => act().then(() => ({ state: "pending" })),
  /** An authorize or a capture is declined; a refund or a payout fails. */
  decline: (act) => act(true),
};

function signal() {
  let send;
  const sent = new Promise((resolve) => (send = resolve));
  return { send, sent };
}

/** Ways to make the next calls of one of the processor's methods go wrong, in the order given. */
export function createFaults() {
  let planned = [];
  const plan = (method, misbehave, times = 1) => void planned.push({ method, misbehave, times });

  const controls = {
    /** `fault` is a key of FAULTS, or a function like its values. `times` can be Infinity. */
    add: (method, fault, times) => plan(method, FAULTS[fault] ?? fault, times),

    /** Keeps the next call waiting. `reached` resolves when it comes, and `release()` lets it go. */
    pause(method) {
      const [arrival, release] = [signal(), signal()];
      plan(method, async (act) => {
        arrival.send();
        await release.sent;
        return act();
      });
      return { reached: arrival.sent, release: release.send };
    },

    /** Fails the next call, which then takes effect after all when `land()` is called. */
    defer(method) {
      const call = signal();
      plan(method, (act) => {
        call.send(act);
        return unreachable();
      });
      return { land: () => call.sent.then((act) => act()) };
    },

    clear() {
      planned = [];
    },
  };

  const withFaults = (method, call) => async (args) => {
    const act = (isRefused = false) => call(args, isRefused);
    const fault = planned.find((entry) => entry.method === method && entry.times > 0);
    if (!fault) return act();
    fault.times -= 1;
    return fault.misbehave(act, args);
  };

  return { controls, withFaults };
}
