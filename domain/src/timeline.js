import { MAIN_PATH, STATUS_LABELS } from "./lifecycle.js";

export const STEP_LABELS = { ...STATUS_LABELS, open: "Posted", completed: "Done" };

/** The steps taken, then those still ahead. A request that left the main path has none ahead. */
export function listTimelineSteps(timeline) {
  const { status: latest } = timeline.at(-1);
  const index = MAIN_PATH.indexOf(latest);
  const ahead = index < 0 ? [] : MAIN_PATH.slice(index + 1);
  const latestState = index < 0 ? "stopped" : ahead.length > 0 ? "current" : "done";
  return [
    ...timeline.map((step) => ({ ...step, state: step.status === latest ? latestState : "done" })),
    ...ahead.map((status) => ({ status, state: "ahead" })),
  ];
}
