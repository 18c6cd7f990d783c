import { hose } from "./starting/hose.js";
import { mechanical } from "./starting/mechanical.js";
import { other } from "./starting/other.js";
import { tire } from "./starting/tire.js";
import { towing } from "./starting/towing.js";
import { wash } from "./starting/wash.js";

/** These seed the database, and are what the app offers until it has heard from the server. */
export const STARTING_TYPES = [towing, mechanical, tire, wash, hose, other].map((type) => ({
  ...type,
  active: true,
}));
