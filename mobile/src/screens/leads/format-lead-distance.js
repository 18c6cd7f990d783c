import { formatMiles } from "#src/design/format";

/** "6 mi", or "About 6 mi" if the lead's place is approximate. */
export const formatLeadDistance = ({ distance_miles, location_approximate }) =>
  location_approximate ? `About ${Math.max(distance_miles, 1)} mi` : formatMiles(distance_miles);
