import escapeRegExp from "escape-string-regexp";

import { mentionsPlace } from "./place-mentions.js";
import { place } from "./service-types/kinds/place.js";

// What an unverified provider learns of a place. Apart from the highway and the nearest town,
// everything derives from the rounded coordinates, so repeated reads cannot narrow it down.

/** Coordinates round to 0.05°. */
export const ROUGH_STEPS_PER_DEGREE = 20;
/** A circle of this radius around the rounded point contains the exact one. */
export const ROUGH_RADIUS_MILES = 2.5;

// "On a ramp" identifies an exit as surely as a mile marker does, and the highway is free text.
const EXACT_ANSWER_KEYS = ["highway", "mile_marker", "road_position"];
const UNKNOWN_TOWN = "a remote area";
const FEDERAL_HIGHWAY = /\b(I|US)(?:nterstate| Hwy| Highway| Route)?[- ]?(\d{1,3})(?!\d)/i;
const STATE_HIGHWAY = /\bState (?:Route|Rte|Road|Rd|Highway|Hwy|Loop|Spur) \d{1,4}\b/;

/** The twin of the rounding in `buildLeadDistance`. */
const roundDegrees = (degrees) =>
  Math.floor(degrees * ROUGH_STEPS_PER_DEGREE + 0.5) / ROUGH_STEPS_PER_DEGREE;

const roundPoint = ({ lat, lng }) => ({ lat: roundDegrees(lat), lng: roundDegrees(lng) });

function findHighway(address) {
  const [, system, number] = address.match(FEDERAL_HIGHWAY) ?? [];
  return system ? `${system.toUpperCase()}-${number}` : address.match(STATE_HIGHWAY)?.[0];
}

/** "I-80 near Walcott, IA". Nothing that the driver typed is copied but the highway's number. */
export function describeRoughPlace({ address, town }) {
  const highway = findHighway(address);
  if (!town) return highway ?? `In ${UNKNOWN_TOWN}`;
  return highway ? `${highway} near ${town}` : `Near ${town}`;
}

const isPlaceAnswer = (answer) => answer?.address !== undefined;

/** Replaces each of the addresses that are the keys of `townsByAddress`, longest first. */
function replaceAddresses(text, townsByAddress) {
  const addresses = Object.keys(townsByAddress).sort((a, b) => b.length - a.length);
  if (addresses.length === 0) return text;
  const pattern = new RegExp(`(?<!\\w)(?:${addresses.map(escapeRegExp).join("|")})(?!\\w)`, "g");
  return text.replace(pattern, (address) => townsByAddress[address] ?? UNKNOWN_TOWN);
}

/** Withholds a typed answer that could locate the truck. */
const toRoughInquiry = (inquiry, request) =>
  inquiry.answer && mentionsPlace(inquiry, request) ? { ...inquiry, answer: null } : inquiry;

/**
 * `request` with its place made rough, and each place in its answers reduced to a town.
 * `townsByAddress` has the nearest town of every address that the answers name or once named.
 */
export function toRoughRequest(request, townsByAddress) {
  const origin = roundPoint(request);
  const isShown = (key) => !EXACT_ANSWER_KEYS.includes(key);
  const rough = {
    ...request,
    ...origin,
    location_approximate: true,
    location_rough: true,
    address: describeRoughPlace(request),
    description: replaceAddresses(request.description, townsByAddress),
    own_words: request.own_words && replaceAddresses(request.own_words, townsByAddress),
    answers: Object.fromEntries(Object.entries(request.answers).filter(([key]) => isShown(key))),
    facts: request.facts.filter(({ key }) => isShown(key)),
    inquiries: request.inquiries?.map((inquiry) => toRoughInquiry(inquiry, request)),
  };

  for (const [key, exactPlace] of Object.entries(rough.answers)) {
    if (!isPlaceAnswer(exactPlace)) continue;
    const address = townsByAddress[exactPlace.address] ?? UNKNOWN_TOWN;
    const { answer } = place.read({ ...roundPoint(exactPlace), address }, null, origin);
    const { value, brief } = place.readBack(answer);
    rough.answers[key] = answer;
    rough.facts = rough.facts.map((fact) => (fact.key === key ? { ...fact, value } : fact));
    rough.summary = rough.summary.replace(place.readBack(exactPlace).brief, brief);
  }
  return rough;
}
