import { loadDefaultPlaces } from "./defaults/load-default-places.js";
import { fillMissingTowns } from "./fill-towns-sql.js";
import { routes } from "./routes.js";

const importCommand = {
  group: "places",
  usage: "import <roads|exits|addresses> <files...>",
  summary: "add TIGER roads (.shp), interstate exits (.csv) or TIGER address ranges (.csv)",
  options: [["--replace", "drop all that was imported of this kind before"]],
  async run(context, { args: [kind, ...files], options: { replace }, print }) {
    // The shapefile reader brings half a megabyte of encoding tables, of no use to a server.
    const { importPlaces } = await import("./imports/import-places.js");
    await importPlaces(context, { kind, files, replace, print });
  },
};

export const places = {
  routes,
  commands: [importCommand],
  referenceData: [loadDefaultPlaces, fillMissingTowns],
};
