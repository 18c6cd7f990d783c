import { find, setCache } from "geo-tz";
import { LRUCache } from "lru-cache";

// By default geo-tz keeps every boundary tile that it has decoded, which callers could grow at will.
setCache({ store: new LRUCache({ max: 1000 }) });

/** The IANA time zone of a point. */
export const findTimeZone = ({ lat, lng }) => find(lat, lng)[0];
