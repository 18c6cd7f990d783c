import fc from "fast-check";

const fault = fc.option(
  fc.record({
    on: fc.constantFrom("holding", "settling"),
    kind: fc.constantFrom("fail", "lose_response", "pending", "late"),
  }),
  { freq: 2 },
);
const bank = fc.constantFrom("approve", "approve", "deny", "ignore");
const quote = fc.constantFrom(0, 1);

const action = (name, fields) => fc.record({ name: fc.constant(name), ...fields });

const chooseCard = (...cards) => action("chooseCard", { card: fc.constantFrom(...cards) });
const workingCard = chooseCard("visa", "bankCheck", "captureFails");
const anyCard = fc.oneof(workingCard, chooseCard("mastercard", "noFunds", "timeout"));
const step = (...statuses) =>
  action("step", {
    status: fc.constantFrom(...statuses),
    isAtPin: fc.boolean(),
    finalCents: fc.constantFrom(undefined, undefined, 100, 10_004, 25_050),
    fault,
  });
const wait = (...spans) => action("wait", { minutes: fc.constantFrom(...spans) });
const end = (...reasons) => action("end", { reason: fc.constantFrom(...reasons), fault });
const accept = action("accept", { quote, bank, fault });
const propose = action("propose", { cents: fc.constantFrom(105, 4505, 99_999) });
const approve = action("approve", { bank, fault });
const payAgain = action("payAgain", { bank, fault });
const refund = action("refund", { share: fc.constantFrom(0.33, 1), fault });
const answerArrival = action("answerArrival", { isPresent: fc.boolean() });
const report = action("report");
const respond = action("respond");
const resolve = action("resolve", { share: fc.constantFrom(0, 0.5, 1), fault });
const disputeActions = [report, respond, resolve, action("withdrawReport")];
const deleteAccount = action("deleteAccount", { role: fc.constantFrom("trucker", "provider") });
// The extra hour keeps every total clear of the rules' limits, which are whole days.
const waitDays = (...dayCounts) => wait(...dayCounts.map((dayCount) => (dayCount * 24 + 1) * 60));

const anything = fc.oneof(
  ...[anyCard, accept, propose, approve, payAgain, refund, answerArrival],
  fc.oneof(...disputeActions),
  step("en_route", "on_site", "completed"),
  action("decline"),
  action("withdraw", { quote }),
  action("lapseHolds"),
  wait(1, 16, 80, 125),
  end(null, null, "no_show", "backed_out", "truck_gone"),
);

const just = (...actions) => actions.map((one) => fc.tuple(one));
const mostly = (...likely) => fc.array(fc.oneof(anything, ...likely), { maxLength: 4 });

const maybe = (...actions) => fc.array(fc.oneof(...actions), { maxLength: 1 });

const afterTheJob = [
  maybe(report),
  maybe(respond, respond, resolve, refund),
  fc.array(fc.oneof(...disputeActions, refund, payAgain, deleteAccount), { maxLength: 2 }),
];

const quoteTerms = (...prices) =>
  fc.record({ price: fc.constantFrom(...prices), callout: fc.constantFrom(0, 1005, 30_000) });

/**
 * Two quotes, and groups of actions. Chance alone would rarely get a job to its end, so the usual
 * steps are always there, and anything at all can come between them.
 */
export const plans = fc.record({
  quotes: fc.tuple(quoteTerms(25_000, 10_005, 10_000_000), quoteTerms(1300, 61_200)),
  groups: fc.tuple(
    mostly(anyCard, accept),
    ...just(workingCard, action("accept", { quote: fc.constant(0), bank: fc.constant("approve") })),
    mostly(),
    ...just(step("en_route")),
    mostly(wait(80), end("no_show")),
    ...just(step("on_site"), propose),
    mostly(anyCard, propose, approve, answerArrival, report),
    // Once at most, so that no hold gets old enough to be renewed.
    maybe(wait(16), waitDays(3)),
    mostly(
      approve,
      approve,
      step("completed"),
      step("completed"),
      end(null, "no_show", "truck_gone", "cannot_repair"),
    ),
    ...just(step("completed")),
    mostly(anyCard, payAgain, payAgain, refund),
    ...just(end("backed_out")),
    ...afterTheJob,
    ...just(waitDays(1, 2, 3, 7)),
    ...afterTheJob,
    ...just(waitDays(1, 3, 7, 14, 30)),
    ...afterTheJob,
  ),
});
