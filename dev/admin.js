import { devDatabaseUrl } from "./database.js";
import { inRepo } from "./expo.js";

// The operator's command line, pointed at the development database and the stand-in processor.
process.env.DATABASE_URL = devDatabaseUrl;
process.env.PROCESSOR_MODULE = inRepo("dev/stand-ins/processor/index.js");

await import("@fourways/backend/cli");
