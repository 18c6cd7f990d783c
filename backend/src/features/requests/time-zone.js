import { find, setCache } from "geo-tz";
import { LRUCache } from "lru-cache";

// By default geo-tz keeps every boundary tile that it has decoded, at about 60 KB each.
setCache({ store: new LRUCache({ max: 200 }) });

/** The IANA time zone of a point. */
export const findTimeZone = ({ lat, lng }) => find(lat, lng)[0];
