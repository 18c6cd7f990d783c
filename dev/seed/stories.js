// Quote lines are [preset, dollars, quantity].

const WALCOTT = { lat: 41.6165, lng: -90.783 };
const WILTON = { lat: 41.636, lng: -91.03 };
const ELDRIDGE = { lat: 41.66, lng: -90.564 };
const DAVENPORT = { lat: 41.54, lng: -90.6746 };
const BROOKLYN = { lat: 41.696, lng: -92.443 };

const shoulder = (direction) => ({ direction, road_position: "shoulder" });
const lot = { road_position: "lot" };

const blowout = {
  problem: "blowout",
  positions: ["trailer_rear_right_outer"],
  size: "295/75R22.5",
};
const newTire = (dollars) => [
  ["tire", dollars],
  ["mounting", 55],
  ["disposal", 12],
];

export const ASKS = {
  blowout: {
    service_type: "tire",
    ...WALCOTT,
    answers: { ...blowout, ...shoulder("westbound"), trailer_number: "R-5318", po_number: "88214" },
    hasPhoto: true,
  },
  flat: {
    service_type: "tire",
    ...DAVENPORT,
    answers: { ...blowout, problem: "flat", size: "11R22.5", ...shoulder("eastbound") },
  },
  airLine: {
    service_type: "hose",
    ...WILTON,
    answers: {
      problem: "air_line",
      where: "behind_cab",
      brakes_locked: true,
      ...shoulder("eastbound"),
    },
  },
  derate: {
    service_type: "mechanical",
    ...DAVENPORT,
    answers: {
      problem: "derate",
      engine: "detroit",
      fault_codes: "SPN 3364 FMI 9",
      ...shoulder("westbound"),
    },
  },
  tow: {
    service_type: "towing",
    ...WILTON,
    answers: {
      problem: "wont_move",
      unit: "tractor",
      destination: { lat: 41.5601, lng: -90.6203, address: "Davenport, IA" },
      ...shoulder("westbound"),
    },
  },
  washout: {
    service_type: "wash",
    ...ELDRIDGE,
    urgency: "scheduled",
    answers: {
      problem: "food_grade",
      trailer_type: "reefer",
      empty: true,
      last_cargo: "frozen chicken",
      ...lot,
    },
  },
  jump: {
    service_type: "other",
    ...WALCOTT,
    answers: { problem: "jump_start", volts: "v12", ...lot },
  },
};

const job = (hoursAgo, driver, ask, shop, lines, stars, comment) => ({
  hoursAgo,
  driver,
  ask: ASKS[ask],
  quote: { shop, lines, eta_minutes: 35 },
  review: { stars, comment },
});

/** Oldest first. */
export const PAST_JOBS = [
  job(
    480,
    "dana",
    "washout",
    "brightRig",
    [
      ["washout", 48],
      ["sanitizing", 20],
    ],
    5,
    "Spotless, and done before my break was.",
  ),
  job(
    400,
    "oleg",
    "tow",
    "bigRiver",
    [
      ["hookup", 350],
      ["miles", 9, 23],
    ],
    4,
    "The price was the price. No surprises.",
  ),
  job(
    300,
    "tasha",
    "derate",
    "mudCreek",
    [
      ["diagnostics", 150],
      ["labor", 135, 1.5],
    ],
    5,
    "Found the bad sensor in ten minutes.",
  ),
  job(220, "oleg", "flat", "mudCreek", newTire(385), 4, "Good work, a few minutes late."),
  job(
    140,
    "tasha",
    "flat",
    "quadCities",
    newTire(395),
    5,
    "Out in the sleet at 3 a.m. and still friendly.",
  ),
  job(
    118,
    "oleg",
    "tow",
    "quadCities",
    [
      ["hookup", 325],
      ["miles", 8.5, 23],
    ],
    5,
    "Careful with the driveline. Would call again.",
  ),
  job(72, "oleg", "jump", "quadCities", [["service", 45]], 4),
  job(
    50,
    "tasha",
    "derate",
    "quadCities",
    [
      ["diagnostics", 160],
      ["labor", 140, 2],
      ["parts", 310],
    ],
    5,
    "Had the part on the truck.",
  ),
  job(
    26,
    "dana",
    "airLine",
    "quadCities",
    [
      ["assembly", 90],
      ["labor", 140, 0.5],
    ],
    5,
    "Rolling again inside the hour.",
  ),
  job(3, "oleg", "blowout", "quadCities", newTire(420), 5),
];

export const OPEN_REQUESTS = [
  // No shop covers this spot, so it is in the operator's queue.
  { minutesAgo: 18, driver: "ray", ask: { ...ASKS.derate, ...BROOKLYN }, quotes: [] },
  { minutesAgo: 64, driver: "tasha", ask: { ...ASKS.washout, hoursAhead: 18 }, quotes: [] },
  { minutesAgo: 9, driver: "oleg", ask: ASKS.airLine, quotes: [] },
  {
    minutesAgo: 4,
    driver: "dana",
    ask: ASKS.blowout,
    quotes: [
      {
        shop: "mudCreek",
        lines: newTire(430),
        grade: "new",
        eta_minutes: 35,
        note: "New tire, mounted.",
      },
      {
        shop: "exit284",
        lines: [
          ["tire", 409],
          ["mounting", 80],
        ],
        eta_minutes: 55,
        grade: "retread",
        note: "Mounted and balanced.",
      },
    ],
  },
];
