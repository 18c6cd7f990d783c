import { sql } from "@fourways/backend/platform/database";

import { until } from "#test/support/until";

/** Kills the server in the middle of its next write to `table`, which `cause` leads up to. */
const killInWrite = (rig, table, cause) =>
  rig.db.transaction(async (blocker) => {
    await blocker.run(sql`lock table ${table} in share mode`);
    const { pid } = await blocker.first(sql`select pg_backend_pid() as pid`);
    cause();
    await until(() =>
      rig.db.run(sql`select from pg_stat_activity where ${pid} = any (pg_blocking_pids(pid))`),
    );
    await rig.kill();
  });

/** Resolves, once `method` is called, to that call: `act` carries it out and `answer` responds. */
const reachProcessor = (rig, { method, begin }) =>
  new Promise((reached) => {
    rig.processor.faults.add(method, (act) => new Promise((answer) => reached({ act, answer })));
    begin();
  });

/**
 * Each takes the rig and a move of money: `begin()` starts it, `table` records it, and it calls the
 * processor's `method`.
 */
export const KILL_POINTS = {
  "while it commits the intent": (rig, { table, begin }) => killInWrite(rig, table, begin),

  async "before the call reaches the processor"(rig, move) {
    await reachProcessor(rig, move);
    await rig.kill();
  },

  async "after the processor has acted"(rig, move) {
    await (await reachProcessor(rig, move)).act();
    await rig.kill();
  },

  async "while it commits the answer"(rig, move) {
    const call = await reachProcessor(rig, move);
    await killInWrite(rig, move.table, () => call.answer(call.act()));
  },

  async "with a call in flight that lands only after the restart"(rig, move) {
    const call = await reachProcessor(rig, move);
    await rig.kill();
    await rig.recover();
    await call.act();
    await rig.kill();
  },
};
