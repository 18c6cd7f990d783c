import { AUDIT_DAYS } from "@fourways/domain/operator-queue";
import { useMutation } from "@tanstack/react-query";
import { ScanSearch } from "lucide-react";

import { JobLink } from "#console/components/links.jsx";
import { countOf, formatLocalTime } from "#console/format.js";
import { usePostAction } from "#console/queries.js";
import { Button } from "#shared/components/button.jsx";
import { Panel } from "#shared/components/panel.jsx";
import { Pill } from "#shared/components/pill.jsx";
import { FormError } from "#shared/components/text-field.jsx";

const REQUEST_ID = /request ([\da-f-]{36})/i;

function AuditPill({ audit: { checked_count, problem_count } }) {
  if (checked_count === null) return <Pill tone="amber">Didn&apos;t finish</Pill>;
  if (problem_count === 0) return <Pill tone="success">Books agree</Pill>;
  return <Pill tone="danger">{countOf(problem_count, "problem")}</Pill>;
}

export function AuditPanel({ audit }) {
  const postAction = usePostAction();
  const start = useMutation({ mutationFn: () => postAction("/audit", {}, "Audit started.") });
  return (
    <Panel title="Audit" note={audit.finished_at && <AuditPill audit={audit} />}>
      <p className="caption">
        Compares the last {AUDIT_DAYS} days with the processor. It changes nothing.
      </p>
      <p>
        {audit.finished_at ? `Last run ${formatLocalTime(audit.finished_at)}` : "Not run yet"}
        {audit.checked_count !== null && `, on ${countOf(audit.checked_count, "payment")}`}.
      </p>
      <FormError message={start.error?.message} />
      <Button
        icon={ScanSearch}
        isBusy={audit.is_running || start.isPending}
        onClick={() => start.mutate()}
      >
        {audit.is_running ? "Auditing" : "Run audit"}
      </Button>
    </Panel>
  );
}

export const AuditProblems = ({ audit: { problems, problem_count } }) =>
  problem_count > 0 && (
    <Panel
      title="The audit found"
      note={problem_count > problems.length && `The first ${problems.length} of ${problem_count}`}
    >
      <ul className="divided">
        {problems.map((problem) => {
          const requestId = problem.match(REQUEST_ID)?.[1];
          return (
            <li key={problem}>
              {problem} {requestId && <JobLink id={requestId} />}
            </li>
          );
        })}
      </ul>
    </Panel>
  );
