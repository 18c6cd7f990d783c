import { capitalize, listOf } from "../words.js";

/** A five-axle rig from nose to tail. Left is the driver's side. */
export const AXLES = [
  { id: "steer", group: "steer", name: "steer" },
  { id: "drive_front", group: "drive", name: "drive front", words: "the front drive axle" },
  { id: "drive_rear", group: "drive", name: "drive rear", words: "the rear drive axle" },
  {
    id: "trailer_front",
    group: "trailer",
    name: "trailer front",
    words: "the trailer's front axle",
  },
  { id: "trailer_rear", group: "trailer", name: "trailer rear", words: "the trailer's rear axle" },
];

/** All eighteen, with ids such as "steer_left" and "trailer_rear_right_outer". */
export const WHEELS = AXLES.flatMap((axle) =>
  ["left", "right"].flatMap((side) =>
    (axle.group === "steer" ? [null] : ["outer", "inner"]).map((dual) => {
      const spot = dual ? `${side} ${dual}` : side;
      return { id: `${axle.id}_${spot.replace(" ", "_")}`, axle, side, dual, spot };
    }),
  ),
);

const MOST_AXLES_IN_A_SENTENCE = 2;

const distinct = (items) => [...new Set(items)];

/** The picked wheels of one axle, as in ["both left", "right inner"]. */
function spotsOf(picked) {
  if (picked.length === 4) return ["all four"];
  const hasTwin = (wheel) => picked.some((other) => other !== wheel && other.side === wheel.side);
  return distinct(picked.map((wheel) => (hasTwin(wheel) ? `both ${wheel.side}` : wheel.spot)));
}

/** "the left steer tire", or "both right tires of the trailer's rear axle" */
function inWords({ group, words, spots }) {
  if (group === "steer")
    return spots.length > 1 ? "both steer tires" : `the ${spots[0]} steer tire`;
  const tires = spots.map((spot) =>
    /^(both|all)/.test(spot) ? `${spot} tires` : `the ${spot} tire`,
  );
  return `${listOf(tires)} of ${words}`;
}

/** "2 drive tires", or "1 steer tire and 2 drive tires" */
function countByGroup(picked) {
  const groups = picked.map((wheel) => wheel.axle.group);
  return listOf(
    distinct(groups).map((group) => {
      const count = groups.filter((other) => other === group).length;
      return `${count} ${group} ${count === 1 ? "tire" : "tires"}`;
    }),
  );
}

export const wheels = {
  read(given) {
    const ids = WHEELS.map((wheel) => wheel.id);
    return Array.isArray(given) && given.every((id) => ids.includes(id))
      ? { answer: ids.filter((id) => given.includes(id)) }
      : { problem: "List wheel positions, like steer_left or trailer_rear_right_outer." };
  },

  readBack(answer) {
    const picked = WHEELS.filter((wheel) => answer.includes(wheel.id));
    const axles = distinct(picked.map((wheel) => wheel.axle)).map((axle) => ({
      ...axle,
      spots: spotsOf(picked.filter((wheel) => wheel.axle === axle)),
    }));
    const brief = countByGroup(picked);
    return {
      value: capitalize(axles.map(({ name, spots }) => `${name}, ${listOf(spots)}`).join("; ")),
      words: axles.length > MOST_AXLES_IN_A_SENTENCE ? brief : listOf(axles.map(inWords)),
      brief,
    };
  },
};
