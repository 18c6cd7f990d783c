import { formatCoordinates } from "@fourways/domain/geo";

/** The best words that we have for a point, down to its bare coordinates. */
export const addressOf = async (_context, point) => formatCoordinates(point);
