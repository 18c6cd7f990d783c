import { MINUTE } from "@fourways/domain/time";

import { dropAbandonedPhotos, removeLooseFiles } from "./clear-photos.js";
import { routes } from "./routes.js";

export const photos = {
  routes,
  sweeps: [
    { name: "drop abandoned photos", every: MINUTE, run: dropAbandonedPhotos },
    { name: "remove loose files", every: MINUTE, run: removeLooseFiles },
  ],
};
