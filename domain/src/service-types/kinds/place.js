import * as z from "zod";

import { formatCoordinates, milesBetween } from "../../geo.js";
import { ADDRESS_LENGTH } from "../../limits.js";
import { latitude, longitude, optionalText } from "../../schemas/fields.js";

const spot = z.object({
  lat: latitude,
  lng: longitude,
  address: optionalText(ADDRESS_LENGTH),
  location_approximate: z.boolean().optional(),
});

/** Somewhere other than the truck. Its miles are always worked out here, never taken on trust. */
export const place = {
  read(given, _question, origin) {
    const { data } = spot.safeParse(given);
    if (!data)
      return { problem: "Pick a place from the search, like Davenport, IA, or leave this empty." };

    const address = data.address ?? formatCoordinates(data);
    const miles = origin ? Math.max(1, Math.round(milesBetween(origin, data))) : null;
    return { answer: { ...data, address, miles } };
  },

  readBack: ({ address, miles, location_approximate }) =>
    miles
      ? {
          value: `${address} (${location_approximate ? "approximate, " : ""}${miles} mi in a straight line)`,
          words: address,
          brief: `${miles} mi trip`,
        }
      : { value: address },
};
