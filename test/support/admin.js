import { execFile } from "node:child_process";

import { inRepo } from "@fourways/dev/expo";

/** `npm run admin -- ...args` on a world's database. Resolves to `{ exitCode, stdout, stderr }`. */
export const runAdmin = ({ databaseUrl }, ...args) =>
  new Promise((resolve) => {
    const env = { DATABASE_URL: databaseUrl, PROCESSOR_MODULE: "dev/stand-ins/processor/index.js" };
    execFile(
      process.execPath,
      ["backend/src/cli.js", ...args],
      { cwd: inRepo(""), env },
      (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
