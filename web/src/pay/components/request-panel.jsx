import { describePlace } from "@fourways/domain/address";
import { formatJobTime } from "@fourways/domain/job-time";
import { isRoadKey } from "@fourways/domain/service-types/common-questions";
import { isPositionLive } from "@fourways/domain/tracking";
import { CalendarClock, Siren, Truck, Wrench } from "lucide-react";

import { MapCard } from "#shared/components/map-card.jsx";
import { Photo } from "#shared/components/photo.jsx";
import { Pill } from "#shared/components/pill.jsx";

import { FactRow } from "./rows.jsx";

// Wide enough to show the towns by which a dispatcher places the truck.
const MAP_MILES_ACROSS = 16;

function listMarkers({ lat, lng, provider_position }, now) {
  const truck = { lat, lng, label: "The truck", tone: "amber", icon: Truck };
  if (!provider_position) return [truck];
  const tone = isPositionLive(provider_position, now) ? "accent" : "muted";
  return [truck, { ...provider_position, label: "The service truck", tone, icon: Wrench }];
}

function UrgencyPill({ request: { urgency, scheduled_for, time_zone }, now }) {
  if (urgency === "emergency")
    return (
      <Pill tone="amber" icon={Siren}>
        Emergency
      </Pill>
    );
  return (
    <Pill tone="violet" icon={CalendarClock}>
      {scheduled_for ? formatJobTime(scheduled_for, time_zone, { now }) : "Scheduled"}
    </Pill>
  );
}

const Photos = ({ photos }) => (
  <div className="photo-strip">
    {photos.map(({ id, storage_key, kind }) => (
      <Photo
        key={id}
        path={`/photos/${storage_key}`}
        size="thumb"
        label={kind === "request" ? "Driver's photo" : "The finished job"}
      />
    ))}
  </div>
);

/** The map, then `children`, then what the driver reported. */
export function RequestPanel({ request, now, children }) {
  const { headline, detail } = describePlace(request);
  return (
    <section className="panel request-panel" data-variant="flush" aria-label="Request">
      <MapCard markers={listMarkers(request, now)} milesAcross={MAP_MILES_ACROSS} />
      <span className="map-badge">
        <UrgencyPill request={request} now={now} />
      </span>
      <div className="stack">
        {children}
        <div className="place">
          <h2 className="user-text">{headline}</h2>
          {detail && <p className="caption user-text">{detail}</p>}
        </div>
        {request.photos.length > 0 && <Photos photos={request.photos} />}
        {request.facts
          .filter(({ key }) => !isRoadKey(key))
          .map(({ key, label, value }) => (
            <FactRow key={key} label={label} value={value} />
          ))}
        {request.own_words && (
          <q className="user-text" data-tone="soft">
            {request.own_words}
          </q>
        )}
      </div>
    </section>
  );
}
