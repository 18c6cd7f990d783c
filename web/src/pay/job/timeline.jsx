import { formatJobClock } from "@fourways/domain/job-time";
import { listTimelineSteps, STEP_LABELS } from "@fourways/domain/timeline";
import { Check, X } from "lucide-react";

export const StepDot = ({ state }) => (
  <span className="step-dot" data-state={state}>
    {state === "done" && <Check size={14} />}
    {state === "stopped" && <X size={14} />}
  </span>
);

export const Timeline = ({ request: { timeline, time_zone } }) => (
  <ol className="panel timeline" aria-label="Timeline">
    {listTimelineSteps(timeline).map(({ status, at, state }) => (
      <li key={status} data-state={state} aria-current={state === "current" && "step"}>
        <StepDot state={state} />
        <span>{STEP_LABELS[status]}</span>
        {at && <time dateTime={at}>{formatJobClock(at, time_zone).split(" ")[0]}</time>}
      </li>
    ))}
  </ol>
);
