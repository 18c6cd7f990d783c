import { SECOND } from "@fourways/domain/time";

import { expireRequests } from "./expire-requests.js";

export const bookings = {
  routes: [],
  sweeps: [{ name: "expire requests", every: 10 * SECOND, run: expireRequests }],
};
