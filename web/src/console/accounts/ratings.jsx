import { Star } from "lucide-react";

import { DecisionForm } from "#console/components/decision-form.jsx";
import { JobLink } from "#console/components/links.jsx";
import { PagedTable } from "#console/components/table.jsx";
import { countOf, dotted, formatLocalDate } from "#console/format.js";
import { usePagedQuery } from "#console/queries.js";
import { Button } from "#shared/components/button.jsx";
import { Panel } from "#shared/components/panel.jsx";
import { Pill } from "#shared/components/pill.jsx";

const NO_RATINGS = {
  icon: Star,
  tone: "amber",
  title: "No ratings",
  text: "Drivers rate a job once it is paid.",
};

export function RatingsTable({ account, selectedIds, onSelect }) {
  const query = usePagedQuery(`/accounts/${account.id}/ratings`);
  const isProvider = account.role === "provider";
  const toggleRating = (id) =>
    onSelect(
      selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
    );

  const columns = [
    {
      header: "Pick",
      className: "narrow",
      render: ({ rating_id, number }) => (
        <input
          type="checkbox"
          aria-label={`Pick the rating of job ${number}`}
          checked={selectedIds.includes(rating_id)}
          onChange={() => toggleRating(rating_id)}
        />
      ),
    },
    {
      header: "Stars",
      className: "narrow",
      render: ({ stars }) => (
        <Pill tone="amber" icon={Star}>
          {stars}
        </Pill>
      ),
    },
    {
      header: "Comment",
      className: "primary",
      render: (job) => (
        <>
          {job.comment ? <q className="user-text">{job.comment}</q> : "No comment"}
          <p className="caption">
            {dotted(
              isProvider ? job.trucker_name : job.provider_name,
              formatLocalDate(job.created_at),
            )}
          </p>
        </>
      ),
    },
    {
      header: "Job",
      className: "narrow",
      render: (job) => <JobLink id={job.id} number={job.number} />,
    },
  ];

  return (
    <PagedTable
      title={isProvider ? "Ratings" : "Ratings given"}
      note={query.data?.items.length > 0 && "Pick any to remove them"}
      query={query}
      columns={columns}
      empty={NO_RATINGS}
    />
  );
}

export function RatingRemovalPanel({ ratingIds, onClose }) {
  const ratings = countOf(ratingIds.length, "rating");
  return (
    <Panel variant="attention" title={`${ratings} picked`}>
      <p className="caption">
        A removed rating leaves every average, and can&apos;t be brought back.
      </p>
      <DecisionForm
        onDone={onClose}
        actions={[
          {
            label: `Remove ${ratings}`,
            variant: "danger",
            path: ratingIds.map((id) => `/ratings/${id}/remove`),
            confirmation: `${ratings} removed.`,
          },
          {
            label: "Remove comments, keep stars",
            path: ratingIds.map((id) => `/ratings/${id}/remove-comment`),
            confirmation: "Comments removed.",
          },
        ]}
      />
      <Button variant="link" onClick={onClose}>
        Keep them
      </Button>
    </Panel>
  );
}
