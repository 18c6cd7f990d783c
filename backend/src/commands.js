import { Command } from "commander";

import { commands } from "./features/index.js";
import { migrate } from "./migrate.js";
import { openContext, systemClock } from "./platform/context.js";
import { invalid } from "./platform/errors.js";
import { createLogger } from "./platform/logging.js";
import { loadOperatorModule } from "./platform/operator-module.js";

/**
 * The operator's command line. Each feature lists its commands as plain data:
 *
 *   group, usage, summary   as in `payments refund <job>`
 *   options   pairs of flags and their meaning, where it has any
 *   needsProcessor   true if it moves or checks money
 *   run(context, { args, options, print })   resolves to an exit code, or to nothing for success
 */
export async function runCommandLine(argv, env) {
  const log = createLogger("warn", process.stderr);
  const program = new Command("npm run admin --");
  let exitCode = 0;

  function databaseUrl() {
    if (!env.DATABASE_URL) throw invalid({ DATABASE_URL: "DATABASE_URL is required." });
    return env.DATABASE_URL;
  }

  async function execute({ needsProcessor, run }, args, options) {
    const context = await openContext({
      config: { database: { url: databaseUrl(), statementTimeout: 0 } },
      log,
      clock: systemClock,
      processor: needsProcessor && (await loadOperatorModule(env, "PROCESSOR_MODULE")),
    });
    try {
      exitCode = (await run(context, { args, options, print: console.log })) ?? 0;
    } finally {
      await context.close();
    }
  }

  program
    .command("migrate")
    .description("bring the database up to date")
    .action(async () => {
      await migrate({ databaseUrl: databaseUrl(), log });
      console.log("The database is up to date.");
    });

  for (const command of commands) {
    const group =
      program.commands.find((existing) => existing.name() === command.group) ??
      program.command(command.group);
    const entry = group.command(command.usage).description(command.summary);
    for (const option of command.options ?? []) entry.option(...option);
    entry.action(() => execute(command, entry.args, entry.opts()));
    group.summary(group.commands.map((member) => member.name()).join(", "));
  }

  try {
    await program.parseAsync(argv);
    return exitCode;
  } catch (error) {
    console.error(error.message || error.code);
    return 1;
  }
}
