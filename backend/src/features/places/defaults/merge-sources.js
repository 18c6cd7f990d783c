import { milesBetween } from "@fourways/domain/geo";

import { townKey, wordsOf } from "../text/words.js";

const SAME_TOWN_MILES = 5;
const SAME_COUNTY_MILES = 25;

const keyOf = (name) => townKey(wordsOf(name));
const keyed = (place) => ({ population: 0, isLandmark: true, ...place, key: keyOf(place.name) });

/** Places filed by state and key. */
function createIndex(places) {
  const filed = new Map();
  const named = ({ state, key }) => filed.get(state + key) ?? [];
  const add = (place) => filed.set(place.state + place.key, [...named(place), place]);
  places.forEach(add);
  return { named, add, groups: () => [...filed.values()] };
}

const byDistanceFrom = (point) => (a, b) => milesBetween(point, a) - milesBetween(point, b);

/** What people call "Boise City", "Nashville-Davidson" or "San Buenaventura (Ventura)". */
const everydayNames = (name) =>
  [
    name.match(/\((.+)\)/)?.[1],
    name.replace(/[-/,].*| \(.*/, ""),
    name.replace(/^Urban | (?:City|Town)$/, ""),
    `${name} City`,
  ].filter(Boolean);

function addCensusPlaces(towns, census) {
  const cityKnownAs = (place) =>
    everydayNames(place.name)
      .map((name) => ({ state: place.state, key: keyOf(name) }))
      .filter((everyday) => census.named(everyday).length === 0)
      .flatMap(towns.named)
      .find((city) => milesBetween(city, place) <= SAME_COUNTY_MILES);

  for (const namesakes of census.groups()) {
    // Each known town accounts for one namesake however far off, as San Francisco's is out at sea.
    const unknown = [...namesakes];
    for (const town of towns.named(namesakes[0])) unknown.sort(byDistanceFrom(town)).shift();

    for (const place of unknown) {
      if (towns.named(place).some((town) => milesBetween(town, place) <= SAME_TOWN_MILES)) continue;
      const city = cityKnownAs(place);
      const alias = (name) => keyed({ ...(city ?? place), name, isLandmark: false });
      towns.add(city ? alias(place.name) : place);
      for (const name of place.name.match(/^(.+) \((.+)\)$/)?.slice(1) ?? [])
        towns.add(alias(name));
    }
  }
}

/** GeoNames sometimes gives a city's population to a hamlet of the same name, which the Census lacks. */
function clearCopiedPopulations(towns, census) {
  for (const namesakes of towns.groups()) {
    const unlisted = namesakes.filter(
      (town) => !census.named(town).some((place) => milesBetween(town, place) <= SAME_COUNTY_MILES),
    );
    if (unlisted.length < namesakes.length) for (const town of unlisted) town.population = 0;
  }
}

/** One list of towns, each at the best point that a source has, and ZIPs spelled as their towns are. */
export function mergeSources({ cities, censusPlaces, zipCodes }) {
  const towns = createIndex(cities.map(keyed));
  const census = createIndex(censusPlaces.map(keyed));
  clearCopiedPopulations(towns, census);
  addCensusPlaces(towns, census);

  const zips = zipCodes.map(keyed).map((area) => {
    if (towns.named(area).length === 0) towns.add({ ...area, isLandmark: false });
    return { ...area, name: towns.named(area)[0].name };
  });
  return { towns: towns.groups().flat(), zips };
}
