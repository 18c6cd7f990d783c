import { MINUTE } from "@fourways/domain/time";

import { clearPhotos } from "./clear-photos.js";
import { routes } from "./routes.js";

export const photos = {
  routes,
  sweeps: [{ name: "clear photos", every: MINUTE, run: clearPhotos }],
};
