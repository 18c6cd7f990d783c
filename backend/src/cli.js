import { runCommandLine } from "./commands.js";

const exitCode = await runCommandLine(process.argv, process.env);
// An operator's module may keep connections open, so leave once the output has been written.
process.stdout.write("", () => process.exit(exitCode));
