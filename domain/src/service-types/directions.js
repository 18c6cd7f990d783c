const NORTH_SOUTH = ["northbound", "southbound"];
const EAST_WEST = ["eastbound", "westbound"];

// It is signed east and west from Lansing to Port Huron.
const SIGNED_BOTH_WAYS = "69";

/** The main interstates are signed by number, odd ones north and south. Other roads keep no rule. */
export function directionsAt(address) {
  const [, route] = /^I-(\d{1,2})\b/.exec(address ?? "") ?? [];
  if (!route || route === SIGNED_BOTH_WAYS) return [...NORTH_SOUTH, ...EAST_WEST];
  return route % 2 === 1 ? NORTH_SOUTH : EAST_WEST;
}
