import { isAtPin } from "@fourways/domain/endings";
import { formatInZone, isSameDayInZone } from "@fourways/domain/job-time";

import { Panel } from "#shared/components/panel.jsx";

export const listLocatedEvents = (events) => events.filter((event) => event.position);

function getVerdict(event, request) {
  if (event.type === "depart") return null;
  if (!isAtPin(request, event.position)) return { label: "Not at truck", tone: "amber" };
  return { label: event.type === "arrive" ? "Verified" : "At truck", tone: "success" };
}

function Distance({ event, request, number }) {
  const verdict = getVerdict(event, request);
  return (
    <div className="row">
      <span className="map-number">{number}</span>
      <div>
        <strong>{event.miles_from_truck.toFixed(1)} mi</strong>
        {verdict && (
          <p className="caption" data-tone={verdict.tone}>
            {verdict.label}
          </p>
        )}
      </div>
    </div>
  );
}

const STEP_TYPES = ["depart", "arrive", "complete"];

export function HistoryPanel({ job: { request, events } }) {
  const zone = request.time_zone;
  const locatedEvents = listLocatedEvents(events);
  const startsDay = (index) =>
    index === 0 || !isSameDayInZone(events[index - 1].created_at, events[index].created_at, zone);

  return (
    <Panel variant="flush" title="History" note={request.provider_id && "From the truck"}>
      <ol className="history">
        {events.map((event, index) => (
          <li key={event.id}>
            <time dateTime={event.created_at}>
              {formatInZone(event.created_at, zone, "clock")}
              {startsDay(index) && (
                <p className="caption">{formatInZone(event.created_at, zone, "day")}</p>
              )}
            </time>
            <div>
              <strong>{event.description}</strong>
              <p className="caption">{event.actor_name}</p>
            </div>
            {event.position ? (
              <Distance event={event} request={request} number={locatedEvents.indexOf(event) + 1} />
            ) : (
              STEP_TYPES.includes(event.type) && <p className="caption">No position</p>
            )}
          </li>
        ))}
      </ol>
    </Panel>
  );
}
