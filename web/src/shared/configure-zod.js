import { config } from "zod";

// Zod otherwise probes `new Function`, which violates the content security policy. Import this
// module before any that defines a schema.
config({ jitless: true });
