import { METERS_IN_A_MILE } from "@fourways/domain/flat-map";
import { milesBetween } from "@fourways/domain/geo";
import { ADDRESS_LENGTH } from "@fourways/domain/limits";
import { MINUTE } from "@fourways/domain/time";

// A pin is `{ lat, lng, address }`, the address null until it is known, and says how it was set:
//
//   source          "gps" (with `fixedAt` and its `accuracy` in meters), "search" or "hand"
//   isApproximate   true if a person should check it
//   typedNear       the town's center, where the address is typed text that we could not place
//   anchor          where the phone was, if a pin that was placed by hand stands for its position
//   roadAnswers     the highway, direction and mile in the text that was searched for

const GOOD_FIX_METERS = 100;
const FRESH_FIX = 10 * MINUTE;
const DRIFT_MILES = 0.02;
const MOVE_MILES = 1;
const TOWN_REACH_MILES = 15;
// On a wider map a fingertip covers miles.
const MAX_EXACT_MILES_ACROSS = 20;

/** A truck that has not moved keeps its address, which a weak signal might not bring back. */
export function pinFromFix({ lat, lng, accuracy }, pin) {
  const isParked = pin?.source === "gps" && milesBetween(pin, { lat, lng }) <= DRIFT_MILES;
  return {
    lat,
    lng,
    address: isParked ? pin.address : null,
    source: "gps",
    accuracy,
    fixedAt: Date.now(),
    isApproximate: accuracy == null || accuracy > GOOD_FIX_METERS,
  };
}

/** A saved fix may be from miles back down the road. */
export const isOldFix = (pin) => Date.now() - pin?.fixedAt > FRESH_FIX;

export const pinFromMatch = ({ lat, lng, address, approximate, as_typed }) => ({
  lat,
  lng,
  address: as_typed ?? address,
  source: "search",
  isApproximate: approximate,
  ...(as_typed && { typedNear: { lat, lng } }),
});

/** `pin` with `words`, which no search could place, ahead of its address. */
export function addWordsToPin(pin, words) {
  const address = [words, !pin.typedNear && pin.address].filter(Boolean).join(", ");
  return {
    ...pin,
    address: address.length <= ADDRESS_LENGTH.max ? address : words,
    typedNear: { lat: pin.lat, lng: pin.lng },
  };
}

/** Whether two positions are over a mile apart, beyond what their accuracy can explain. */
export function hasMoved(from, to) {
  const marginMiles = ((from.accuracy ?? 0) + (to.accuracy ?? 0)) / METERS_IN_A_MILE;
  return milesBetween(from, to) - marginMiles > MOVE_MILES;
}

/** The phone's position that `pin` stands for. Null for a place that was chosen regardless of it. */
export const getPinAnchor = (pin) => (pin?.source === "gps" ? pin : (pin?.anchor ?? null));

/** Whether `next` is another place than `pin`, rather than a correction of it. */
export function isAnotherPlace(pin, next) {
  const isRefinement = next.source === "hand" && pin?.isApproximate && pin.source !== "gps";
  return Boolean(pin) && !isRefinement && hasMoved(pin, next);
}

/** A typed address goes along with the pin for as long as that stays around its town. */
export function pinMovedTo({ lat, lng, milesAcross }, pin) {
  const isApproximate = milesAcross > MAX_EXACT_MILES_ACROSS;
  const moved = { lat, lng, address: null, source: "hand", isApproximate };
  const anchor = getPinAnchor(pin);
  if (anchor && !hasMoved(anchor, moved)) moved.anchor = anchor;
  const keepsText = pin?.typedNear && milesBetween(pin.typedNear, moved) <= TOWN_REACH_MILES;
  return keepsText ? { ...moved, address: pin.address, typedNear: pin.typedNear } : moved;
}
