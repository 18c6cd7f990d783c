import { writeFileSync } from "node:fs";

import { describeApi } from "./describe-api.js";
import { inRepo } from "./expo.js";

writeFileSync(inRepo("docs/openapi.json"), describeApi());
