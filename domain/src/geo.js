const EARTH_RADIUS_MILES = 3958.7613;

const radians = (degrees) => (degrees * Math.PI) / 180;

/** Straight-line (haversine) miles. Indexed searches use its twin, `miles_between` in SQL. */
export function milesBetween(from, to) {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const formatCoordinates = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
