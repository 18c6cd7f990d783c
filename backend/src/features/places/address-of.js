import { formatCoordinates } from "@fourways/domain/geo";

import { reverse } from "./reverse.js";

/** The best words that we have for a point, down to its bare coordinates. */
export const addressOf = async (context, point) =>
  (await reverse(context, point))?.address ?? formatCoordinates(point);
