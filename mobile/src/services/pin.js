import { milesBetween } from "@fourways/domain/geo";

// A pin is `{ lat, lng, address }`, the address null until it is known, and says how it was set:
//
//   source          "gps" (with its `accuracy` in meters), "search" or "hand"
//   isApproximate   true if a person should check it
//   typedNear       the town's center, where the address is typed text that we could not place

const GOOD_FIX_METERS = 100;
const TOWN_REACH_MILES = 15;

export const pinFromFix = ({ lat, lng, accuracy }) => ({
  lat,
  lng,
  address: null,
  source: "gps",
  accuracy,
  isApproximate: accuracy == null || accuracy > GOOD_FIX_METERS,
});

export const pinFromMatch = ({ lat, lng, address, approximate, as_typed }) => ({
  lat,
  lng,
  address: as_typed ?? address,
  source: "search",
  isApproximate: approximate,
  ...(as_typed && { typedNear: { lat, lng } }),
});

/** A typed address goes along with the pin for as long as that stays around its town. */
export function pinMovedTo({ lat, lng }, pin) {
  const moved = { lat, lng, address: null, source: "hand", isApproximate: false };
  const keepsText = pin?.typedNear && milesBetween(pin.typedNear, moved) <= TOWN_REACH_MILES;
  return keepsText ? { ...moved, address: pin.address, typedNear: pin.typedNear } : moved;
}
