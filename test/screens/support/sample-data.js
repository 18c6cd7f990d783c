export const TYPICAL_DATA = {
  trucker: { display_name: "Dana Reyes", truck_unit: "Unit 4471 · Cascadia" },
  provider: { business_name: "Quad Cities Tire", callout_fee_cents: 12_500 },
  secondProvider: { business_name: "Exit 284 Road Service" },
  baseAddress: "Davenport, IA",
  request: { description: "Blowout on the trailer's rear axle, right outer. Size 295/75R22.5." },
  quote: {
    price_cents: 61_200,
    eta_minutes: 35,
    line_items: [
      { preset: "callout", label: "Callout", rate_cents: 12_500 },
      { preset: "tire", label: "Tire", rate_cents: 42_000 },
      { label: "Mount and disposal", rate_cents: 6700 },
    ],
    note: "In stock, on the truck.",
  },
  extra: { description: "Replace torn mud flap", amount_cents: 4800 },
  comment: "Out in the rain at 3 a.m. and still friendly.",
  message: "I'm just past the overpass, white Cascadia with a reefer.",
  report: "New tire was flat again by Des Moines. Bad valve stem. I paid $153 to fix it.",
  response: "It held air when we left, but we did reuse the stem. I refunded the mounting.",
  refundReason: "Arrived late",
  backOutReason: "Don't have the part",
};

const UNBROKEN_NAME = "Wapsipinicon".repeat(7).slice(0, 80);
const LONG_TEXT = `It let go under a full load of frozen chicken, and took the mud flap with it. ${UNBROKEN_NAME}`;
const LONG_ADDRESS =
  "12755 West Iowa 80 Truckstop Frontage Road Northwest, Pleasant Valley Township, IA";

/** Names of the maximum length, with and without spaces, and the maximum price. */
export const MAXIMUM_DATA = {
  trucker: {
    display_name: UNBROKEN_NAME,
    truck_unit: "Unit 4471-B, white 2021 Freightliner Cascadia 126 with a 53-foot Utility reefer",
  },
  provider: {
    business_name:
      "Mississippi Valley Heavy-Duty Truck, Trailer and Tire Roadside Recovery Services",
    callout_fee_cents: 2_500_000,
  },
  secondProvider: { business_name: UNBROKEN_NAME },
  baseAddress: LONG_ADDRESS,
  request: { address: LONG_ADDRESS, description: LONG_TEXT },
  quote: {
    price_cents: 10_000_000,
    eta_minutes: 1435,
    line_items: [
      { preset: "callout", label: "Callout", rate_cents: 2_500_000 },
      { label: UNBROKEN_NAME, quantity: 2.5, unit: "hr", rate_cents: 3_000_000 },
    ],
    note: LONG_TEXT,
  },
  extra: { description: UNBROKEN_NAME, amount_cents: 10_000_000 },
  comment: LONG_TEXT,
  message: LONG_TEXT,
  report: LONG_TEXT,
  response: LONG_TEXT,
  refundReason: LONG_TEXT,
  backOutReason: LONG_TEXT,
};
