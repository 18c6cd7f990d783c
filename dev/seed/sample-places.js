import { addressRows } from "@fourways/backend/features/places/imports/addresses";
import { exitRows } from "@fourways/backend/features/places/imports/exits";
import { insertPlaces } from "@fourways/backend/features/places/imports/import-sql";
import { roadRows } from "@fourways/backend/features/places/imports/roads";

// A freehand sketch of the roads around the Quad Cities, as "lat lng" pairs. It is not a survey.
const ROADS = {
  "I- 80": `41.687 -92.06, 41.688 -91.8, 41.694 -91.638, 41.685 -91.55, 41.679 -91.48,
    41.664 -91.35, 41.662 -91.24, 41.645 -91.12, 41.636 -91.035, 41.634 -90.92, 41.633 -90.86,
    41.632 -90.84, 41.628 -90.822, 41.6165 -90.783, 41.609 -90.745, 41.605 -90.72, 41.604 -90.677,
    41.6 -90.618, 41.596 -90.57, 41.596 -90.522, 41.597 -90.46, 41.598 -90.39, 41.592 -90.372,
    41.578 -90.363, 41.55 -90.342, 41.5 -90.335, 41.44 -90.328, 41.436 -90.16, 41.412 -90.02,
    41.4 -89.79, 41.397 -89.47`,
  "I- 280": `41.604 -90.677, 41.56 -90.675, 41.51 -90.674, 41.495 -90.665, 41.478 -90.632,
    41.462 -90.612, 41.456 -90.57, 41.458 -90.495`,
  "I- 74": `41.596 -90.522, 41.55 -90.521, 41.525 -90.513, 41.5 -90.504, 41.458 -90.495,
    41.445 -90.45, 41.44 -90.4, 41.44 -90.328, 41.3 -90.33, 41.18 -90.34, 40.98 -90.335`,
  "I- 88": "41.538 -90.34, 41.555 -90.26, 41.61 -90.19, 41.7 -90.04, 41.75 -89.85, 41.757 -89.69",
  "I- 380": "41.694 -91.638, 41.75 -91.645, 41.84 -91.67, 41.93 -91.672, 42.03 -91.675",
  "US Hwy 61": `42.06 -90.683, 41.95 -90.61, 41.83 -90.565, 41.74 -90.56, 41.66 -90.564,
    41.596 -90.57, 41.555 -90.571, 41.521 -90.574, 41.505 -90.615, 41.495 -90.665, 41.472 -90.73,
    41.468 -90.79, 41.478 -90.92, 41.455 -91.03, 41.42 -91.09, 41.28 -91.19`,
  "US Hwy 67": `41.84 -90.19, 41.785 -90.27, 41.74 -90.35, 41.67 -90.345, 41.598 -90.347,
    41.575 -90.4, 41.535 -90.46, 41.526 -90.515, 41.521 -90.574, 41.5 -90.585, 41.45 -90.572,
    41.33 -90.58, 41.2 -90.587`,
  "US Hwy 6": `41.645 -91.53, 41.6 -91.36, 41.572 -91.26, 41.572 -91.04, 41.59 -91.032,
    41.636 -91.035`,
  "US Hwy 30": `41.93 -91.672, 41.915 -91.41, 41.89 -91.15, 41.85 -90.92, 41.825 -90.76,
    41.812 -90.54, 41.815 -90.25, 41.84 -90.19, 41.81 -89.96`,
  "State Hwy 130": `41.77 -91.128, 41.742 -90.96, 41.71 -90.88, 41.674 -90.785, 41.648 -90.715,
    41.625 -90.665, 41.6 -90.618`,
  "State Hwy 38": "41.89 -91.15, 41.77 -91.128, 41.645 -91.12",
  "State Hwy 927": `41.59 -91.032, 41.598 -90.96, 41.6 -90.91, 41.592 -90.85, 41.58 -90.8,
    41.577 -90.76, 41.562 -90.7, 41.56 -90.675, 41.56 -90.6, 41.553 -90.521`,
};

const I80_EXITS = {
  271: "41.636 -91.035",
  277: "41.634 -90.92",
  280: "41.633 -90.86",
  284: "41.6163 -90.782",
  290: "41.604 -90.677",
  292: "41.6 -90.618",
  295: "41.596 -90.57",
  298: "41.596 -90.522",
  306: "41.592 -90.372",
};

const side = (from, to, interpolation, lat) => ({
  from,
  to,
  interpolation,
  street: "W Iowa 80 Rd",
  state: "IA",
  postcode: "52773",
  geometry: `LINESTRING(-90.774 ${lat},-90.784 ${lat})`,
});

const pairOf = (spot) => spot.trim().split(" ").reverse();

/** Gives a fresh database a highway, an exit and a street address to answer with. */
export async function seedSamplePlaces({ db }) {
  const roads = Object.entries(ROADS).flatMap(([FULLNAME, spots]) => {
    const coordinates = spots.split(",").map((spot) => pairOf(spot).map(Number));
    return roadRows({ properties: { FULLNAME }, geometry: { type: "LineString", coordinates } });
  });
  const exits = Object.entries(I80_EXITS).flatMap(([exit, spot]) => {
    const [lon, lat] = pairOf(spot);
    return exitRows({ interstate: "80", state: "IA", exit, lat, lon });
  });
  const street = [side("101", "999", "odd", 41.6207), side("100", "998", "even", 41.6209)];

  await insertPlaces(db, "roads", roads);
  await insertPlaces(db, "exits", exits);
  await insertPlaces(db, "addresses", street.flatMap(addressRows));
}
